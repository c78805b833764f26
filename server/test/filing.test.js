import {
  createAdmin,
  createFiledDocument,
  createProperty,
  getDocument,
  getTypeId,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { uploadWithResult } from './scripted-classifier.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  propertyId = (await createProperty(admin)).id;
});

const fileDeed = (fields) =>
  createFiledDocument(admin, { propertyId, typeKey: 'escritura', ...fields });
const sendConfirmation = ({ id }, fields) => admin.post(`/documents/${id}/confirm`, fields);
const getState = async ({ id }) => (await getDocument(admin, id)).state;

describe('confirming is refused', () => {
  test('without choosing the property of a low-confidence document', async () => {
    const analysis = { confidence: 0.5, propertyId, typeId: await getTypeId(admin, 'escritura') };
    const document = await uploadWithResult(server, admin, { analysis });

    expect(await sendConfirmation(document, {})).toMatchObject({
      status: 400,
      body: { message: 'Elige el inmueble' },
    });
  });

  test('for an expiring type with neither a date nor "Sin vencimiento"', async () => {
    const response = await sendConfirmation(await uploadDocument(admin), {
      propertyId,
      typeId: await getTypeId(admin, 'predial'),
    });

    expect(response.body.message).toBe('Indica el vencimiento o marca «Sin vencimiento»');
  });

  test('for the type "Otro" without a label', async () => {
    const response = await sendConfirmation(await uploadDocument(admin), {
      propertyId,
      typeId: await getTypeId(admin, 'otro'),
      hasNoExpiry: true,
    });

    expect(response.body.message).toBe('Escribe una etiqueta para identificarlo');
  });

  test('for a date that does not exist', async () => {
    expect((await sendConfirmation(await fileDeed(), { issuedOn: '2027-02-30' })).status).toBe(400);
  });

  test('for a file that cannot be opened', async () => {
    const document = await uploadWithResult(server, admin, { outcome: 'corrupt' });

    expect((await sendConfirmation(document, {})).body.code).toBe('document_failed');
  });
});

describe('versions', () => {
  test('a new document takes the next version', async () => {
    await fileDeed();

    expect(await fileDeed()).toMatchObject({ state: 'filed', version: 2 });
  });

  test('a new document supersedes the current one', async () => {
    const firstDeed = await fileDeed();

    await fileDeed();

    expect(await getState(firstDeed)).toBe('superseded');
  });

  test('simultaneous confirmations get consecutive versions', async () => {
    const deeds = await Promise.all([fileDeed(), fileDeed(), fileDeed(), fileDeed()]);

    expect(deeds.map((deed) => deed.version).sort()).toEqual([1, 2, 3, 4]);
  });

  test('a document filed as history leaves the current one in its slot', async () => {
    const currentDeed = await fileDeed();

    await fileDeed({ isHistory: true });

    expect(await getState(currentDeed)).toBe('filed');
  });

  test('a label starts a series of its own', async () => {
    await fileDeed();

    expect(await fileDeed({ label: 'Local 4' })).toMatchObject({ state: 'filed', version: 1 });
  });

  test('a label in another letter case continues the same series', async () => {
    await fileDeed({ label: 'Local 4' });

    expect(await fileDeed({ label: 'local 4' })).toMatchObject({ label: 'Local 4', version: 2 });
  });
});

describe('correcting a filed document', () => {
  test('treats a null hasNoExpiry or extracted as omitted', async () => {
    const deed = await fileDeed({ extracted: { referenceNumber: '4821' } });

    const { body } = await sendConfirmation(deed, { hasNoExpiry: null, extracted: null });

    expect(body).toMatchObject({ hasNoExpiry: true, extracted: { referenceNumber: '4821' } });
  });

  test('keeps its version and the omitted fields', async () => {
    const deed = await fileDeed({
      issuedOn: '2019-03-15',
      extracted: { referenceNumber: '48,215' },
    });

    const { body } = await sendConfirmation(deed, { extracted: { amountMxn: '$1,200.5' } });

    expect(body).toMatchObject({
      version: 1,
      issuedOn: '2019-03-15',
      extracted: { referenceNumber: '48,215', amountMxn: '1200.50' },
    });
  });

  test('replaces "Sin vencimiento" with a new date', async () => {
    const policy = await createFiledDocument(admin, { propertyId, typeKey: 'poliza_seguro' });

    const { body } = await sendConfirmation(policy, { expiresOn: '2027-09-30' });

    expect(body).toMatchObject({ hasNoExpiry: false, expiresOn: '2027-09-30' });
  });

  test('restores the slot that it leaves', async () => {
    const firstDeed = await fileDeed();
    const misfiledDeed = await fileDeed();

    await sendConfirmation(misfiledDeed, { propertyId: (await createProperty(admin)).id });

    expect(await getState(firstDeed)).toBe('filed');
  });

  test('fills the new slot with a document that was history in the old one', async () => {
    await fileDeed();
    const misfiledDeed = await fileDeed({ isHistory: true });

    const { body } = await sendConfirmation(misfiledDeed, {
      propertyId: (await createProperty(admin)).id,
    });

    expect(body.state).toBe('filed');
  });
});
