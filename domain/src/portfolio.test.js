import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPortfolio } from './portfolio.js';
import { applyChanges, EMPTY_SNAPSHOT } from './snapshot.js';

const PROPERTY_IDS = ['niza', 'fresnos', 'apodaca'];

const INITIAL_SNAPSHOT = {
  ...EMPTY_SNAPSHOT,
  organization: { defaultLeadDays: [30] },
  documentTypes: [
    { id: 'predial', requiredFor: ['terreno'], expires: true, leadDays: null, position: 0 },
  ],
  properties: PROPERTY_IDS.map((id) => ({
    id,
    type: 'terreno',
    slotOverrides: [],
    archived: false,
  })),
};

const createRows = (fields) =>
  fc.uniqueArray(fc.record(fields), { selector: ({ id }) => id, maxLength: 2 });

const changes = fc.record({
  today: fc.constantFrom('2027-01-08', '2027-01-08', '2027-03-01'),
  organization: fc.record({ defaultLeadDays: fc.constantFrom([30], [30], [60]) }),
  properties: createRows({
    id: fc.constantFrom(...PROPERTY_IDS),
    type: fc.constantFrom('terreno', 'oficinas'),
    slotOverrides: fc.constant([]),
    archived: fc.boolean(),
  }),
  documents: createRows({
    id: fc.nat(3),
    propertyId: fc.constantFrom(...PROPERTY_IDS),
    typeId: fc.constant('predial'),
    label: fc.constant(null),
    state: fc.constantFrom('filed', 'superseded'),
    expiresOn: fc.constant('2027-02-20'),
  }),
});

test('reusing the previous portfolio gives the same properties as building from nothing', () => {
  fc.assert(
    fc.property(fc.array(changes), (changeList) => {
      let portfolio = buildPortfolio(INITIAL_SNAPSHOT, '2027-01-08');
      for (const [cursor, { today, ...rows }] of changeList.entries()) {
        const snapshot = applyChanges(portfolio.snapshot, { ...EMPTY_SNAPSHOT, ...rows, cursor });

        portfolio = buildPortfolio(snapshot, today, portfolio);

        expect(portfolio.propertiesById).toEqual(buildPortfolio(snapshot, today).propertiesById);
      }
    }),
  );
});

test.each([
  ['keeps', '2027-01-31', 1],
  ['omits', '2027-02-01', 0],
])('%s a document deleted on 1 January when today is %s', (_verb, today, expectedCount) => {
  const documents = [{ id: 'deed', state: 'superseded', deletedAt: '2027-01-02T05:00:00.000Z' }];

  const portfolio = buildPortfolio({ ...INITIAL_SNAPSHOT, documents }, today);

  expect(portfolio.documents).toHaveLength(expectedCount);
});
