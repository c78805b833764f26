import { uploadFiles } from '@lindero/dev/testing/console-client';
import {
  createFiledDocument,
  createPdfBytes,
  createProperty,
  getDocument,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../set-up-server.js';
import { createConsoleAdmin } from './fixtures.js';

const server = await setUpServer();
let admin;
let consoleClient;

describe('a queued document', () => {
  let slot;
  let documentId;

  beforeEach(async () => {
    ({ admin, consoleClient } = await createConsoleAdmin(server));
    slot = {
      propertyId: (await createProperty(admin)).id,
      typeId: await getTypeId(admin, 'predial'),
    };
    documentId = await queueDocument();
  });

  /** Returns the id of a new document at the end of the queue. */
  async function queueDocument() {
    server.clock.advanceTime(1000);
    await uploadFiles(consoleClient, [{ path: 'scan.pdf', bytes: createPdfBytes() }]);
    await server.runPendingJobs();
    return (await admin.get('/documents')).body.items[0].id;
  }

  function submitReview(fields) {
    return consoleClient.submitForm(`/review/${documentId}`, { ...slot, ...fields });
  }

  test('has an image of each PDF page', async () => {
    const response = await consoleClient.get(`/documents/${documentId}/pages/1`);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  test('shows its position in the queue', async () => {
    const secondId = await queueDocument();
    await queueDocument();

    expect((await consoleClient.get(`/review/${secondId}`)).text).toContain('2 de 3');
  });

  test('leads to the next one once it is filed', async () => {
    const nextId = await queueDocument();

    const { headers } = await submitReview({ expiresOn: '2027-12-31' });

    expect(headers.get('location')).toBe(`/console/review/${nextId}`);
  });

  test('is not bulk-confirmed with a low-confidence reading that no path supports', async () => {
    await consoleClient.submitForm('/review', { documentIds: documentId });

    expect(await getDocument(admin, documentId)).toMatchObject({ state: 'needs_review' });
  });

  test('needs the expiry of a type that expires', async () => {
    expect(await submitReview()).toMatchObject({
      status: 400,
      text: expect.stringContaining('Indica el vencimiento'),
    });
  });

  test('keeps a searched property when the form is refused', async () => {
    const property = await createProperty(admin, { name: 'Plaza Sur', municipality: 'León' });

    const { text } = await submitReview({ propertyId: property.id });

    expect(text).toContain('value="Plaza Sur · León"');
  });

  test('is filed as history when it is older than the current one', async () => {
    const { propertyId } = slot;
    await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2027-12-31' });

    await submitReview({ expiresOn: '2025-12-31', keepsNewerVersion: 'on' });

    expect(await getDocument(admin, documentId)).toMatchObject({
      state: 'superseded',
      isHistory: true,
    });
  });

  test('accepts only one of two simultaneous reviews', async () => {
    const responses = await Promise.all([
      submitReview({ expiresOn: '2027-12-31' }),
      submitReview({ expiresOn: '2025-12-31' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  test('moves to the trash when it is discarded', async () => {
    await consoleClient.submitForm(`/review/${documentId}/deletion`);

    const { body } = await admin.get('/documents?deleted=true');
    expect(body.items).toMatchObject([{ id: documentId }]);
  });
});

describe('the property search', () => {
  beforeAll(async () => {
    ({ admin, consoleClient } = await createConsoleAdmin(server));
    await createProperty(admin, { name: 'Torre Niza 12', street: 'Hamburgo 7' });
    await createProperty(admin, { name: 'Torre Niza 2', street: 'Hamburgo 9' });
    await createProperty(admin, { name: 'El Peñón', street: 'Niza 48', cadastralKey: '555-777' });
    const archivedProperty = await createProperty(admin, { name: 'Bodega' });
    await admin.patch(`/properties/${archivedProperty.id}`, { archived: true });
  });

  test.each([
    ['ignores case and accents', 'PENON', ['El Peñón']],
    ['takes words in any order', '12 niza hamburgo', ['Torre Niza 12']],
    ['matches a cadastral key', '555-777', ['El Peñón']],
    ['puts the closest name first', 'niza', ['Torre Niza 2', 'Torre Niza 12', 'El Peñón']],
    ['omits an archived property', 'bodega', []],
  ])('%s', async (description, searchText, expectedNames) => {
    const { text } = await consoleClient.get(`/properties?q=${searchText}`);

    expect(text.match(/(?<=<strong>)[^<]+/g) ?? []).toEqual(expectedNames);
  });
});
