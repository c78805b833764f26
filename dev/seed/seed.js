import { reconcileAlerts } from '@lindero/server/modules/alerts/reconciliation';
import { findAccountByEmail } from '@lindero/server/modules/users/repository';
import { loadFixedLegalSources } from '../stand-ins/fixed-legal-sources.js';
import { SEED_USERS, seedAccounts } from './accounts.js';
import { seedDocuments } from './documents.js';
import { seedProcedures } from './procedures.js';
import { seedProperties } from './properties.js';
import { seedReviews } from './reviews.js';
import { createTimeline } from './timeline.js';

/** Fills a database that has no seed yet, through the same services as the API. */
export async function seedDatabase(context) {
  if (await findAccountByEmail(context.database.directory, SEED_USERS.admin.email)) return;
  const timeline = createTimeline(context);
  const users = await seedAccounts(timeline.getContext(-730));
  const properties = await seedProperties(timeline.getContext(-725), users.admin);
  const documents = await seedDocuments({ timeline, users, properties });
  await seedProcedures({ timeline, users, properties, documents });
  await seedReviews({ timeline, users, properties });

  const { orgId } = users.admin;
  await context.database.withOrgTransaction(orgId, async (transaction) => {
    await reconcileAlerts(context, transaction, orgId);
    await sortAuditEvents(transaction);
  });
  await loadFixedLegalSources(context);
}

/** The activity is listed in insertion order, and the seed does not write its history in order. */
async function sortAuditEvents(transaction) {
  const events = await transaction.deleteFrom('auditEvents').returningAll().execute();
  const sortedEvents = events
    .sort(
      (first, second) =>
        first.createdAt.localeCompare(second.createdAt) ||
        first.sequenceNumber - second.sequenceNumber,
    )
    .map(({ sequenceNumber, foldedSummary, ...event }) => ({
      ...event,
      changes: JSON.stringify(event.changes),
    }));
  await transaction.insertInto('auditEvents').values(sortedEvents).execute();
}
