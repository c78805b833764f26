import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from './calendar-dates.js';
import { DEFAULT_DOCUMENT_TYPES, DEFAULT_LEAD_DAYS, getLeadDays } from './document-types.js';
import { buildPortfolio } from './portfolio.js';
import { PROPERTY_TYPES } from './properties.js';
import { formatFilterTitle, listReportSlots } from './report-lists.js';
import { buildReport } from './reports.js';
import { getSlotStatus, isTypeRequired, SLOT_STATUSES } from './slots.js';

const TODAY = '2027-01-08';
const DOCUMENT_TYPES = DEFAULT_DOCUMENT_TYPES.slice(0, 7).map((documentType, position) => ({
  ...documentType,
  id: documentType.key,
  position,
}));

/** Each property can have `documents`, which expire in `remainingDays`, and `procedures`. */
function createPortfolio(propertyFields, today = TODAY) {
  const properties = propertyFields.map((fields, index) => ({
    id: `property-${index}`,
    name: `Inmueble ${index}`,
    state: 'Jalisco',
    type: 'terreno',
    archived: false,
    slotOverrides: [],
    ...fields,
  }));
  const snapshot = {
    organization: { defaultLeadDays: DEFAULT_LEAD_DAYS },
    users: [],
    documentTypes: DOCUMENT_TYPES,
    properties,
    documents: properties.flatMap(({ id, documents = [] }) =>
      documents.map(({ remainingDays = null, ...fields }, index) => ({
        id: `${id}-${index}`,
        propertyId: id,
        state: 'filed',
        label: null,
        expiresOn: remainingDays === null ? null : addDays(today, remainingDays),
        ...fields,
      })),
    ),
    procedures: properties.flatMap(({ id, procedures = [] }) =>
      procedures.map((fields) => ({ propertyId: id, dueOn: today, ...fields })),
    ),
  };
  return buildPortfolio(snapshot, today);
}

const getCounts = (figures) => figures.map(({ count }) => count);

const typeIdArbitrary = fc.constantFrom(...DOCUMENT_TYPES.map(({ id }) => id));
const documentArbitrary = fc.record({
  typeId: typeIdArbitrary,
  label: fc.constantFrom(null, null, 'Local 4'),
  state: fc.constantFrom('filed', 'filed', 'superseded', 'needs_review'),
  remainingDays: fc.option(
    fc.oneof(fc.integer({ min: -40, max: 400 }), fc.constantFrom(-1, 0, 30, 31, 60, 61, 90, 91)),
  ),
});
const propertyArbitrary = fc.record({
  state: fc.constantFrom('Jalisco', 'Sonora', 'Yucatán'),
  type: fc.constantFrom(...PROPERTY_TYPES),
  archived: fc.constantFrom(false, false, true),
  slotOverrides: fc.uniqueArray(fc.record({ typeId: typeIdArbitrary, isRequired: fc.boolean() }), {
    selector: ({ typeId }) => typeId,
    maxLength: 2,
  }),
  documents: fc.uniqueArray(documentArbitrary, {
    selector: ({ typeId, label, state }) => `${typeId} ${label} ${state}`,
  }),
});
const portfolioArbitrary = fc
  .tuple(fc.array(propertyArbitrary), fc.nat(800))
  .map(([properties, dayCount]) => createPortfolio(properties, addDays(TODAY, dayCount)));

describe('for any portfolio', () => {
  test('each figure equals the length of the list of its serialized filter', () => {
    fc.assert(
      fc.property(portfolioArbitrary, (portfolio) => {
        const { total, statuses, expiryWindows, expiryMonths, states, documentTypes } =
          buildReport(portfolio);
        const figures = [
          total,
          statuses,
          expiryWindows,
          expiryMonths,
          states,
          documentTypes,
        ].flat();

        const listLengths = figures.map(
          ({ filter }) => listReportSlots(portfolio, JSON.parse(JSON.stringify(filter))).length,
        );

        expect(listLengths).toEqual(getCounts(figures));
      }),
    );
  });

  test('the totals equal the sums of the counters by property, by state and by type', () => {
    fc.assert(
      fc.property(portfolioArbitrary, (portfolio) => {
        const report = buildReport(portfolio);

        for (const groups of [portfolio.properties, report.states, report.documentTypes]) {
          const sums = SLOT_STATUSES.map((status) =>
            groups.reduce((sum, { statusCounts }) => sum + statusCounts[status], 0),
          );
          expect(getCounts(report.statuses)).toEqual(sums);
        }
      }),
    );
  });

  test('the totals agree with getSlotStatus on every required type', () => {
    fc.assert(
      fc.property(portfolioArbitrary, (portfolio) => {
        const statuses = portfolio.properties.flatMap((property) =>
          listRequiredStatuses(portfolio, property),
        );

        expect(getCounts(buildReport(portfolio).statuses)).toEqual(
          SLOT_STATUSES.map((status) => statuses.filter((other) => other === status).length),
        );
      }),
    );
  });

  function listRequiredStatuses({ documents, today }, property) {
    const slotDocuments = documents.filter(
      ({ propertyId, state, label }) => propertyId === property.id && state === 'filed' && !label,
    );
    return DOCUMENT_TYPES.filter((type) => isTypeRequired(property, type)).map((type) =>
      getSlotStatus({
        document: slotDocuments.find(({ typeId }) => typeId === type.id) ?? null,
        expires: type.expires,
        leadDays: getLeadDays(type, DEFAULT_LEAD_DAYS),
        today,
      }),
    );
  }
});

describe('expiry windows', () => {
  const countWindows = (document) =>
    getCounts(buildReport(createPortfolio([{ documents: [document] }])).expiryWindows);

  test.each([
    [-1, [0, 0, 0]],
    [0, [1, 1, 1]],
    [30, [1, 1, 1]],
    [31, [0, 1, 1]],
    [90, [0, 0, 1]],
    [91, [0, 0, 0]],
  ])('count a document with %i remaining days as %j', (remainingDays, expected) => {
    expect(countWindows({ typeId: 'predial', remainingDays })).toEqual(expected);
  });

  test('include a document that fills no required slot', () => {
    expect(countWindows({ typeId: 'agua', remainingDays: 5 })).toEqual([1, 1, 1]);
  });

  test('ignore the date of a type that does not expire', () => {
    expect(countWindows({ typeId: 'escritura', remainingDays: 5 })).toEqual([0, 0, 0]);
  });
});

test('the twelve months start today and omit what has expired', () => {
  const expiryDates = ['2027-08-30', '2027-08-31', '2028-02-29', '2028-07-31', '2028-08-01'];
  const properties = expiryDates.map((expiresOn) => ({
    documents: [{ typeId: 'predial', expiresOn }],
  }));

  const { expiryMonths } = buildReport(createPortfolio(properties, '2027-08-31'));

  expect(getCounts(expiryMonths)).toEqual([1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1]);
});

test('the states start with the lowest share en regla', () => {
  const portfolio = createPortfolio([
    {
      state: 'Jalisco',
      documents: [{ typeId: 'escritura' }, { typeId: 'predial', remainingDays: 1 }],
    },
    { state: 'Sonora' },
  ]);

  expect(buildReport(portfolio).states).toMatchObject([
    { label: 'Sonora', compliancePercent: 0 },
    { label: 'Jalisco', compliancePercent: 66 },
  ]);
});

test('the cost adds only the open procedures of active properties', () => {
  const portfolio = createPortfolio([
    {
      procedures: [
        { stage: 'borrador', costMxn: '0.10' },
        { stage: 'en_aprobacion', costMxn: '0.20', dueOn: '2027-01-07' },
        { stage: 'concluido', costMxn: '500.00' },
        { stage: 'cancelado', costMxn: '500.00' },
      ],
    },
    { archived: true, procedures: [{ stage: 'en_proceso', costMxn: '500.00' }] },
  ]);

  expect(buildReport(portfolio).openProcedures).toEqual({
    count: 2,
    overdueCount: 1,
    costMxn: '0.30',
  });
});

test('a list of several statuses starts with the most urgent', () => {
  const portfolio = createPortfolio([
    { documents: [{ typeId: 'escritura' }, { typeId: 'uso_suelo', remainingDays: -3 }] },
  ]);

  const slots = listReportSlots(portfolio, { statuses: SLOT_STATUSES });

  expect(slots.map(({ status }) => status)).toEqual(['vencido', 'faltante', 'vigente']);
});

test.each([
  [{ statuses: ['vencido'] }, 'Documentos vencidos'],
  [{ statuses: SLOT_STATUSES }, 'Documentos obligatorios'],
  [{ statuses: SLOT_STATUSES, state: 'Sonora' }, 'Sonora'],
  [{ statuses: SLOT_STATUSES, typeId: 'predial' }, 'Predial'],
  [{ withinDays: 60 }, 'Vencen en 60 días'],
  [{ month: '2027-03' }, 'Vencen en marzo de 2027'],
])('the title of %j is %j', (filter, expected) => {
  expect(formatFilterTitle(createPortfolio([]), filter)).toBe(expected);
});
