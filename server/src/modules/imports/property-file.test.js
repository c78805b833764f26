import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { parsePropertyFile } from './property-file.js';

const CELLS = {
  Nombre: 'Torre Niza',
  'Calle y número': 'Niza 48, Juárez',
  Municipio: 'Cuauhtémoc',
  Estado: 'Ciudad de México',
  'Código postal': '06600',
  Tipo: 'Oficinas',
  'Clave catastral': '011-204',
};
const HEADER = Object.keys(CELLS);
const ROW = Object.values(CELLS);
const EXPECTED_FIELDS = {
  name: 'Torre Niza',
  street: 'Niza 48, Juárez',
  municipality: 'Cuauhtémoc',
  state: 'Ciudad de México',
  postalCode: '06600',
  type: 'oficinas',
  cadastralKey: '011-204',
};

const buildTable = (cells) => [
  Object.keys({ ...CELLS, ...cells }),
  Object.values({ ...CELLS, ...cells }),
];
const buildCsv = (rows, { encoding, ...options } = {}) =>
  Buffer.from(Papa.unparse(rows, options), encoding);
const buildWorkbook = (rows) => writeExcelFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer();
const parseRows = async (bytes) => (await parsePropertyFile(await bytes)).rows;
const parseFields = async (bytes) => (await parseRows(bytes)).map(({ fields }) => fields);

describe('gives the result of a clean file for', () => {
  test.each(
    Object.entries({
      'semicolons in Windows-1252': buildCsv([HEADER, ROW], { delimiter: ';', encoding: 'latin1' }),
      'a title with commas above semicolons': buildCsv([['Altamar, S.A., 2027'], [], HEADER, ROW], {
        delimiter: ';',
      }),
      'other headings': buildCsv([
        [
          'INMUEBLE',
          'Dirección *',
          'Alcaldía/Municipio',
          'edo.',
          'C.P.',
          'tipo_inmueble',
          'Cve. catastral (opcional)',
        ],
        ROW,
      ]),
      'abbreviations and a lost leading zero': buildCsv(
        buildTable({ Estado: 'CDMX', 'Código postal': '6600', Tipo: 'OFICINA' }),
      ),
      'a repeated header and a row of totals': buildCsv([HEADER, ROW, [], HEADER, ['Total', '1']]),
      'an address split into columns': buildCsv(
        buildTable({ 'Calle y número': 'Niza', 'No. ext.': '48', Colonia: 'Juárez' }),
      ),
      'a status column named Estado': buildCsv(buildTable({ Estado: 'Rentado', Entidad: 'D.F.' })),
      'a workbook with a title and a numeric postal code': buildWorkbook([
        ['Control'],
        ...buildTable({ 'Código postal': 6600 }),
      ]),
    }),
  )('%s', async (description, bytes) => {
    expect(await parseFields(bytes)).toEqual([EXPECTED_FIELDS]);
  });

  test('any column order, delimiter and line ending', () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(HEADER, { minLength: HEADER.length }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n', '\r'),
        async (header, delimiter, newline) => {
          const bytes = buildCsv([header, header.map((heading) => CELLS[heading])], {
            delimiter,
            newline,
          });
          expect(await parseFields(bytes)).toEqual([EXPECTED_FIELDS]);
        },
      ),
      { numRuns: 30 },
    ));
});

describe('reports a row', () => {
  test.each([
    [
      'with a four-digit postal code outside Mexico City',
      { Estado: 'Jalisco', 'Código postal': 4513 },
      '«4513»',
    ],
    ['with a key in scientific notation', { 'Clave catastral': '1.20045E+11' }, 'redondeó'],
    [
      'with a key longer than a number can hold',
      { 'Clave catastral': 140100123118000000 },
      'redondeó',
    ],
    ['with a key that became a date', { 'Clave catastral': new Date('2027-01-14') }, 'fecha'],
    ['without a municipality', { Municipio: 'N/A' }, 'falta el dato'],
  ])('%s', async (description, cells, expectedText) => {
    const rows = await parseRows(buildWorkbook(buildTable(cells)));

    expect(rows).toMatchObject([{ fields: null, errors: [expect.stringContaining(expectedText)] }]);
  });

  test('by the number that the spreadsheet shows', async () => {
    expect(await parseRows(buildCsv([['Control'], HEADER, [], ROW]))).toMatchObject([
      { location: 'Fila 4' },
    ]);
  });
});

describe('refuses a file', () => {
  test.each([
    ['that is empty', [], 'está vacío'],
    ['without a required column', [HEADER.slice(1), ROW.slice(1)], 'Falta la columna «Nombre»'],
    ['with a column twice', [[...HEADER, 'TIPO'], ROW], 'dos columnas «Tipo»'],
    ['with 20,001 rows', [HEADER, ...Array(20_001).fill(ROW)], 'más de 20,000 filas'],
    [
      'with rows beyond those that are parsed',
      [HEADER, ROW, ...Array(100_000).fill([]), ROW],
      'más de 20,000 filas',
    ],
  ])('%s', async (description, rows, expectedText) => {
    await expect(parseRows(buildCsv(rows))).rejects.toThrow(expectedText);
  });

  test('with an unclosed quote, which would swallow the following rows', async () => {
    await expect(parseRows(Buffer.from(`${HEADER}\n"${ROW}\n${ROW}`))).rejects.toThrow('La fila 2');
  });

  test('with a stray value in the last cell of a sheet', async () => {
    const bytes = zipSync({
      'xl/worksheets/sheet1.xml': Buffer.from('<c r="XFD1048576"><v>1</v></c>'),
    });

    await expect(parseRows(bytes)).rejects.toThrow('demasiadas celdas');
  });

  test('that unzips to more than 60 MB', async () => {
    const bytes = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(61 * 1024 ** 2) }, { level: 0 });

    await expect(parseRows(bytes)).rejects.toThrow('demasiadas celdas');
  });
});
