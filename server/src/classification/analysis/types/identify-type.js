import { CONFIDENCE_THRESHOLD } from '@lindero/domain/documents';
import { matchHeadings } from '../layout/headings.js';
import { quoteSpans } from '../layout/labels.js';
import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { DEFAULT_DEFINITION, getDefinition } from './catalog.js';

const WEIGHTS = {
  title: 5,
  ownTitle: 7,
  grant: 5,
  declaration: 4,
  issuer: 2,
  term: 0.7,
  keyword: 2.5,
};
const MIN_CANDIDATE_SCORE = 2.5;
const MIN_SUGGESTION_SCORE = 4;
const MIN_FILING_SCORE = 6.5;
const MIN_FILING_MARGIN = 2.5;
const MAX_CANDIDATE_COUNT = 3;
const MAX_TERM_SCORE = 4.2;
const MAX_KEYWORD_SCORE = 7.5;
const MIN_ISSUER_PROMINENCE = 0.75;
const MAX_ISSUER_BLOCK_LINE_COUNT = 4;
const MAX_SIGNATURE_LENGTH = 55;
const GRANT_REACH = 60;

/** What may precede a title and leave it the same document. "Solicitud de" may not. */
const TITLE_PREFIX_PATTERN = new RegExp(
  compilePhrases(
    /^(\d{1,8} )?((renovacion|refrendo|revalidacion|prorroga|registro|constancia|certificado|cedula|caratula|dictamen|autorizacion|resolucion|resolutivo|oficio|expedicion|otorgamiento|tarjeton|asignacion|testimonio|copia certificada|resumen)( anual| municipal| oficial| favorable| 20\d\d)* (del? )?(la )?){0,2}$/,
  ).source,
);
const GRANT_PATTERN = compilePhrases(
  /(?<!\bno\s(se\s)?(le\s)?)\b(otorga|concede|expide|emite|extiende|autoriza|aprueba|refrenda|revalida|renueva|otorgo|expido|emito|extiendo|(procedente|a bien|resuelve) (otorgar|expedir|conceder|emitir|autorizar|aprobar|extender|renovar)(le)?)[\s:]*((el|la|este|esta|su|mi)\s*)?((presente|siguiente)\s*)?((refrendo|renovacion|revalidacion|constancia) del? (la )?)?[\s:"]*$/,
  /\b((el|la) presente|este|esta) $/,
);

/**
 * Returns the best of `documentTypes` as `documentType`, if one fits, with its `definition`, the
 * `title` heading that names it, a `source`, a `confidence`, the `candidates`, and a `problem`
 * when the evidence is too weak or too close to another type's to file the document.
 */
export function identifyType(layout, headings, documentTypes) {
  const ranking = rankTypes(layout, headings, documentTypes);
  const [best, runnerUp] = ranking;
  const candidates = ranking
    .filter(({ score }) => score >= MIN_CANDIDATE_SCORE)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ documentType }) => documentType);
  if (!best || best.score < MIN_SUGGESTION_SCORE)
    return { definition: DEFAULT_DEFINITION, confidence: 0, candidates };

  // Reaches CONFIDENCE_THRESHOLD when both the score and the margin reach their minimum.
  const margin = best.score - (runnerUp?.score ?? 0);
  const strength = Math.min(
    best.score / MIN_FILING_SCORE,
    margin / MIN_FILING_MARGIN,
    best.nameSpan ? Infinity : 0.8,
  );
  return {
    ...best,
    candidates,
    confidence: 1 - (1 - CONFIDENCE_THRESHOLD) ** strength,
    source: best.nameSpan && quoteSpans(layout, best.nameSpan),
    problem: strength < 1 ? 'No queda claro qué documento es. Confirma el tipo' : undefined,
  };
}

function rankTypes(layout, headings, documentTypes) {
  // The issuer is in the letterhead or under the signature.
  const letterhead = headings
    .filter(({ line, prominence }) =>
      prominence >= MIN_ISSUER_PROMINENCE
        ? line.block.length <= MAX_ISSUER_BLOCK_LINE_COUNT
        : line.block.every(({ text }) => text.length <= MAX_SIGNATURE_LENGTH) &&
          !/\d/.test(line.right?.text),
    )
    .map((heading) => heading.text)
    .join('\n');
  const evidenceByType = documentTypes.map((documentType) => {
    const definition = getDefinition(documentType);
    return {
      documentType,
      definition,
      ...findEvidence({ layout, headings, letterhead }, definition),
    };
  });
  const topProminence = Math.max(...evidenceByType.map(({ title }) => title?.prominence ?? 0));
  return evidenceByType
    .map((evidence) => {
      // A title under a more prominent one is usually a field or a cited document.
      const prominence = evidence.title?.prominence ?? 0;
      const titleScore =
        prominence && evidence.titleWeight * prominence * (prominence / topProminence);
      return { ...evidence, score: titleScore + evidence.textScore };
    })
    .sort((first, second) => second.score - first.score);
}

/** Returns the most prominent of `headings` that is one of `titles`, or undefined. */
export function findTitle(headings, titles) {
  return matchHeadings(headings, compilePhrases(...titles), TITLE_PREFIX_PATTERN)[0];
}

function findEvidence({ layout, headings, letterhead }, definition) {
  const countMatches = (phrases) =>
    phrases.filter((phrase) => hasMatch(layout.folded, compilePhrases(phrase))).length;
  const hasIssuer = hasMatch(letterhead, compilePhrases(...definition.issuers));
  const titles = [...definition.titles, ...(hasIssuer ? definition.issuerTitles : [])];
  const namedTitle = findTitle(headings, titles);
  const title = namedTitle ?? findTitle(headings, definition.keywords);
  const grant = findMatches(layout.folded, compilePhrases(...titles)).find(({ start }) =>
    hasMatch(layout.folded.slice(Math.max(0, start - GRANT_REACH), start), GRANT_PATTERN),
  );
  const [declaration] = findMatches(layout.folded, compilePhrases(...definition.declarations));

  // An organization's own type has no issuers or terms, so its name has to weigh as much as they do.
  const titleWeight = namedTitle && definition.key === null ? WEIGHTS.ownTitle : WEIGHTS.title;
  const textScore =
    Math.max(grant ? WEIGHTS.grant : 0, declaration ? WEIGHTS.declaration : 0) +
    (hasIssuer ? WEIGHTS.issuer : 0) +
    Math.min(WEIGHTS.term * countMatches(definition.terms), MAX_TERM_SCORE) +
    Math.min(WEIGHTS.keyword * countMatches(definition.keywords), MAX_KEYWORD_SCORE);
  return {
    textScore,
    titleWeight,
    title,
    nameSpan: title ?? grant ?? declaration,
    isGranted: Boolean(grant),
  };
}
