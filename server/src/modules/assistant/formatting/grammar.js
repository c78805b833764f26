/** Spanish agreement and sentences. */
import { capitalizeText, formatCount, formatList } from '@lindero/domain/text';
import {
  createFeminineNoun,
  createMasculineNoun,
  DOCUMENT_NOUNS,
} from '../../document-types/nouns.js';

/** The `count` of a phrase that is plural and states no number. */
export const PLURAL_COUNT = 2;

export const SUBJECT_NOUNS = {
  property: createMasculineNoun('inmueble', 'inmuebles'),
  document: createMasculineNoun('documento', 'documentos'),
  procedure: createMasculineNoun('trámite', 'trámites'),
  approval: createFeminineNoun('solicitud', 'solicitudes'),
  review: createFeminineNoun('revisión', 'revisiones'),
};

export const RENEWAL_NOUN = createFeminineNoun('renovación', 'renovaciones');

export function getDocumentNoun({ key, name }) {
  return DOCUMENT_NOUNS[key] ?? createMasculineNoun(`documento «${name}»`, `documentos «${name}»`);
}

/**
 * Makes `template` agree with `count` of `noun`. `@` is the ending o, a, os or as, `{el}` the
 * definite article, and `{singular|plural}` a choice by number.
 */
export function inflectPhrase(template, { isFeminine }, count) {
  const isPlural = count !== 1;
  const ending = `${isFeminine ? 'a' : 'o'}${isPlural ? 's' : ''}`;
  return template
    .replaceAll('{el}', ending === 'o' ? 'el' : `l${ending}`)
    .replaceAll('@', ending)
    .replace(/\{([^|}]*)\|([^|}]*)\}/g, (choice, singular, plural) =>
      isPlural ? plural : singular,
    );
}

/** "3 pólizas de seguro" */
export function formatNounCount(noun, count) {
  return formatCount(count, noun.singular, noun.plural);
}

export function joinPhrases(phrases, separator = ' ') {
  return phrases.filter(Boolean).join(separator);
}

/** "en Jalisco y Puebla", or "" with no `items`. */
export function prefixList(prefix, items) {
  return items.length > 0 ? `${prefix} ${formatList(items)}` : '';
}

export function formatSentence(...phrases) {
  return `${capitalizeText(joinPhrases(phrases)).replace(/\.$/, '')}.`;
}

/** Returns `{ headline, emphasis }`. `closing` starts with its own space or punctuation. */
export function createHeadline(opening, emphasis, closing = '') {
  const headline = formatSentence(opening, `${emphasis}${closing}`);
  // A sentence that starts with the emphasis capitalizes it.
  return { headline, emphasis: opening ? emphasis : headline.slice(0, emphasis.length) };
}
