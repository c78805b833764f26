import { findStateName } from '@lindero/domain/mexican-states';
import { newPropertySchema, PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { formatList, normalizeText } from '@lindero/domain/text';
import { PROPERTY_COLUMNS } from './property-columns.js';

const TYPE_ALIASES = {
  comercial: ['comercial', 'comercio', 'local', 'local comercial', 'plaza comercial'],
  habitacional: [
    'habitacional',
    'residencial',
    'vivienda',
    'casa',
    'casa habitacion',
    'departamento',
  ],
  industrial: ['industrial', 'nave', 'nave industrial', 'bodega'],
  terreno: ['terreno', 'terrenos', 'lote'],
  oficinas: ['oficinas', 'oficina'],
};
// The form's own messages for these fields would repeat the column's name.
const CORRECTIONS = {
  type: `los tipos válidos son ${formatList(Object.values(PROPERTY_TYPE_LABELS))}`,
  state: 'escribe el nombre o la abreviatura de un estado de México',
  postalCode: 'debe tener 5 dígitos',
};
const EMPTY_VALUE_PATTERN =
  /^([-–—?.]+|n[/.]?[ad]\.?|s\/[cdn]|null|none|nan|no aplica|pendiente|sin (clave|datos?)|#n\/[ad]|#\S+[!?])$/i;
// Except the zero-width joiner, which is part of some emoji.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200D)\p{Cf}/gu;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
// Excel keeps 15 significant digits of a number, and replaces the rest with zeros.
const MIN_ROUNDED_NUMBER = 1e15;

/**
 * Converts the `cells` of one row, keyed by field, to `{ name, fields, errors }`. `fields` is null
 * when there are `errors`, which are Spanish sentences that name the column and the value.
 */
export function parsePropertyRow(cells) {
  const texts = Object.fromEntries(
    Object.keys(PROPERTY_COLUMNS).map((field) => [field, readCellText(cells[field])]),
  );
  const result = newPropertySchema.safeParse({
    ...texts,
    street: joinStreet(texts),
    postalCode: restorePostalCode(texts),
    type: findPropertyType(texts.type),
  });
  const conversionErrors = Object.entries(cells).flatMap(([field, cell]) =>
    listConversionErrors(field, cell),
  );
  const validationErrors = (result.error?.issues ?? []).map((issue) => describeIssue(issue, texts));
  const errors = conversionErrors.length > 0 ? conversionErrors : validationErrors;
  return { name: texts.name, fields: errors.length === 0 ? result.data : null, errors };
}

/** Returns '' for a cell that holds no value, such as "N/A". */
export function readCellText(cell) {
  if (cell === null || cell === undefined) return '';
  const text = String(cell)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    // Both ="06600" and '06600 tell a spreadsheet to keep digits as text.
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d)/, '');
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text;
}

function joinStreet({ street, exteriorNumber, interiorNumber, neighborhood }) {
  if (!street) return '';
  const parts = [
    `${street} ${exteriorNumber}`.trim(),
    interiorNumber && `int. ${interiorNumber}`,
    neighborhood,
  ];
  return parts.filter(Boolean).join(', ');
}

/** Only Mexico City has codes that start with zero, so four digits elsewhere are a typing error. */
function restorePostalCode({ postalCode, state }) {
  const digits = postalCode
    .replace(/^c\.? ?p\.?:?/i, '')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[.,' ](?=\d{3}$)/, '')
    .trim();
  const hasLostZero = /^[1-9]\d{3}$/.test(digits) && findStateName(state) === 'Ciudad de México';
  return hasLostZero ? `0${digits}` : digits;
}

function findPropertyType(text) {
  const alias = normalizeText(text);
  return Object.keys(TYPE_ALIASES).find((type) => TYPE_ALIASES[type].includes(alias));
}

/** Finds the values that a spreadsheet converted beyond recovery. */
function listConversionErrors(field, cell) {
  const { label } = PROPERTY_COLUMNS[field];
  const remedy = 'Da a la columna el formato «Texto» y vuelve a escribir el valor';
  if (cell instanceof Date) return [`${label}: Excel convirtió el valor en una fecha. ${remedy}`];
  const isRounded =
    typeof cell === 'number'
      ? cell >= MIN_ROUNDED_NUMBER
      : SCIENTIFIC_NOTATION_PATTERN.test(readCellText(cell));
  if (isRounded) return [`${label} «${cell}»: Excel redondeó el número. ${remedy}`];
  if (/\uFFFD|Ã[\u00A1-\u00BF]/.test(cell)) {
    return [
      `${label} «${cell}»: los acentos están dañados. Corrígelos y guarda el archivo como .xlsx`,
    ];
  }
  return [];
}

function describeIssue({ path: [field], message }, texts) {
  const { label } = PROPERTY_COLUMNS[field];
  if (!texts[field]) return `${label}: falta el dato`;
  return `${label} «${texts[field].slice(0, 60)}»: ${CORRECTIONS[field] ?? message}`;
}
