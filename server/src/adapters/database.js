import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { createKeyedLimiter } from './keyed-limiter.js';

const POOL_SIZE = 10;
// Otherwise the writes that wait behind one organization's import would take the whole pool.
const MAX_WRITER_COUNT_PER_ORGANIZATION = 3;
const CONNECTION_TIMEOUT_MS = 15_000;
const RESTRICTED_ROLE = 'lindero_tenant';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// Rows hold JSON values only: a date stays YYYY-MM-DD and a timestamp is an ISO string.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text) => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
typeParsers.setTypeParser(builtins.INT8, Number);

export async function createDatabase(databaseUrl, logger) {
  // Writers wait for their organization's lock, so they must not hold the readers' connections.
  const reader = createQueryBuilder(databaseUrl, logger);
  const writer = createQueryBuilder(databaseUrl, logger);
  const role = await selectTenantRole(writer);
  const runLimited = createKeyedLimiter(MAX_WRITER_COUNT_PER_ORGANIZATION);

  // Kysely's own transaction would spend one round trip on BEGIN and another on the settings.
  const runInOrganization = (queryBuilder, { mode, orgId }, callback) =>
    queryBuilder.connection().execute(async (transaction) => {
      const runStatements = (text) => transaction.executeQuery(CompiledQuery.raw(text));
      try {
        await runStatements(
          `begin ${mode}; set local role ${role}; set local app.org_id = ${pg.escapeLiteral(orgId)}`,
        );
        const result = await callback(transaction);
        await runStatements('commit');
        return result;
      } catch (error) {
        // The rollback fails only on a lost connection, and `error` is then the one to report.
        await Promise.allSettled([runStatements('rollback')]);
        throw error;
      }
    });

  return {
    /** For the tables that are read before an organization is known, such as `sessions`. */
    directory: reader,

    /**
     * Runs `callback(transaction)` under row-level security. The write transactions of one
     * organization run one at a time, so a service can read, check and write without a race, and
     * `change_version` follows commit order. Do no slow I/O in `callback`, and do not nest calls.
     */
    withOrgTransaction: (orgId, callback) =>
      runLimited(orgId, () =>
        runInOrganization(writer, { mode: 'read write', orgId }, async (transaction) => {
          await sql`update organizations set change_version = change_version + 1 where id = ${orgId}`.execute(
            transaction,
          );
          return callback(transaction);
        }),
      ),

    /** Like `withOrgTransaction`, but read-only, on one consistent view, and without waiting. */
    withOrgReadTransaction: (orgId, callback) =>
      runInOrganization(
        reader,
        { mode: 'isolation level repeatable read, read only', orgId },
        callback,
      ),

    checkConnection: () => sql`select 1`.execute(reader),
    close: () => Promise.all([reader.destroy(), writer.destroy()]),
  };
}

function createQueryBuilder(connectionString, logger) {
  const pool = new pg.Pool({
    connectionString,
    types: typeParsers,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a lost connection (idle or in use) terminates the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** A superuser ignores row-level security, so its tenant queries switch to a restricted role. */
function selectTenantRole(queryBuilder) {
  return queryBuilder.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${RESTRICTED_ROLE}))`.execute(transaction);
    const {
      rows: [login],
    } = await sql`
      select rolsuper or rolbypassrls as bypasses_policies, to_regrole(${RESTRICTED_ROLE}) as restricted_role
      from pg_roles where rolname = current_user`.execute(transaction);
    if (!login.bypassesPolicies) return 'none';
    if (login.restrictedRole === null) {
      await sql`create role ${sql.id(RESTRICTED_ROLE)} in role pg_read_all_data, pg_write_all_data`.execute(
        transaction,
      );
    }
    return RESTRICTED_ROLE;
  });
}
