import { createSystemActor } from '@lindero/server/modules/audit/service';
import { hashPassword } from '@lindero/server/modules/auth/secrets';
import { createSession } from '@lindero/server/modules/auth/session-service';
import { createOrganization } from '@lindero/server/modules/organizations/service';
import { createUser } from '@lindero/server/modules/users/service';
import { populateOrganization } from '../benchmarks/large-organization.js';
import { TEST_PASSWORD } from './fixtures.js';

/** Gives a test in another process the accounts, bulk data and mail that the API does not. */
export async function registerTestRoutes(server, context) {
  const passwordHash = await hashPassword(TEST_PASSWORD);

  async function createAccount({ orgId, ...fields }) {
    if (orgId) return createUser(context, createSystemActor(orgId), { ...fields, passwordHash });
    const { admin } = await createOrganization(context, {
      name: 'Grupo Altamar',
      adminFields: { ...fields, passwordHash },
    });
    return admin;
  }

  server.post('/test/accounts', { schema: { hide: true } }, async ({ body }) => {
    const user = await createAccount(body);
    return { user, token: await createSession(context, user, 'phone') };
  });

  server.post('/test/large-portfolio', { schema: { hide: true } }, async ({ body }, reply) => {
    await populateOrganization({ ...body, databaseUrl: context.config.DATABASE_URL });
    return reply.status(204).send();
  });

  server.get('/test/mail', { schema: { hide: true } }, async ({ query }) =>
    context.mailer.sentMessages.filter((message) => message.to === query.to),
  );
}
