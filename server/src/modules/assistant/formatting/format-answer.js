import { formatInteger } from '@lindero/domain/text';
import { formatHeadline } from './headlines.js';
import { describeRow } from './row-descriptions.js';
import { GENERAL_QUESTIONS, suggestFollowUps } from './suggested-questions.js';

export const MAX_LISTED_ROW_COUNT = 50;
export const NO_DATA_TEXT = 'No encontré información en tu portafolio';

export const NO_DATA_ANSWER = {
  text: NO_DATA_TEXT,
  propertyIds: [],
  details: {
    headline: NO_DATA_TEXT,
    emphasis: null,
    notice: 'Prueba con una pregunta más corta, o revisa el nombre del inmueble.',
    rows: [],
    totalRowCount: 0,
    followUps: GENERAL_QUESTIONS,
  },
};

/**
 * Returns `{ text, propertyIds, details }` for the `result` of `query`. A full-text query needs
 * `snippetsByDocumentId` for its first MAX_LISTED_ROW_COUNT rows.
 */
export function formatAnswer(query, result, { portfolio, snippetsByDocumentId }) {
  const { rows } = result;
  const { headline, emphasis } = formatHeadline(query, result, portfolio);
  const descriptions = rows
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map((row) => describeRow(row, { query, portfolio, snippetsByDocumentId }));
  const lines = [headline, ...descriptions.map(({ line }) => `• ${line}`)];
  if (rows.length > descriptions.length)
    lines.push(`Y ${formatInteger(rows.length - descriptions.length)} más.`);
  return {
    text: lines.join('\n'),
    propertyIds: listPropertyIds(query, result),
    details: {
      headline,
      emphasis,
      notice: null,
      rows: descriptions.map(({ line, summary, ...displayedFields }) => displayedFields),
      totalRowCount: rows.length,
      followUps: suggestFollowUps(query, rows, portfolio),
    },
  };
}

function listPropertyIds({ subject, scope }, { properties, rows }) {
  // An expediente that is entirely `vigente` has no rows, and the answer is still about it.
  const isNamedOverview = subject === 'overview' && scope.ids.included.length > 0;
  const propertyIds = new Set(isNamedOverview ? properties.map((property) => property.id) : []);
  for (const row of rows) propertyIds.add(row.propertyId);
  return [...propertyIds];
}
