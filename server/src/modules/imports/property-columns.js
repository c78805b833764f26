import { normalizeText } from '@lindero/domain/text';

/** `aliases` are in order of preference: with both "Municipio" and "Ciudad", the first is read. */
export const PROPERTY_COLUMNS = {
  name: {
    label: 'Nombre',
    isRequired: true,
    aliases: [
      'Nombre del inmueble',
      'Nombre de la propiedad',
      'Nombre',
      'Inmueble',
      'Propiedad',
      'Sucursal',
    ],
  },
  street: {
    label: 'Calle y número',
    isRequired: true,
    aliases: ['Calle y número', 'Calle y no.', 'Calle y núm.', 'Calle', 'Domicilio', 'Dirección'],
  },
  exteriorNumber: {
    label: 'Número exterior',
    aliases: ['Número exterior', 'Núm. exterior', 'No. exterior', 'Núm. ext.', 'No. ext.'],
  },
  interiorNumber: {
    label: 'Número interior',
    aliases: ['Número interior', 'Núm. interior', 'No. interior', 'Núm. int.', 'No. int.'],
  },
  neighborhood: { label: 'Colonia', aliases: ['Colonia', 'Col.'] },
  municipality: {
    label: 'Municipio o alcaldía',
    isRequired: true,
    aliases: [
      'Municipio o alcaldía',
      'Alcaldía o municipio',
      'Municipio o delegación',
      'Delegación o municipio',
      'Municipio',
      'Mpio.',
      'Alcaldía',
      'Delegación',
      'Ciudad',
    ],
  },
  // A tracker that has both "Entidad" and "Estado" uses the latter for a status.
  state: {
    label: 'Estado',
    isRequired: true,
    aliases: ['Entidad federativa', 'Entidad', 'Estado', 'Edo.'],
  },
  postalCode: {
    label: 'Código postal',
    isRequired: true,
    aliases: ['Código postal', 'Cód. postal', 'C.P.'],
  },
  type: {
    label: 'Tipo',
    isRequired: true,
    aliases: ['Tipo de inmueble', 'Tipo de propiedad', 'Tipo', 'Uso'],
  },
  cadastralKey: {
    label: 'Clave catastral',
    aliases: ['Clave catastral', 'Cve. catastral', 'Cuenta catastral', 'No. catastral', 'Catastro'],
  },
};

const MAX_COLUMN_COUNT = 500;
const CONNECTING_WORDS = new Set(['de', 'del', 'la', 'y', 'o']);
// Anywhere but right after the street, these headings number the rows.
const BARE_NUMBER_KEYS = ['Número', 'Núm.', 'No.'].map(getHeadingKey);
const ALIAS_KEYS = Object.entries(PROPERTY_COLUMNS).map(([field, { aliases }]) => [
  field,
  aliases.map(getHeadingKey),
]);

/** Returns the index in `headings` of each field that one of them names. */
export function findColumnIndexes(headings) {
  const keys = headings.slice(0, MAX_COLUMN_COUNT).map(getHeadingKey);
  const indexes = {};
  for (const [field, aliasKeys] of ALIAS_KEYS) {
    const aliasKey = aliasKeys.find((key) => keys.includes(key));
    if (aliasKey) indexes[field] = keys.indexOf(aliasKey);
  }
  if (BARE_NUMBER_KEYS.includes(keys[indexes.street + 1]))
    indexes.exteriorNumber ??= indexes.street + 1;
  return indexes;
}

/** Ignores case, accents, punctuation, connecting words and a note in parentheses. */
export function getHeadingKey(heading) {
  const spacedHeading = String(heading ?? '').replace(
    /(?<=\p{Ll})(?=\p{Lu})|(?=\p{Lu}\p{Ll})/gu,
    ' ',
  );
  return normalizeText(spacedHeading)
    .replace(/\([^()]*\)/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => !CONNECTING_WORDS.has(word))
    .join('');
}
