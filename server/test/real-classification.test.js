import { createPaperworkPdf } from '@lindero/dev/paperwork/pdf';
import { createPhoto } from '@lindero/dev/paperwork/photo';
import { createPdf, createTextPage } from '@lindero/dev/paperwork/test-pdfs';
import {
  createAdmin,
  createProperty,
  getDocument,
  getTypeId,
  PROPERTY_FIELDS,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { beforeEach, expect, test } from 'vitest';
import { createClassifier } from '../src/classification/classifier.js';
import { setUpServer } from './set-up-server.js';

const DATES = { issuedOn: '2026-08-19', expiresOn: '2027-08-31' };
const EXTRACTED = { amountMxn: '4820.00', referenceNumber: 'LF-2026-2280' };

const server = await setUpServer({ classifier: createClassifier() });
const licencePdf = await createPaperworkPdf({
  typeKey: 'licencia_funcionamiento',
  property: PROPERTY_FIELDS,
  ...DATES,
  ...EXTRACTED,
});
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

async function classifyBytes(bytes) {
  const { id } = await uploadDocument(admin, { bytes, fileName: 'documento' });
  await server.runPendingJobs();
  return getDocument(admin, id);
}

test.each([
  ['a digital PDF', () => licencePdf],
  [
    'an upside-down photo',
    () => createPhoto(licencePdf, { edgePixels: 1600, rotationDegrees: 180 }),
  ],
])('files %s in its slot, with its printed values', async (_, createBytes) => {
  const property = await createProperty(admin);

  const document = await classifyBytes(await createBytes());

  expect(document).toMatchObject({
    state: 'filed',
    propertyId: property.id,
    typeId: await getTypeId(admin, 'licencia_funcionamiento'),
    ...DATES,
    extracted: EXTRACTED,
  });
});

test('makes the text of an upload searchable', async () => {
  const { id } = await classifyBytes(await createPdf([createTextPage('Servidumbre de paso')]));

  const response = await admin.get('/documents?q=servidumbre');

  expect(response.body.items).toMatchObject([{ id }]);
});

test('serves a thumbnail of the first page', async () => {
  const { id } = await classifyBytes(licencePdf);

  const response = await admin.get(`/documents/${id}/thumbnail`);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('fails a truncated PDF', async () => {
  const document = await classifyBytes(licencePdf.subarray(0, 1000));

  expect(document).toMatchObject({
    state: 'failed',
    reviewReason: expect.stringContaining('dañado'),
  });
});
