import {
  createAdmin,
  createFiledDocument,
  createProperty,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { createReview, getReview } from '@lindero/dev/testing/review-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { purgeTrash } from '../src/modules/documents/trash-service.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;
let propertyId;
let document;
let review;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
  document = await createPredial({ expiresOn: '2027-01-09' });
  review = await createReview(admin, {
    propertyId,
    items: [{ label: 'Predial', done: true, documentId: document.id }],
  });
});

function createPredial(fields) {
  return createFiledDocument(admin, { propertyId, typeKey: 'predial', ...fields });
}

async function getItem() {
  return (await getReview(admin, review.id)).items[0];
}

function linkDocument(documentId) {
  return admin.patch(`/reviews/${review.id}/items/${review.items[0].id}`, { documentId });
}

async function purgeDocument() {
  await admin.delete(`/documents/${document.id}`);
  server.clock.setTime('2027-02-10T18:00:00.000Z');
  await purgeTrash(server.context);
}

describe('a linked document', () => {
  test('is flagged after it expires, and its item stays ticked', async () => {
    server.clock.setTime('2027-01-10T18:00:00.000Z');

    expect(await getReview(admin, review.id)).toMatchObject({
      flaggedCount: 1,
      items: [{ flag: 'expired', done: true }],
    });
  });

  test('is flagged when a new version replaces it', async () => {
    await createPredial({ expiresOn: '2027-12-31' });

    expect(await getItem()).toMatchObject({ flag: 'replaced', documentId: document.id });
  });

  test('is flagged when it moves to another property', async () => {
    const otherProperty = await createProperty(admin);

    await admin.post(`/documents/${document.id}/confirm`, { propertyId: otherProperty.id });

    expect((await getItem()).flag).toBe('moved');
  });

  test('is flagged when it is deleted', async () => {
    await admin.delete(`/documents/${document.id}`);

    expect((await getItem()).flag).toBe('deleted');
  });

  test('loses its flag when it is restored', async () => {
    await admin.delete(`/documents/${document.id}`);

    await admin.post(`/documents/${document.id}/restore`);

    expect((await getItem()).flag).toBeNull();
  });

  test('stays flagged after the purge', async () => {
    await purgeDocument();

    expect(await getItem()).toMatchObject({ flag: 'deleted', documentId: null });
  });
});

describe('linking', () => {
  test('null clears the flag of a purged document', async () => {
    await purgeDocument();

    const { body } = await linkDocument(null);

    expect(body.items).toMatchObject([{ flag: null, documentId: null }]);
  });

  test('the new version clears the flag of a replaced document', async () => {
    const { id } = await createPredial({ expiresOn: '2027-12-31' });

    const { body } = await linkDocument(id);

    expect(body.items).toMatchObject([{ flag: null, documentId: id }]);
  });

  test('a document of another property is refused', async () => {
    const otherProperty = await createProperty(admin);
    const { id } = await createPredial({ propertyId: otherProperty.id });

    expect(await linkDocument(id)).toMatchObject({
      status: 400,
      body: { message: 'Elige un documento del expediente de este inmueble' },
    });
  });

  test('an upload flags it as unfiled', async () => {
    const { id } = await uploadDocument(admin, { propertyId });

    const { body } = await linkDocument(id);

    expect(body.items).toMatchObject([{ flag: 'unfiled', documentId: id }]);
  });

  test('an upload needs no further request once it is filed', async () => {
    const { id } = await uploadDocument(admin, { propertyId });
    await linkDocument(id);

    await admin.post(`/documents/${id}/confirm`, {
      propertyId,
      typeId: document.typeId,
      hasNoExpiry: true,
    });

    expect(await getItem()).toMatchObject({ flag: null, documentId: id });
  });
});
