import { foldText } from '../layout/text-folding.js';
import { buildPhrase, compilePhrases } from '../parsers/phrases.js';
import agua from './agua.js';
import alineamiento from './alineamiento.js';
import avaluo from './avaluo.js';
import cedulaCatastral from './cedula-catastral.js';
import contratoArrendamiento from './contrato-arrendamiento.js';
import escritura from './escritura.js';
import libertadGravamen from './libertad-gravamen.js';
import licenciaConstruccion from './licencia-construccion.js';
import licenciaFuncionamiento from './licencia-funcionamiento.js';
import polizaSeguro from './poliza-seguro.js';
import predial from './predial.js';
import proteccionCivil from './proteccion-civil.js';
import seguridadEstructural from './seguridad-estructural.js';
import { FEE_LABELS } from './shared-labels.js';
import { CREDENTIAL } from './title-words.js';
import usoSuelo from './uso-suelo.js';

const CONNECTORS = ['de', 'del', 'la', 'el', 'los', 'las', 'y', 'para'];

/** Applies where a definition is silent. docs/document-reading.md describes each property. */
export const DEFAULT_DEFINITION = {
  key: null,
  noun: 'el documento',
  topic: /^(?!)/,
  titles: [],
  issuerTitles: [],
  declarations: [],
  issuers: [],
  terms: [],
  lookalikes: [],
  validity: 'printed',
  maxValidityYears: 30,
  selfNames: /licencia|permiso|dictamen|constancia|certificado|contrato|poliza|registro/,
  durationLabels: [],
  issueLabels: [],
  amountLabels: FEE_LABELS,
  otherAmountLabels: [],
  otherAmountSuffixes: [],
  referenceLabels: [/licencia|permiso|dictamen|constancia|certificado|contrato|poliza/],
  fields: {},
  partyFields: {},
  phraseFields: {},
};

export const BUILT_IN_DEFINITIONS = [
  escritura,
  predial,
  agua,
  libertadGravamen,
  usoSuelo,
  licenciaFuncionamiento,
  proteccionCivil,
  seguridadEstructural,
  polizaSeguro,
  contratoArrendamiento,
  avaluo,
  licenciaConstruccion,
  alineamiento,
  cedulaCatastral,
].map(completeDefinition);

const OTHER_TITLE_PATTERNS_BY_KEY = new Map(
  [DEFAULT_DEFINITION, ...BUILT_IN_DEFINITIONS].map(({ key }) => {
    const otherDefinitions = BUILT_IN_DEFINITIONS.filter((other) => other.key !== key);
    return [key, compilePhrases(...otherDefinitions.flatMap(({ titles }) => titles))];
  }),
);

/**
 * Returns the definition of an organization's `documentType`, with `keywords` as phrases.
 * The name of an organization's own type is its title.
 */
export function getDefinition({ key, name, keywords }) {
  const definition = BUILT_IN_DEFINITIONS.find((candidate) => candidate.key === key) ?? {
    ...DEFAULT_DEFINITION,
    titles: key === null ? buildLiteralPhrases(name) : [],
  };
  return { ...definition, keywords: keywords.flatMap(buildLiteralPhrases) };
}

/** Returns the pattern of the titles of every built-in type except that of `definition`. */
export function getOtherTitlePattern(definition) {
  return OTHER_TITLE_PATTERNS_BY_KEY.get(definition.key);
}

/** Each town picks its own noun, so any credential that is named after the topic is a title. */
function completeDefinition(definition) {
  const { titles, topic, isCredential } = definition;
  const composedTitle = buildPhrase`${CREDENTIAL} ((de|del|para|en) )?((el|la) |[a-z]+\sy\s)?${topic}`;
  return {
    ...DEFAULT_DEFINITION,
    ...definition,
    titles: isCredential ? [...titles, composedTitle] : titles,
  };
}

/** Returns a phrase for the words of `text`, in singular or plural and with any connectors. */
function buildLiteralPhrases(text) {
  const words = (foldText(text.normalize('NFC')).match(/[a-z\d]+/g) ?? [])
    .filter((word) => !CONNECTORS.includes(word))
    .map((word) => (word.length > 3 ? `${word.replace(/e?s?$/, '')}e?s?` : word));
  if (words.length === 0) return [];
  return [new RegExp(`\\b${words.join(` (?:(?:${CONNECTORS.join('|')}) ){0,2}`)}(?![a-z])`)];
}
