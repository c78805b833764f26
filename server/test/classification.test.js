import { once } from 'node:events';
import { buildClassifierResult } from '@lindero/dev/stand-ins/fixed-classifier';
import {
  createAdmin,
  createFiledDocument,
  createPdfBytes,
  createProperty,
  getDocument,
  getTypeId,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  markClassificationStarted,
  recordWorkerHeartbeat,
} from '../src/modules/documents/pending-repository.js';
import { releaseStalledDocuments } from '../src/modules/documents/stall-monitor.js';
import { uploadWithResult } from './scripted-classifier.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
const { context, clock } = server;
let admin;
let propertyId;

beforeEach(async () => {
  await server.runPendingJobs();
  admin = await createAdmin(server);
  propertyId = (await createProperty(admin)).id;
});

/** Uploads a file that is read as a current predial of the property, except for `overrides`. */
async function uploadAnalyzedAs(overrides, uploadOptions) {
  const analysis = {
    propertyId,
    typeId: await getTypeId(admin, 'predial'),
    confidence: 0.75,
    issuedOn: '2027-01-05',
    expiresOn: '2027-12-31',
    ...overrides,
  };
  return uploadWithResult(server, admin, { analysis }, uploadOptions);
}

describe('the server files a document by itself', () => {
  test('at a confidence of 0.75, with the fields that were read', async () => {
    const document = await uploadAnalyzedAs({ extracted: { amountMxn: '8420.00' } });

    expect(document).toMatchObject({
      state: 'filed',
      version: 1,
      propertyId,
      expiresOn: '2027-12-31',
      extracted: { amountMxn: '8420.00' },
    });
  });

  test('when it prints an indefinite validity', async () => {
    const document = await uploadAnalyzedAs({ expiresOn: null, hasNoExpiry: true });

    expect(document.state).toBe('filed');
  });
});

describe('a document needs review', () => {
  test.each([
    [
      'below a confidence of 0.75',
      { confidence: 0.74 },
      'La lectura no fue clara. Elige el inmueble y el tipo',
    ],
    ['with no matching property', { propertyId: null }, 'No identificamos el inmueble'],
    ['with no recognized type', { typeId: null }, 'No reconocimos el tipo de documento'],
    [
      'when an expiring type has no date',
      { expiresOn: null },
      'No encontramos la fecha de vencimiento',
    ],
    [
      'when the classifier gives a reason',
      { reviewReason: 'Parece una solicitud' },
      'Parece una solicitud',
    ],
  ])('%s', async (_, overrides, reviewReason) => {
    expect(await uploadAnalyzedAs(overrides)).toMatchObject({
      state: 'needs_review',
      reviewReason,
    });
  });

  test('when it contradicts the property that the upload started from', async () => {
    const otherProperty = await createProperty(admin);

    const document = await uploadAnalyzedAs({}, { propertyId: otherProperty.id });

    expect(document.reviewReason).toBe('Parece ser de un inmueble distinto del que elegiste');
  });

  test('when it contradicts the type that the upload started from', async () => {
    const document = await uploadAnalyzedAs({}, { typeId: await getTypeId(admin, 'agua') });

    expect(document.reviewReason).toBe('Parece un tipo de documento distinto del que elegiste');
  });

  test("when it is older than the slot's current document", async () => {
    await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2028-12-31' });

    expect((await uploadAnalyzedAs({})).reviewReason).toBe(
      'Es anterior al documento que ya está en el expediente',
    );
  });

  test('when it is older than a document whose label differs only in letter case', async () => {
    await createFiledDocument(admin, {
      propertyId,
      typeKey: 'predial',
      label: 'Local 4',
      expiresOn: '2028-12-31',
    });

    expect((await uploadAnalyzedAs({}, { label: 'local 4' })).state).toBe('needs_review');
  });

  test('when it is a lease and another is in force', async () => {
    const lease = await createFiledDocument(admin, {
      propertyId,
      typeKey: 'contrato_arrendamiento',
      label: 'Local 4',
      expiresOn: '2027-01-08',
    });

    expect((await uploadAnalyzedAs({ typeId: lease.typeId })).reviewReason).toMatch(
      /^Ya hay un contrato vigente/,
    );
  });

  test('with a link to the first copy of the same file', async () => {
    const bytes = createPdfBytes();
    const firstCopy = await uploadDocument(admin, { bytes });

    expect(await uploadAnalyzedAs({}, { bytes })).toMatchObject({
      state: 'needs_review',
      duplicateOfId: firstCopy.id,
    });
  });

  test('and still carries its suggestions', async () => {
    expect(await uploadAnalyzedAs({ confidence: 0.5 })).toMatchObject({
      propertyId,
      issuedOn: '2027-01-05',
      version: null,
    });
  });
});

test('a deleted copy does not make an upload a duplicate', async () => {
  const bytes = createPdfBytes();
  await admin.delete(`/documents/${(await uploadDocument(admin, { bytes })).id}`);

  expect((await uploadAnalyzedAs({}, { bytes })).state).toBe('filed');
});

test.each([
  ['corrupt', 'failed'],
  ['password_protected', 'needs_review'],
  ['too_many_pixels', 'needs_review'],
  ['too_many_pages', 'needs_review'],
  ['too_complex', 'needs_review'],
])('the outcome %s gives the state %s', async (outcome, state) => {
  expect(await uploadWithResult(server, admin, { outcome })).toMatchObject({ state });
});

test('an image whose classification was interrupted still gets its preview', async () => {
  const { id } = await uploadDocument(admin);
  vi.spyOn(context.classifier, 'classifyDocument').mockRejectedValueOnce(new Error('Timed out'));
  vi.spyOn(context.classifier, 'readAllPages').mockResolvedValueOnce(
    buildClassifierResult({ preview: Buffer.from('preview') }),
  );

  await server.runPendingJobs();

  expect((await admin.get(`/documents/${id}/preview`)).status).toBe(200);
});

test('a late result does not overwrite what a user entered', async () => {
  const { id, typeId } = await createFiledDocument(admin, {
    propertyId,
    typeKey: 'avaluo',
    expiresOn: '2027-06-30',
  });

  await server.runPendingJobs();

  expect(await getDocument(admin, id)).toMatchObject({
    state: 'filed',
    typeId,
    expiresOn: '2027-06-30',
  });
});

describe('an upload reaches needs_review with empty fields', () => {
  const EMPTY_REVIEW = { state: 'needs_review', propertyId: null, typeId: null, expiresOn: null };
  let documentId;

  beforeEach(async () => {
    documentId = (await uploadDocument(admin)).id;
    await recordWorkerHeartbeat(context.database.directory, clock.now());
  });

  test('when the classifier throws', async () => {
    vi.spyOn(context.classifier, 'classifyDocument').mockRejectedValue(
      new Error('The child exited'),
    );

    await server.runPendingJobs();

    expect(await getDocument(admin, documentId)).toMatchObject(EMPTY_REVIEW);
  });

  test('when the classifier takes 60 s', async () => {
    vi.spyOn(context.classifier, 'classifyDocument').mockImplementation(async ({ signal }) => {
      await Promise.all([once(signal, 'abort'), clock.advanceTime(60_000)]);
      throw signal.reason;
    });

    await server.runPendingJobs();

    expect(await getDocument(admin, documentId)).toMatchObject(EMPTY_REVIEW);
  });

  test('when no worker has been alive for 60 s', async () => {
    clock.advanceTime(60_001);

    await releaseStalledDocuments(context);

    expect(await getDocument(admin, documentId)).toMatchObject(EMPTY_REVIEW);
  });

  test('when its worker died and another is alive', async () => {
    await markClassificationStarted(
      context.database.directory,
      { orgId: admin.user.orgId, documentId },
      clock.now(),
    );
    await recordWorkerHeartbeat(context.database.directory, '2027-01-08T18:01:00Z');
    clock.advanceTime(60_001);

    await releaseStalledDocuments(context);

    expect(await getDocument(admin, documentId)).toMatchObject(EMPTY_REVIEW);
  });

  test('60 s after the first attempt, even when a retry has started', async () => {
    const job = { orgId: admin.user.orgId, documentId };
    await markClassificationStarted(context.database.directory, job, clock.now());
    clock.advanceTime(60_001);
    await markClassificationStarted(context.database.directory, job, clock.now());
    await recordWorkerHeartbeat(context.database.directory, clock.now());

    await releaseStalledDocuments(context);

    expect(await getDocument(admin, documentId)).toMatchObject(EMPTY_REVIEW);
  });

  test('but not while it only waits for a live worker', async () => {
    await recordWorkerHeartbeat(context.database.directory, '2027-01-08T18:01:00Z');
    clock.advanceTime(60_001);

    await releaseStalledDocuments(context);

    expect((await getDocument(admin, documentId)).state).toBe('processing');
  });
});
