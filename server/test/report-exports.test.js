import { PDFiumLibrary } from '@hyzyla/pdfium';
import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview } from '@lindero/dev/testing/review-fixtures';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { readSheetRows } from './read-sheet-rows.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
const pdfium = await PDFiumLibrary.init();

async function downloadPageTexts(client) {
  const pdf = await pdfium.loadDocument(await getSuccessBody(client.get('/reports/pdf')));
  const pageTexts = Array.from(pdf.pages(), (page) => page.getText().replace(/\s+/g, ' '));
  pdf.destroy();
  return pageTexts;
}

describe('the PDF', () => {
  test('of an empty organization is one page that says so', async () => {
    const admin = await createAdmin(server);

    expect(await downloadPageTexts(admin)).toEqual([
      expect.stringContaining('Aún no hay inmuebles'),
    ]);
  });

  describe('of five properties', () => {
    let pageTexts;

    beforeAll(async () => {
      const admin = await createAdmin(server);
      const { id: propertyId } = await createProperty(admin, { name: 'Peñón Águila' });
      await createProperty(admin, { name: 'Łódź Ωмега ≥ 500 m²' });
      await Promise.all(Array.from({ length: 3 }, () => createProperty(admin)));
      await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2026-12-31' });
      const items = buildReviewItems({ totalCount: 4, doneCount: 1 });
      await createReview(admin, { propertyId, items });
      pageTexts = await downloadPageTexts(admin);
    });

    test('opens with the totals', () => {
      expect(pageTexts[0]).toContain(
        '5 inmuebles y 30 documentos obligatorios; el 0% está en regla. Por atender: 1 vencido y 29 faltantes.',
      );
    });

    test('lists an expired document with its property and date', () => {
      expect(pageTexts.join(' ')).toContain('Peñón Águila Predial 31 dic 2026');
    });

    test('prints characters beyond the Spanish alphabet', () => {
      expect(pageTexts.join(' ')).toContain('Łódź Ωмега ≥ 500 m²');
    });

    test('shows the progress of a review', () => {
      expect(pageTexts.join(' ')).toContain('Compra Peñón Águila Sin fecha 1 de 4 25%');
    });

    test('says when a table omits rows', () => {
      expect(pageTexts.join(' ')).toContain('Se muestran 25 de 29');
    });

    test('numbers every page', () => {
      expect(pageTexts).toEqual(
        [1, 2, 3].map((pageNumber) => expect.stringContaining(`Página ${pageNumber} de 3`)),
      );
    });
  });
});

describe('the workbook', () => {
  let response;
  let sheetXml;
  let predialRow;

  beforeAll(async () => {
    const admin = await createAdmin(server);
    const property = await createProperty(admin, {
      name: '=1+1',
      type: 'terreno',
      postalCode: '01020',
    });
    await createFiledDocument(admin, {
      propertyId: property.id,
      typeKey: 'predial',
      expiresOn: '2027-01-28',
      extracted: { amountMxn: '8420.50' },
    });
    response = await admin.get('/reports/xlsx');
    sheetXml = strFromU8(unzipSync(response.body)['xl/worksheets/sheet1.xml']);
    const rows = await readSheetRows(response.body, 'Documentos');
    predialRow = rows.find((row) => row.Documento === 'Predial');
  });

  test('downloads with a readable name', () => {
    expect(response.headers.get('content-disposition')).toBe(
      'attachment; filename="Documentos del portafolio - 8 ene 2027.xlsx"',
    );
  });

  test('has a row for every slot, filled or not', async () => {
    expect(await readSheetRows(response.body, 'Documentos')).toMatchObject([
      { Documento: 'Escritura', Estatus: 'Faltante' },
      { Documento: 'Predial', Estatus: 'Por vencer' },
      { Documento: 'Uso de suelo', Estatus: 'Faltante' },
    ]);
  });

  test('keeps a property named =1+1 as text', () => {
    expect(predialRow.Inmueble).toBe('=1+1');
    expect(sheetXml).not.toMatch(/<f[ >]/);
  });

  test('has real dates and numbers', () => {
    expect(predialRow).toMatchObject({
      Vencimiento: new Date('2027-01-28'),
      'Días restantes': 20,
      Importe: 8420.5,
    });
  });

  test('keeps the leading zero of a postal code', async () => {
    expect(await readSheetRows(response.body, 'Inmuebles')).toMatchObject([
      { 'Código postal': '01020' },
    ]);
  });

  test('freezes the header row', () => {
    expect(sheetXml).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
  });
});
