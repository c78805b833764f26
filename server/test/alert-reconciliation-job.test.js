import { populateOrganization } from '@lindero/dev/benchmarks/large-organization';
import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();

test('above 500 properties, a job applies new lead days', async () => {
  const admin = await createAdmin(server);
  await populateOrganization({
    databaseUrl: server.context.config.DATABASE_URL,
    user: admin.user,
    propertyCount: 500,
    documentsPerProperty: 0,
  });
  const { id: propertyId } = await createProperty(admin);
  await createFiledDocument(admin, { propertyId, typeKey: 'avaluo', expiresOn: '2027-04-08' });
  const listExpiryAlerts = async () => (await admin.get('/alerts?kind=expiry')).body.items;

  await admin.patch('/organization', { defaultLeadDays: [120] });
  expect(await listExpiryAlerts()).toEqual([]);

  await server.runPendingJobs();
  expect(await listExpiryAlerts()).toMatchObject([{ leadDayCount: 120 }]);
});
