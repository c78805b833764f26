import { decideFiling } from '@lindero/server/modules/documents/filing-rules';

const FILING_FIELDS = ['typeKey', 'propertyKey', 'expiresOn'];
const FIELD_MEASURES = [
  { field: 'typeKey', name: 'type', targetPercent: 95 },
  { field: 'propertyKey', name: 'property', targetPercent: 95 },
  { field: 'issuedOn', name: 'issue date', targetPercent: 90 },
  { field: 'expiresOn', name: 'expiry', targetPercent: 90 },
  { field: 'amountMxn', name: 'amount', targetPercent: 90 },
  { field: 'referenceNumber', name: 'reference number' },
];

/**
 * Compares `analysis` with the labels of `sample`, as an upload to an empty slot.
 * `analysis` is null for a file that could not be read.
 */
export function scoreSample(sample, analysis, { documentTypes, properties, today }) {
  const actual = {
    typeKey: analysis?.typeId,
    propertyKey: analysis?.propertyId,
    issuedOn: analysis?.issuedOn,
    expiresOn: analysis?.expiresOn,
    ...analysis?.extracted,
  };
  const misses = FIELD_MEASURES.map(({ field }) => ({
    field,
    expected: sample.expected[field] ?? null,
    actual: actual[field] ?? null,
  })).filter((result) => !isCorrect(result));

  const { reviewReason } = analysis
    ? decideFiling({
        document: { origin: 'phone', label: null },
        analysis,
        documentType: documentTypes.find(({ id }) => id === analysis.typeId),
        property: properties.find(({ id }) => id === analysis.propertyId),
        filedDocuments: [],
        today,
      })
    : { reviewReason: 'not read' };
  const isFiled = reviewReason === null;
  const isWrong =
    sample.requiresReview || misses.some(({ field }) => FILING_FIELDS.includes(field));
  return { sample, misses, reviewReason, isFiled, isMisfiled: isFiled && isWrong };
}

/** Returns one line for each miss in `scores`, then one for each measure. */
export function formatReport(scores) {
  const validScores = scores.filter(({ sample }) => !sample.requiresReview);
  // A paper with no type has no dates or amount, and leaving them empty is not an extraction.
  const typedScores = scores.filter(({ sample }) => sample.expected.typeKey !== null);
  const misfiledCount = scores.filter(({ isMisfiled }) => isMisfiled).length;
  return [
    ...scores.flatMap(formatMisses),
    '',
    ...FIELD_MEASURES.map(({ field, ...measure }) => {
      const population = ['typeKey', 'propertyKey'].includes(field) ? scores : typedScores;
      return formatMeasure(measure, population, ({ misses }) =>
        misses.every((miss) => miss.field !== field),
      );
    }),
    formatMeasure(
      { name: 'valid, filed with no review', targetPercent: 70 },
      validScores,
      ({ isFiled }) => isFiled,
    ),
    `${'filed wrongly'.padEnd(28)} ${`${misfiledCount}/${scores.length}`.padStart(9)}          target 0${misfiledCount > 0 ? '  MISSED' : ''}`,
  ];
}

function isCorrect({ field, expected, actual }) {
  if (field !== 'referenceNumber') return expected === actual;
  const removePunctuation = (value) => value?.toUpperCase().replace(/[^A-Z\d]/g, '');
  return removePunctuation(expected) === removePunctuation(actual);
}

function formatMisses({ sample, misses, reviewReason, isFiled, isMisfiled }) {
  return [
    ...misses.map(({ field, expected, actual }) => `${field}: expected ${expected}, got ${actual}`),
    ...(isMisfiled ? ['FILED WRONGLY'] : []),
    ...(isFiled || sample.requiresReview ? [] : [`sent to review: ${reviewReason}`]),
  ].map((message) => `${sample.file}  ${message}`);
}

function formatMeasure({ name, targetPercent }, scores, isHit) {
  const hitCount = scores.filter(isHit).length;
  const percent = (100 * hitCount) / scores.length;
  const verdict = targetPercent
    ? `target ${targetPercent}%${percent < targetPercent ? '  MISSED' : ''}`
    : '';
  return `${name.padEnd(28)} ${`${hitCount}/${scores.length}`.padStart(9)} ${percent.toFixed(1).padStart(6)}%  ${verdict}`;
}
