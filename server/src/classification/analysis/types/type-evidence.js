import { matchHeadings } from '../layout/headings.js';
import { getPrecedingText } from '../layout/sentences.js';
import {
  compilePhrases,
  findMatches,
  hasMatch,
  listWords,
  buildPhrase,
} from '../parsers/phrases.js';

const WEIGHTS = {
  title: 5,
  ownTitle: 8,
  topicHeading: 2.5,
  grant: 6,
  declaration: 4,
  citation: 1.5,
  issuer: 2,
  topic: 1,
  term: 0.9,
  keyword: 2.5,
};
const MAX_TERM_SCORE = 5.4;
const MAX_KEYWORD_SCORE = 7.5;
const MIN_LETTERHEAD_PROMINENCE = 0.75;
const MAX_LETTERHEAD_LINE_COUNT = 4;
const MAX_SHORT_LINE_LENGTH = 60;
const GRANT_REACH = 60;
const TOP_HEADING_RATIO = 0.95;

const WRAPPER_NOUN = listWords(`renovacion, refrendo, revalidacion, prorroga, registro, constancia,
  certificado, cedula, caratula, dictamen, autorizacion, resolucion, resolutivo, oficio, expedicion,
  otorgamiento, tarjeta, tarjeton, asignacion, testimonio, copia certificada, resumen`);
/** What may precede a title and leave it the same document. "Solicitud de" may not. */
const WRAPPER = buildPhrase`${WRAPPER_NOUN}( anual| municipal| oficial| favorable| 20\d\d){0,2} (del? )?(la )?`;
const TITLE_PREFIX_PATTERN = buildPhrase`^(\d{1,8} )?${WRAPPER}{0,2}$`;

// No subjunctive: "solicito se otorgue" grants nothing.
const GRANT_VERB =
  listWords(`otorga, otorgo, otorguese, concede, concedo, concedase, expide, expido,
  expidase, expidasele, emite, emito, extiende, extiendo, autoriza, autorizo, autoricese, aprueba, apruebo,
  refrenda, revalida, renueva, presentamos, rindo, hace las veces de, obra cuenta con`);
const GRANT_INFINITIVE =
  /(otorgar|expedir|conceder|emitir|autorizar|aprobar|extender|renovar)(le|se)?/;
const GRANT = compilePhrases(
  GRANT_VERB,
  buildPhrase`(procedente|a bien|resuelve|acuerda|es de) ${GRANT_INFINITIVE}`,
  /tiene por (refrendad|renovad|revalidad|aprobad|registrad)[oa]/,
);
const DETERMINER = /((el|la|este|esta|su|mi)\s*)?((presente|siguiente)\s*)?/;
const GRANT_PATTERN = compilePhrases(
  buildPhrase`(?<!\bno\s(se\s)?(le\s)?)\b${GRANT}[\s:]*${DETERMINER}${WRAPPER}?[\s:"]*$`,
  /\b((el|la) presente|este|esta) $/,
);

/** Returns the most prominent of `headings` that is one of `titles`, or undefined. */
export function findTitle(headings, titles) {
  return matchHeadings(headings, compilePhrases(...titles), TITLE_PREFIX_PATTERN)[0];
}

/** Returns the folded text in which an issuer names itself: the letterhead and the signatures. */
export function getIssuerText(headings) {
  return headings
    .filter(({ line, prominence }) =>
      prominence >= MIN_LETTERHEAD_PROMINENCE
        ? line.block.length <= MAX_LETTERHEAD_LINE_COUNT && !isProse(line)
        : isShortBlock(line) && !/\d/.test(line.right?.text),
    )
    .map((heading) => heading.text)
    .join('\n');
}

/**
 * Returns what a document offers for one type's `definition`: its `title` heading and that title's
 * `titleWeight`, the `textScore` of everything else, whether a sentence `isGranted` it, the
 * `nameSpan` in which it calls itself that type, and the `topicSpan` of a mere mention.
 */
export function findTypeEvidence({ layout, headings, issuerText }, definition) {
  const findPhrases = (phrases) => findMatches(layout.folded, compilePhrases(...phrases));
  const countPhrases = (phrases) =>
    phrases.filter((phrase) => hasMatch(layout.folded, compilePhrases(phrase))).length;
  const hasIssuer = hasMatch(issuerText, compilePhrases(...definition.issuers));
  const titles = [...definition.titles, ...(hasIssuer ? definition.issuerTitles : [])];
  const namedTitle = findTitle(headings, titles);
  const title = namedTitle ?? findTitle(headings, definition.keywords);
  const citations = findPhrases(titles);
  const grant = citations.find((span) =>
    hasMatch(getPrecedingText(layout, span, GRANT_REACH), GRANT_PATTERN),
  );
  const [declaration] = findPhrases(definition.declarations);
  const [topic] = findPhrases([definition.topic]);

  const getWeight = (name, evidence) => (evidence ? WEIGHTS[name] : 0);
  const textScore =
    Math.max(
      getWeight('grant', grant),
      getWeight('declaration', declaration),
      getWeight('citation', !title && citations[0]),
    ) +
    getWeight('issuer', hasIssuer) +
    getWeight('topic', topic) +
    getWeight('topicHeading', !title && hasTopicHeading(headings, definition)) +
    Math.min(WEIGHTS.term * countPhrases(definition.terms), MAX_TERM_SCORE) +
    Math.min(WEIGHTS.keyword * countPhrases(definition.keywords), MAX_KEYWORD_SCORE);
  return {
    title,
    // An organization's own type has no issuers or terms, so its name weighs as much as they do.
    titleWeight: namedTitle && definition.key === null ? WEIGHTS.ownTitle : WEIGHTS.title,
    textScore,
    isGranted: Boolean(grant ?? (definition.isCredential && declaration)),
    nameSpan: title ?? grant ?? declaration,
    topicSpan: citations[0] ?? topic,
  };
}

/** Whether the page's most prominent heading has the type's topic, in a wording that it lacks. */
function hasTopicHeading(headings, { topic }) {
  const topProminence = Math.max(...headings.map(({ prominence }) => prominence));
  return headings.some(
    ({ line, prominence }) =>
      prominence >= TOP_HEADING_RATIO * topProminence &&
      isShortBlock(line) &&
      hasMatch(line.folded, compilePhrases(topic)),
  );
}

function isShortBlock(line) {
  return line.block.every(({ text }) => text.length <= MAX_SHORT_LINE_LENGTH);
}

function isProse(line) {
  return (
    line.block.length > 1 && !isShortBlock(line) && /\p{Ll}{3}[.:]$/u.test(line.block.at(-1).text)
  );
}
