import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findLatestLeadDay,
  getLatestRunDate,
  listAlertSubjects,
  planAlertChanges,
} from './alerts.js';
import { addDays } from './calendar-dates.js';

const TODAY = '2027-01-08';
const ADMIN = { id: 'admin', role: 'admin', active: true };

test.each([
  [61, null],
  [60, 60],
  [20, 30],
  [7, 7],
  [0, 7],
])(
  '%i days before the date, the latest of the lead days 60, 30 and 7 is %s',
  (dayCount, expected) => {
    const targetOn = addDays(TODAY, dayCount);

    expect(findLatestLeadDay({ targetOn, leadDays: [60, 30, 7], today: TODAY })).toBe(expected);
  },
);

test.each([
  ['2027-01-08T13:59:59Z', '2027-01-07'],
  ['2027-01-08T14:00:00Z', '2027-01-08'],
  ['2027-01-09T05:59:59Z', '2027-01-08'],
])('at %s the latest run date is %s', (now, expected) => {
  expect(getLatestRunDate(now)).toBe(expected);
});

test('a document whose procedure has a deactivated owner alerts the active admins', () => {
  const subjects = listAlertSubjects({
    documents: [{ id: 'licence', expiresOn: TODAY, leadDays: [7] }],
    procedures: [{ id: 'renewal', ownerId: 'former', dueOn: TODAY, documentIds: ['licence'] }],
    approvals: [],
    users: [ADMIN, { id: 'former', role: 'admin', active: false }],
    today: TODAY,
  });

  expect(subjects).toMatchObject([{ subjectId: 'licence', recipientIds: [ADMIN.id] }]);
});

describe('over any sequence of elapsed days, edited dates and edited lead days', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      elapsedDays: fc.nat(12),
      expiresOn: fc.constantFrom('2027-01-20', '2027-02-10', '2027-03-15'),
      leadDays: fc.subarray([60, 30, 7, 1], { minLength: 1 }),
    }),
    { minLength: 1, maxLength: 20 },
  );

  /** Calls `checkStep` with the stored alerts after each reconciliation. */
  function checkEveryStep(checkStep) {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        let today = TODAY;
        let alerts = [];
        for (const { elapsedDays, ...fields } of steps) {
          today = addDays(today, elapsedDays);
          const documents = [{ id: 'licence', typeId: 'type', ...fields }];
          const subjects = listAlertSubjects({
            documents,
            procedures: [],
            approvals: [],
            users: [ADMIN],
            today,
          });
          const plan = planAlertChanges({ subjects, alerts, today });
          alerts = applyPlan(alerts, plan);
          checkStep({ ...fields, ...plan, subjects, alerts, today });
        }
      }),
    );
  }

  function applyPlan(alerts, { newAlerts, changedAlerts }) {
    return [
      ...alerts.map((alert) => ({ ...alert, ...changedAlerts.find(({ id }) => id === alert.id) })),
      ...newAlerts.map((alert, index) => ({
        ...alert,
        id: alerts.length + index,
        state: 'active',
      })),
    ];
  }

  test('a repeated reconciliation changes nothing', () => {
    checkEveryStep((step) => {
      expect(planAlertChanges(step)).toEqual({ newAlerts: [], changedAlerts: [] });
    });
  });

  test('no lead day of a date is announced twice', () => {
    checkEveryStep(({ alerts }) => {
      const keys = alerts.map((alert) => `${alert.targetOn} ${alert.leadDayCount}`);
      expect(new Set(keys).size).toBe(keys.length);
    });
  });

  test('no alert is created before its lead day or after the expiry', () => {
    checkEveryStep(({ newAlerts, today }) => {
      expect(newAlerts.filter((alert) => alert.fireOn > today || alert.targetOn < today)).toEqual(
        [],
      );
    });
  });

  test('an unexpired document has one active alert within its lead days, and none before', () => {
    checkEveryStep(({ alerts, expiresOn, leadDays, today }) => {
      if (expiresOn < today) return;
      const expectedCount = addDays(today, Math.max(...leadDays)) >= expiresOn ? 1 : 0;
      expect(alerts.filter((alert) => alert.state === 'active')).toHaveLength(expectedCount);
    });
  });
});
