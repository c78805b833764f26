import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planPropertyImport } from './property-plan.js';

const FIELDS = {
  name: 'Sucursal Centro',
  street: 'Hidalgo 100',
  municipality: 'Zapopan',
  state: 'Jalisco',
  postalCode: '45100',
  type: 'comercial',
  cadastralKey: '012-045',
};

function planRows(rowFields, propertyFields) {
  return planPropertyImport(
    rowFields.map((fields, index) => ({
      location: `Fila ${index + 2}`,
      fields: { ...FIELDS, ...fields },
      errors: [],
    })),
    propertyFields.map((fields, id) => ({ ...FIELDS, archived: false, ...fields, id })),
  );
}

test.each([
  ['update', 'another street', { street: 'Juárez 5' }],
  ['update', 'another name', { name: 'Sucursal Basílica' }],
  ['update', 'another municipality', { municipality: 'Guadalajara' }],
  ['update', 'another cadastral key', { cadastralKey: '999' }],
  ['keep', 'an empty cadastral key', { cadastralKey: null }],
  ['keep', 'a cadastral key that lost its leading zero', { cadastralKey: '12045' }],
  ['create', 'another street and cadastral key', { street: 'Juárez 5', cadastralKey: '999' }],
  [
    'create',
    'its name in another city',
    { municipality: 'Tequila', postalCode: '46400', cadastralKey: null },
  ],
])('plans to %s for a row with %s', (action, description, fields) => {
  expect(planRows([fields], [{}])).toMatchObject([{ action }]);
});

test('keeps the stored cadastral key when an updated row has none', () => {
  const [row] = planRows([{ type: 'oficinas', cadastralKey: null }], [{}]);

  expect(row.fields).toMatchObject({ type: 'oficinas', cadastralKey: FIELDS.cadastralKey });
});

test('creates a second unit that shares the cadastral key of a listed one', () => {
  const rows = planRows([{ name: 'Local 2' }, { name: 'Local 1' }], [{ name: 'Local 1' }]);

  expect(rows).toMatchObject([{ action: 'create' }, { action: 'keep' }]);
});

test('rejects a row that repeats an earlier one', () => {
  const rows = planRows([{}, { name: 'SUCURSAL CENTRO' }], []);

  expect(rows[1]).toMatchObject({ action: 'reject', errors: [expect.stringContaining('Fila 2')] });
});

test('rejects a row that could be either of two properties', () => {
  const rows = planRows(
    [{ street: 'Morelos 1', cadastralKey: null }],
    [{}, { street: 'Juárez 5' }],
  );

  expect(rows).toMatchObject([{ action: 'reject' }]);
});

test('rejects a change to an archived property', () => {
  expect(planRows([{ type: 'oficinas' }], [{ archived: true }])).toMatchObject([
    { action: 'reject' },
  ]);
});

test('changes nothing when any file is imported a second time', () => {
  const fieldsArbitrary = fc.record({
    name: fc.constantFrom('Bodega', 'BODEGA', 'Local 1'),
    street: fc.constantFrom('Hidalgo 1', 'Juárez 2'),
    municipality: fc.constantFrom('Zapopan', 'Tequila'),
    cadastralKey: fc.constantFrom(null, '1', '2'),
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), (rowFields) => {
      const createdRows = planRows(rowFields, []).filter(({ action }) => action === 'create');

      const rows = planRows(
        rowFields,
        createdRows.map(({ fields }) => fields),
      );

      expect(rows.filter(({ action }) => action === 'create' || action === 'update')).toEqual([]);
    }),
  );
});
