import { buildDocument, buildPortfolioWithDocuments } from '../../../../test/support/portfolios.js';
import { planFiling } from './filingPlan.js';

const UPLOAD = buildDocument({
  id: 'upload',
  state: 'needs_review',
  version: null,
  confirmedAt: null,
});
const CURRENT = buildDocument();
const EXPIRED = buildDocument({ expiresOn: '2026-12-31' });

function getPlan({ document = UPLOAD, changes, otherDocuments = [], historyChoice = null }) {
  const portfolio = buildPortfolioWithDocuments([document, ...otherDocuments]);
  return planFiling({ document, fields: { ...document, ...changes }, historyChoice, portfolio });
}

test('has no effect while a required field is missing', () => {
  expect(getPlan({ changes: { expiresOn: null } }).effect).toBeNull();
});

test('names the version that a newer document replaces', () => {
  const { effect } = getPlan({ otherDocuments: [EXPIRED] });

  expect(effect.text).toBe(
    'Reemplazará la versión 1. El estado de Predial pasará de vencido a vigente',
  );
});

test('ignores a deleted version', () => {
  const deletedDocument = { ...EXPIRED, state: 'superseded', deletedAt: '2027-01-07T18:00:00Z' };

  const { effect } = getPlan({ otherDocuments: [deletedDocument] });

  expect(effect.text).toBe('El estado de Predial pasará de faltante a vigente');
});

test('puts a labelled document outside the required slot', () => {
  const { effect } = getPlan({ changes: { label: 'Local 4' }, otherDocuments: [CURRENT] });

  expect(effect.text).toBe('Se agregará a «Otros documentos» con estado vigente');
});

test('continues a series whose label differs only in case', () => {
  const labelledDocument = buildDocument({ label: 'Local 4' });

  const plan = getPlan({ changes: { label: 'local 4' }, otherDocuments: [labelledDocument] });

  expect(plan.otherVersion).toBe(labelledDocument);
});

test('preselects the history for an older document', () => {
  const plan = getPlan({ changes: { expiresOn: '2026-12-31' }, otherDocuments: [CURRENT] });

  expect(plan).toMatchObject({
    isHistory: true,
    effect: { text: 'La versión 1 seguirá siendo la actual' },
  });
});

test('lets an older document become current when the user declines the history', () => {
  const changes = { expiresOn: '2026-12-31' };

  const plan = getPlan({ changes, otherDocuments: [CURRENT], historyChoice: false });

  expect(plan).toMatchObject({ isHistory: false, effect: { status: 'vencido' } });
});

test('drops the choice of the history once the dates are no longer older', () => {
  expect(getPlan({ otherDocuments: [EXPIRED], historyChoice: true }).isHistory).toBe(false);
});

test('keeps an edited history document in the history', () => {
  const document = buildDocument({
    id: 'second',
    version: 2,
    state: 'superseded',
    isHistory: true,
  });

  expect(getPlan({ document, otherDocuments: [EXPIRED] }).isHistory).toBe(true);
});

test('tells what the server did by filing a document', () => {
  const { effect } = getPlan({ document: { ...CURRENT, confirmedAt: null } });

  expect(effect.text).toBe('El estado de Predial pasó de faltante a vigente');
});

test('compares a correction with the present status', () => {
  const { effect } = getPlan({ document: CURRENT, changes: { expiresOn: '2027-01-20' } });

  expect(effect.text).toBe('El estado de Predial pasará de vigente a por vencer');
});

test('has no effect when a correction keeps the status', () => {
  expect(getPlan({ document: EXPIRED, changes: { expiresOn: '2026-11-30' } }).effect).toBeNull();
});

test('names the property that a moved document leaves', () => {
  const { effect } = getPlan({ document: CURRENT, changes: { propertyId: 'torre' } });

  expect(effect.text).toBe(
    'Saldrá de Plaza Los Fresnos. El estado de Predial pasará de faltante a vigente',
  );
});
