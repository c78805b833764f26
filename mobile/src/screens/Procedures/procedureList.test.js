import {
  createProcedureSearch,
  DEFAULT_FILTERS,
  filterProcedures,
  sortProcedures,
} from './procedureList.js';

const TODAY = '2027-01-08';

const listIds = (procedures) => procedures.map(({ id }) => id);

test('the default filters select the open procedures', () => {
  const procedures = [
    { id: 'open', stage: 'en_aprobacion' },
    { id: 'closed', stage: 'concluido' },
  ];

  expect(listIds(filterProcedures(procedures, DEFAULT_FILTERS, TODAY))).toEqual(['open']);
});

test('sorting puts the open procedures by due date before the closed ones, latest first', () => {
  const procedures = [
    { id: 'fourth', stage: 'cancelado', dueOn: '2026-01-01' },
    { id: 'second', stage: 'borrador', dueOn: '2027-03-01' },
    { id: 'third', stage: 'concluido', dueOn: '2026-06-01' },
    { id: 'first', stage: 'en_proceso', dueOn: '2027-02-01' },
  ];

  expect(listIds(sortProcedures(procedures))).toEqual(['first', 'second', 'third', 'fourth']);
});

describe('the search', () => {
  const PROPERTIES_BY_ID = new Map([
    ['plaza', { name: 'Plaza Los Fresnos' }],
    ['torre', { name: 'Torre Niza' }],
  ]);
  const PROCEDURES = [
    { id: 'first', title: 'Avalúo', propertyId: 'plaza', authority: null, referenceNumber: 'A-17' },
    {
      id: 'second',
      title: 'Avalúo',
      propertyId: 'torre',
      authority: 'Catastro',
      referenceNumber: null,
    },
  ];

  test.each([
    ['a title, ignoring case and accents', 'AVALUO', ['first', 'second']],
    ['words of the title and the property together', 'niza avalúo', ['second']],
    ['an authority', 'catastro', ['second']],
    ['a reference number', 'a-17', ['first']],
  ])('matches %s', (description, searchText, expected) => {
    const searchProcedures = createProcedureSearch(PROCEDURES, PROPERTIES_BY_ID);

    expect(listIds(searchProcedures(searchText))).toEqual(expected);
  });
});
