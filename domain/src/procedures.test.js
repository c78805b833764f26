import { describe, expect, test } from 'vitest';
import { indexById } from './collections.js';
import {
  buildRenewalFields,
  buildTimeline,
  findDocumentToRenew,
  findOpenProcedure,
  formatDelay,
  getNextStages,
  hasDifferentApprovedAmount,
  isProcedureOverdue,
  newProcedureSchema,
  PROCEDURE_STAGES,
} from './procedures.js';

const TODAY = '2027-01-08';
const ID = '00000000-0000-4000-8000-000000000001';

describe('stages', () => {
  test('no stage leads to en_aprobacion', () => {
    expect(PROCEDURE_STAGES.flatMap(getNextStages)).not.toContain('en_aprobacion');
  });

  test.each(['en_aprobacion', 'concluido', 'cancelado'])('no stage follows %s', (stage) => {
    expect(getNextStages(stage)).toEqual([]);
  });
});

test.each([
  ['en_proceso', '2027-01-07', true],
  ['en_proceso', TODAY, false],
  ['concluido', '2027-01-07', false],
  ['cancelado', '2027-01-07', false],
])('a procedure in %s that is due on %s has isProcedureOverdue %s', (stage, dueOn, expected) => {
  expect(isProcedureOverdue({ stage, dueOn }, TODAY)).toBe(expected);
});

test('formatDelay counts the days since dueOn', () => {
  expect(formatDelay('2027-01-05', TODAY)).toBe('3 días de atraso');
});

test.each([
  [null, false],
  ['100.00', false],
  ['90.00', true],
])(
  'an approved amount of %s against a cost of 100.00 differs: %s',
  (approvedAmountMxn, expected) => {
    expect(hasDifferentApprovedAmount({ approvedAmountMxn, costMxn: '100.00' })).toBe(expected);
  },
);

describe('buildTimeline', () => {
  function listSteps(stages) {
    const stageChanges = stages.map((stage) => ({ stage }));
    return buildTimeline({ stage: stages.at(-1), stageChanges }).map(
      ({ stage, status }) => `${stage} ${status}`,
    );
  }

  test('follows the current stage with the stages ahead', () => {
    expect(listSteps(['borrador', 'en_proceso', 'en_espera_autoridad'])).toEqual([
      'borrador done',
      'en_proceso done',
      'en_espera_autoridad current',
      'en_aprobacion upcoming',
      'concluido upcoming',
    ]);
  });

  test('does not announce a stage that was already visited', () => {
    expect(listSteps(['borrador', 'en_aprobacion', 'en_proceso'])).not.toContain(
      'en_aprobacion upcoming',
    );
  });

  test('ends at the cancellation', () => {
    expect(listSteps(['borrador', 'cancelado'])).toEqual(['borrador done', 'cancelado done']);
  });
});

describe('renewals', () => {
  const licence = { id: ID, propertyId: ID, state: 'filed', label: null, expiresOn: '2027-01-28' };
  const renewal = { kind: 'renovacion', stage: 'en_proceso', documentIds: ['deed', ID] };
  const deed = { id: 'deed', state: 'filed', expiresOn: null };
  const buildFields = (documentFields, name = 'Predial') =>
    buildRenewalFields({
      document: { ...licence, ...documentFields },
      documentType: { name },
      ownerId: ID,
      today: TODAY,
    });

  test('a prefilled renewal is linked to the document and due on its expiry', () => {
    expect(buildFields()).toMatchObject({ documentIds: [ID], dueOn: '2027-01-28' });
  });

  test('the renewal of an expired document is due today', () => {
    expect(buildFields({ expiresOn: '2026-12-31' }).dueOn).toBe(TODAY);
  });

  test('the longest type name and label give valid fields', () => {
    const fields = buildFields({ label: 'x'.repeat(60) }, 'x'.repeat(80));

    expect(newProcedureSchema.safeParse(fields).success).toBe(true);
  });

  test('only an open procedure puts its document "En trámite"', () => {
    expect(findOpenProcedure([{ ...renewal, stage: 'cancelado' }, renewal], ID)).toBe(renewal);
  });

  test('concluding asks for a new version of the linked document that expires', () => {
    expect(findDocumentToRenew(renewal, indexById([deed, licence]))).toBe(licence);
  });

  test('concluding asks for nothing once the document is replaced', () => {
    const documentsById = indexById([deed, { ...licence, state: 'superseded' }]);

    expect(findDocumentToRenew(renewal, documentsById)).toBeUndefined();
  });
});
