import { createAdmin, createProperty } from '@lindero/dev/testing/fixtures';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();

test("one organization's waiting writes do not block another organization", async () => {
  const [busyAdmin, otherAdmin] = await Promise.all([createAdmin(server), createAdmin(server)]);
  let releaseWrites;
  const releasePromise = new Promise((resolve) => (releaseWrites = resolve));
  const writePromises = Array.from({ length: 20 }, () =>
    server.context.database.withOrgTransaction(busyAdmin.user.orgId, () => releasePromise),
  );
  onTestFinished(async () => {
    releaseWrites();
    await Promise.all(writePromises);
  });

  expect(await createProperty(otherAdmin)).toMatchObject({ orgId: otherAdmin.user.orgId });
});
