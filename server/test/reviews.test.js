import { randomUUID } from 'node:crypto';
import { listAllPages } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview, getReview } from '@lindero/dev/testing/review-fixtures';
import { MAX_REVIEW_ITEM_COUNT } from '@lindero/domain/reviews';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer, START_INSTANT } from './set-up-server.js';

const WRITE_REQUESTS = [
  ['PATCH', '/reviews/:id', { name: 'Venta' }],
  ['DELETE', '/reviews/:id', undefined],
  ['POST', '/reviews/:id/items', { label: 'Planos' }],
  ['PATCH', '/reviews/:id/items/:itemId', { done: true }],
  ['DELETE', '/reviews/:id/items/:itemId', undefined],
];

const server = await setUpServer();
let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
});

function createReviewWithItems(totalCount, doneCount) {
  return createReview(admin, { propertyId, items: buildReviewItems({ totalCount, doneCount }) });
}

function getItemPath(review, index) {
  return `/reviews/${review.id}/items/${review.items[index].id}`;
}

function fillRoute(route, review) {
  return route.replace(':id', review.id).replace(':itemId', review.items[0].id);
}

describe('creating a review', () => {
  test('with 1 of 4 items done has a progress of 25', async () => {
    const review = await createReviewWithItems(4, 1);

    expect(review).toMatchObject({ doneCount: 1, totalCount: 4, progress: 25 });
  });

  test('lets a member start an empty one with a due date', async () => {
    const member = await createColleague(admin, 'member');

    const review = await createReview(member, { propertyId, dueOn: '2027-03-01' });

    expect(review).toMatchObject({ items: [], progress: 0, dueOn: '2027-03-01' });
  });

  test('takes its name and its typed items from a checklist', async () => {
    const typeId = await getTypeId(admin, 'escritura');

    const { body } = await admin.post('/reviews', { propertyId, checklistKey: 'arrendamiento' });

    expect(body).toMatchObject({ name: 'Arrendamiento', totalCount: 11 });
    expect(body.items[0]).toMatchObject({ label: 'Escritura del arrendador', typeId, flag: null });
  });

  test('links the matching filed documents without ticking their items', async () => {
    const document = await createFiledDocument(admin, { propertyId, typeKey: 'predial' });

    const { items } = await createReview(admin, { propertyId, checklistKey: 'compra' });

    expect(items.filter((item) => item.documentId)).toMatchObject([
      { label: 'Predial al corriente', documentId: document.id, done: false },
    ]);
  });

  test('with a repeated id returns the first review', async () => {
    const fields = { id: randomUUID(), propertyId, checklistKey: 'compra' };
    const review = await createReview(admin, fields);

    expect(await createReview(admin, fields)).toEqual(review);
  });

  test('needs a name or a checklist', async () => {
    const response = await admin.post('/reviews', { propertyId });

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Escribe el nombre de la revisión' },
    });
  });
});

describe('items', () => {
  test('keep both changes when two users tick different ones at once', async () => {
    const member = await createColleague(admin, 'member');
    const review = await createReviewWithItems(3);

    await Promise.all([
      admin.patch(getItemPath(review, 0), { done: true }),
      member.patch(getItemPath(review, 2), { done: true }),
    ]);

    const { items } = await getReview(admin, review.id);
    expect(items.map(({ done }) => done)).toEqual([true, false, true]);
  });

  test('keep who ticked first when a second user ticks the same one', async () => {
    const member = await createColleague(admin, 'member');
    const review = await createReviewWithItems(1);
    await member.patch(getItemPath(review, 0), { done: true });

    const { body } = await admin.patch(getItemPath(review, 0), { done: true });

    expect(body.items).toMatchObject([{ doneBy: member.user.id, doneAt: START_INSTANT }]);
  });

  test('can be unticked', async () => {
    const review = await createReviewWithItems(1, 1);

    const { body } = await admin.patch(getItemPath(review, 0), { done: false });

    expect(body.items).toMatchObject([{ done: false, doneBy: null, doneAt: null }]);
  });

  test('stay ticked when renamed', async () => {
    const review = await createReviewWithItems(1, 1);

    const { body } = await admin.patch(getItemPath(review, 0), { label: 'Planos' });

    expect(body.items).toMatchObject([{ label: 'Planos', done: true }]);
  });

  test('are added at the end, also after a removal', async () => {
    const review = await createReviewWithItems(2);
    await admin.delete(getItemPath(review, 0));

    const { body } = await admin.post(`/reviews/${review.id}/items`, { label: 'Planos' });

    expect(body.items.map(({ label }) => label)).toEqual(['Punto 2', 'Planos']);
  });

  test('are added once when a request is repeated with its id', async () => {
    const review = await createReview(admin, { propertyId });
    const item = { id: randomUUID(), label: 'Planos' };
    await admin.post(`/reviews/${review.id}/items`, item);

    const { body } = await admin.post(`/reviews/${review.id}/items`, item);

    expect(body.items).toMatchObject([item]);
  });

  test('are refused past the limit', async () => {
    const review = await createReviewWithItems(MAX_REVIEW_ITEM_COUNT);

    const response = await admin.post(`/reviews/${review.id}/items`, { label: 'Planos' });

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Una revisión admite hasta 200 puntos' },
    });
  });

  test('cannot be reached through another review', async () => {
    const { items } = await createReviewWithItems(1);
    const otherReview = await createReviewWithItems(1);

    const response = await admin.delete(`/reviews/${otherReview.id}/items/${items[0].id}`);

    expect(response.status).toBe(404);
  });

  test('record a tick in the activity of the property', async () => {
    const review = await createReviewWithItems(1);

    await admin.patch(getItemPath(review, 0), { done: true });

    const { body } = await admin.get(`/properties/${propertyId}/activity`);
    expect(body.items[0].summary).toBe('Marcó «Punto 1» en la revisión Compra');
  });
});

describe('a review', () => {
  test('keeps its due date when renamed', async () => {
    const review = await createReview(admin, { propertyId, dueOn: '2027-03-01' });

    const { body } = await admin.patch(`/reviews/${review.id}`, { name: 'Venta' });

    expect(body).toMatchObject({ name: 'Venta', dueOn: '2027-03-01' });
  });

  test('loses its due date when it is set to null', async () => {
    const review = await createReview(admin, { propertyId, dueOn: '2027-03-01' });

    const { body } = await admin.patch(`/reviews/${review.id}`, { dueOn: null });

    expect(body.dueOn).toBeNull();
  });

  test('can be deleted by the member who created it', async () => {
    const member = await createColleague(admin, 'member');
    const review = await createReview(member, { propertyId, checklistKey: 'compra' });

    await member.delete(`/reviews/${review.id}`);

    expect((await admin.get(`/reviews/${review.id}`)).status).toBe(404);
  });
});

describe('the list of reviews', () => {
  test('pages from the newest', async () => {
    await createReview(admin, { propertyId, name: 'Primera' });
    server.clock.setTime('2027-01-08T19:00:00.000Z');
    await createReview(admin, { propertyId, name: 'Segunda' });

    const reviews = await listAllPages(admin, '/reviews', { limit: 1 });

    expect(reviews).toMatchObject([{ name: 'Segunda' }, { name: 'Primera' }]);
  });

  test('filters by property', async () => {
    const otherProperty = await createProperty(admin, { name: 'Torre Niza' });
    await createReview(admin, { propertyId });
    await createReview(admin, { propertyId: otherProperty.id });

    const { body } = await admin.get(`/reviews?propertyId=${otherProperty.id}`);

    expect(body.items).toMatchObject([{ propertyName: 'Torre Niza' }]);
  });

  test('omits archived properties', async () => {
    await createReview(admin, { propertyId });

    await admin.patch(`/properties/${propertyId}`, { archived: true });

    expect((await admin.get('/reviews')).body.items).toEqual([]);
  });
});

describe('an archived property', () => {
  test('takes no new review', async () => {
    await admin.patch(`/properties/${propertyId}`, { archived: true });

    expect((await admin.post('/reviews', { propertyId, name: 'Compra' })).status).toBe(409);
  });

  test.each(WRITE_REQUESTS)('refuses %s %s', async (method, route, body) => {
    const review = await createReviewWithItems(1);
    await admin.patch(`/properties/${propertyId}`, { archived: true });

    const response = await admin.sendRequest(method, fillRoute(route, review), { body });

    expect(response.status).toBe(409);
  });
});
