import { groupRows } from '@lindero/domain/collections';
import { OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { normalizeText } from '@lindero/domain/text';

/** How people abbreviate each built-in type in the name of a file or a directory. */
const TYPE_ALIASES = {
  escritura: ['escritura', 'escrituras'],
  predial: ['predial', 'prediales'],
  agua: ['agua'],
  libertad_gravamen: ['gravamen', 'gravámenes', 'CLG'],
  uso_suelo: ['uso de suelo', 'usos de suelo', 'zonificación'],
  licencia_funcionamiento: ['funcionamiento'],
  proteccion_civil: ['protección civil', 'PIPC'],
  seguridad_estructural: ['estructural'],
  poliza_seguro: ['póliza', 'pólizas', 'seguro', 'seguros'],
  contrato_arrendamiento: ['arrendamiento', 'arrendamientos'],
  avaluo: ['avalúo', 'avalúos'],
  licencia_construccion: ['construcción'],
  alineamiento: ['alineamiento', 'número oficial'],
  cedula_catastral: ['cédula catastral', 'cédulas catastrales'],
};
const CONNECTING_WORDS = new Set(['de', 'del', 'el', 'la', 'las', 'los', 'y']);
const TOKEN_PATTERN = /\p{L}+|\d+/gu;
const MAX_PHRASE_TOKEN_COUNT = 16;
// A shorter cadastral key could be a year or a date.
const MIN_KEY_LENGTH = 9;

/** Returns the `propertyIndex` of `createPathHintFinder`. */
export function indexPropertyPhrases(properties) {
  return indexPhrases(properties, listPropertyPhrases);
}

/**
 * Returns a function from a relative file path to the `{ propertyId, typeId }` that it names. The
 * deepest segment that names any decides; an id is null when that segment names several.
 */
export function createPathHintFinder({ propertyIndex, documentTypes }) {
  const typeIndex = indexPhrases(
    documentTypes.filter(({ key }) => key !== OTHER_TYPE_KEY),
    listTypePhrases,
  );

  return function findPathHints(path) {
    const segments = path
      .replace(/\.\w+$/, '')
      .split('/')
      .reverse()
      .map((segment) => {
        const tokens = splitTokens(segment);
        const propertyMatches = findMatches(tokens, propertyIndex);
        return {
          // "Nave Apodaca 3" is not "Nave Apodaca", but "Nave Apodaca 2027" is.
          propertyMatches: propertyMatches.filter(
            ({ end }) => !/^\d{1,3}$/.test(tokens[end] ?? ''),
          ),
          // "Torre Agua Azul" does not name a water bill.
          typeMatches: findMatches(tokens, typeIndex).filter(
            (match) => !propertyMatches.some((other) => containsMatch(other, match)),
          ),
        };
      });
    const namedProperties = listDeepestRows(segments.map(({ propertyMatches }) => propertyMatches));
    const namedTypes = listDeepestRows(segments.map(({ typeMatches }) => typeMatches));
    return {
      propertyId: getOnlyId(narrowByMunicipality(namedProperties, path)),
      typeId: getOnlyId(namedTypes),
    };
  };
}

function listPropertyPhrases({ name, cadastralKey }) {
  const keyTokens = splitTokens(cadastralKey ?? '');
  const compactKey = keyTokens.join('');
  if (compactKey.length < MIN_KEY_LENGTH) return [splitTokens(name)];
  return [splitTokens(name), keyTokens, compactKey.match(TOKEN_PATTERN)];
}

function listTypePhrases({ key, name, keywords }) {
  return [name, ...keywords, ...(TYPE_ALIASES[key] ?? [])].map(splitTokens);
}

function splitTokens(text) {
  const spacedText = text.normalize('NFC').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const tokens = normalizeText(spacedText).match(TOKEN_PATTERN) ?? [];
  return tokens.filter((token) => !CONNECTING_WORDS.has(token));
}

/** `listPhrases(row)` returns arrays of tokens. */
function indexPhrases(rows, listPhrases) {
  const entries = rows.flatMap((row) => listPhrases(row).map((tokens) => ({ row, tokens })));
  return groupRows(entries, ({ tokens }) => tokens.join(' '));
}

/** Returns the token ranges that are phrases of `index`, except those inside a longer one. */
function findMatches(tokens, index) {
  const matches = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const lastEnd = Math.min(tokens.length, start + MAX_PHRASE_TOKEN_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const entries = index.get(tokens.slice(start, end).join(' '));
      if (entries) matches.push({ start, end, rows: entries.map(({ row }) => row) });
    }
  }
  return matches.filter(
    (match) => !matches.some((other) => other !== match && containsMatch(other, match)),
  );
}

function containsMatch(outerMatch, innerMatch) {
  return outerMatch.start <= innerMatch.start && innerMatch.end <= outerMatch.end;
}

function listDeepestRows(matchesBySegment) {
  const matches = matchesBySegment.find((segmentMatches) => segmentMatches.length > 0) ?? [];
  return [...new Set(matches.flatMap(({ rows }) => rows))];
}

function narrowByMunicipality(properties, path) {
  if (properties.length < 2) return properties;
  const joinTokens = (text) => ` ${splitTokens(text).join(' ')} `;
  const pathText = joinTokens(path);
  return properties.filter(({ municipality }) => pathText.includes(joinTokens(municipality)));
}

function getOnlyId(rows) {
  return rows.length === 1 ? rows[0].id : null;
}
