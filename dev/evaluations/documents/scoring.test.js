import { expect, test } from 'vitest';
import { buildClassifierResult } from '../../stand-ins/fixed-classifier.js';
import { DOCUMENT_TYPES, PROPERTY } from '../../testing/text-analysis.js';
import { scoreSample } from './scoring.js';

const EXPECTED = { typeKey: 'predial', propertyKey: PROPERTY.id, expiresOn: '2027-12-31' };

function scoreAnalysis(overrides, sample = {}) {
  const { analysis } = buildClassifierResult({
    analysis: {
      typeId: 'predial',
      propertyId: PROPERTY.id,
      expiresOn: '2027-12-31',
      confidence: 0.9,
      ...overrides,
    },
  });
  const portfolio = { documentTypes: DOCUMENT_TYPES, properties: [PROPERTY], today: '2027-01-08' };
  return scoreSample({ expected: EXPECTED, requiresReview: false, ...sample }, analysis, portfolio);
}

test('counts a correct analysis as filed', () => {
  expect(scoreAnalysis({})).toMatchObject({ misses: [], isFiled: true, isMisfiled: false });
});

test('counts a wrong expiry as filed wrongly', () => {
  expect(scoreAnalysis({ expiresOn: '2026-12-31' }).isMisfiled).toBe(true);
});

test('counts a paper that requires review as filed wrongly', () => {
  expect(scoreAnalysis({}, { requiresReview: true }).isMisfiled).toBe(true);
});

test('does not count a wrong suggestion that goes to review as filed wrongly', () => {
  expect(scoreAnalysis({ expiresOn: '2026-12-31', confidence: 0.5 }).isMisfiled).toBe(false);
});
