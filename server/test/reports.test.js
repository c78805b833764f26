import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview } from '@lindero/dev/testing/review-fixtures';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const EMPTY_REPORT = { propertyCount: 0, total: { count: 0 }, states: [], reviews: [] };

const server = await setUpServer();
let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
});

test('shows 25% for a review with 1 of 4 items done', async () => {
  const items = buildReviewItems({ totalCount: 4, doneCount: 1 });
  await createReview(admin, { propertyId, items });

  const { body } = await admin.get('/reports');

  expect(body.reviews).toMatchObject([{ propertyId, doneCount: 1, totalCount: 4, progress: 25 }]);
});

test('agrees with the counters of the property right after a document is filed', async () => {
  await admin.get('/reports');
  await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2027-01-28' });

  const { body: report } = await admin.get('/reports');

  const { body: property } = await admin.get(`/properties/${propertyId}`);
  expect(report.total.statusCounts).toEqual(property.statusCounts);
});

test('omits an archived property and its reviews', async () => {
  await createReview(admin, { propertyId });

  await admin.patch(`/properties/${propertyId}`, { archived: true });

  expect((await admin.get('/reports')).body).toMatchObject(EMPTY_REPORT);
});

test('has nothing of another organization', async () => {
  await createReview(admin, { propertyId });
  const otherAdmin = await createAdmin(server);

  expect((await otherAdmin.get('/reports')).body).toMatchObject(EMPTY_REPORT);
});
