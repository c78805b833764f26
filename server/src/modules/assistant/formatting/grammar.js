/** Spanish agreement and sentences. A noun is `{ singular, plural, isFeminine }`. */
import { capitalizeText, formatCount } from '@lindero/domain/text';

const createMasculineNoun = (singular, plural) => ({ singular, plural, isFeminine: false });
const createFeminineNoun = (singular, plural) => ({ singular, plural, isFeminine: true });

export const SUBJECT_NOUNS = {
  property: createMasculineNoun('inmueble', 'inmuebles'),
  document: createMasculineNoun('documento', 'documentos'),
  procedure: createMasculineNoun('trámite', 'trámites'),
  approval: createFeminineNoun('solicitud', 'solicitudes'),
  review: createFeminineNoun('revisión', 'revisiones'),
};

export const RENEWAL_NOUN = createFeminineNoun('renovación', 'renovaciones');

const DOCUMENT_NOUNS = {
  escritura: createFeminineNoun('escritura', 'escrituras'),
  predial: createMasculineNoun('predial', 'prediales'),
  agua: createMasculineNoun('recibo de agua', 'recibos de agua'),
  libertad_gravamen: createMasculineNoun(
    'certificado de libertad de gravamen',
    'certificados de libertad de gravamen',
  ),
  uso_suelo: createMasculineNoun('uso de suelo', 'usos de suelo'),
  licencia_funcionamiento: createFeminineNoun(
    'licencia de funcionamiento',
    'licencias de funcionamiento',
  ),
  proteccion_civil: createMasculineNoun(
    'documento de protección civil',
    'documentos de protección civil',
  ),
  seguridad_estructural: createFeminineNoun(
    'constancia de seguridad estructural',
    'constancias de seguridad estructural',
  ),
  poliza_seguro: createFeminineNoun('póliza de seguro', 'pólizas de seguro'),
  contrato_arrendamiento: createMasculineNoun(
    'contrato de arrendamiento',
    'contratos de arrendamiento',
  ),
  avaluo: createMasculineNoun('avalúo', 'avalúos'),
  licencia_construccion: createFeminineNoun(
    'licencia de construcción',
    'licencias de construcción',
  ),
  alineamiento: createMasculineNoun('alineamiento', 'alineamientos'),
  cedula_catastral: createFeminineNoun('cédula catastral', 'cédulas catastrales'),
};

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
    .replace(/\{([^|}]*)\|([^|}]*)\}/g, (_, singular, plural) => (isPlural ? plural : singular));
}

/** "3 pólizas de seguro" */
export function formatNounCount(noun, count) {
  return formatCount(count, noun.singular, noun.plural);
}

export function joinPhrases(phrases, separator = ' ') {
  return phrases.filter(Boolean).join(separator);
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
