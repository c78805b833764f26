import { readDates } from './fields/read-dates.js';
import { readFields } from './fields/read-fields.js';
import { buildLayout } from './layout/build-layout.js';
import { findHeadings } from './layout/headings.js';
import { matchProperty } from './properties/match-property.js';
import { findContentProblem } from './review/find-content-problem.js';
import { identifyType } from './types/identify-type.js';

const MIN_TEXT_LENGTH = 40;
const MIN_TEXT_CONFIDENCE = 0.8;
const MAX_REVIEW_CONFIDENCE = 0.6;
const UNREADABLE_REASON = 'No se alcanza a leer. Toma otra foto o captura sus datos';

/**
 * Returns what the text lines of `pages` say: which of `documentTypes` and `properties` the
 * document belongs to, its dates and fields with their sources, and why it needs review, if it does.
 * `confidence` is that of the weaker of the type and the property.
 */
export function analyzeDocument({ pages, documentTypes, properties, today }) {
  const layout = buildLayout(pages);
  const headings = layout.lines.length > 0 ? findHeadings(layout, layout.lines[0].page) : [];
  const type = identifyType(layout, headings, documentTypes);
  const match = matchProperty(layout, properties, type);
  const dates = readDates(layout, type.definition, today);
  const problem = isReadable(layout)
    ? findContentProblem(layout, { headings, type, dates })
    : { reason: UNREADABLE_REASON, keepsType: true };

  const documentType = !problem || problem.keepsType ? type.documentType : undefined;
  const { issue, validity } = documentType ? dates : {};
  const expiry = documentType?.expires ? validity : undefined;
  const fields = { ...match.fields, ...(documentType && readFields(layout, type, dates)) };
  const confidence = Math.min(
    type.confidence,
    match.confidence ?? MAX_REVIEW_CONFIDENCE,
    problem ? MAX_REVIEW_CONFIDENCE : 1,
  );
  return {
    typeId: documentType?.id ?? null,
    propertyId: match.property?.id ?? null,
    confidence: Math.round(confidence * 100) / 100,
    issuedOn: issue?.date ?? null,
    expiresOn: expiry?.date ?? null,
    hasNoExpiry: expiry?.hasNoExpiry ?? false,
    extracted: pickFromEach(fields, 'value'),
    sources: pickFromEach(
      {
        ...fields,
        propertyId: match,
        typeId: documentType && type,
        issuedOn: issue,
        expiresOn: expiry,
      },
      'source',
    ),
    candidates: {
      propertyIds: match.candidates.map(({ id }) => id),
      typeIds: type.candidates.map(({ id }) => id),
      dates: dates.candidates,
    },
    reviewReason:
      problem?.reason ?? type.problem ?? match.problem ?? (expiry && dates.problem) ?? null,
  };
}

function isReadable({ text, lines }) {
  const confidentLength = lines.reduce(
    (sum, line) => sum + line.confidence * (line.text.length + 1),
    0,
  );
  return text.length >= MIN_TEXT_LENGTH && confidentLength / text.length >= MIN_TEXT_CONFIDENCE;
}

/** Returns `finding[property]` by key, for each of `findingsByKey` that has it. */
function pickFromEach(findingsByKey, property) {
  return Object.fromEntries(
    Object.entries(findingsByKey)
      .filter(([, finding]) => finding?.[property])
      .map(([key, finding]) => [key, finding[property]]),
  );
}
