import { groupRows } from '@lindero/domain/collections';
import { normalizeText } from '@lindero/domain/text';
import { listFieldChanges } from '../audit/service.js';

const ADDRESS_RULE = ['name', 'street', 'municipality', 'state'];
const NAME_RULE = ['name', 'municipality', 'state'];

/**
 * A row is a stored property when they share every field of a rule, and nothing else that is still
 * unmatched does. The later rules recognize a changed street, name and municipality.
 */
const IDENTITY_RULES = [
  ADDRESS_RULE,
  NAME_RULE,
  ['cadastralKey', 'municipality', 'state'],
  ['name', 'cadastralKey'],
  ['name', 'street', 'postalCode'],
];

/**
 * Returns `rows`, each with its `action`: `create`, `update`, `keep` or `reject`. A row to update
 * has `propertyId` and `changes`, and a rejected one has `errors`.
 */
export function planPropertyImport(rows, properties) {
  const candidates = rows
    .filter(({ fields }) => fields)
    .map((row) => createCandidate(row, row.fields));
  const firstRowsByDuplicate = findDuplicateRows(candidates);
  const { propertiesByRow, ambiguousRows } = matchRows(
    candidates.filter(({ source }) => !firstRowsByDuplicate.has(source)),
    properties.map((property) => createCandidate(property, property)),
  );

  return rows.map((row) => {
    if (!row.fields) return { ...row, action: 'reject' };
    if (firstRowsByDuplicate.has(row)) {
      return rejectRow(
        row,
        `Repite el nombre y el domicilio de otra fila (${firstRowsByDuplicate.get(row).location})`,
      );
    }
    if (ambiguousRows.has(row)) {
      return rejectRow(
        row,
        'Varios inmuebles del municipio se llaman igual. Usa su domicilio registrado o un nombre distinto',
      );
    }
    return propertiesByRow.has(row)
      ? planUpdate(row, propertiesByRow.get(row))
      : { ...row, action: 'create' };
  });
}

function createCandidate(source, { name, street, municipality, state, postalCode, cadastralKey }) {
  return {
    source,
    name: normalizeWords(name),
    street: normalizeWords(street),
    municipality: normalizeWords(municipality),
    state,
    postalCode,
    cadastralKey: normalizeCadastralKey(cadastralKey),
  };
}

function normalizeWords(text) {
  return normalizeText(text.replace(/[.,]/g, ' ')) || text;
}

/**
 * Returns '' for a note such as "En trámite". Ignores leading zeros, which a spreadsheet drops from
 * a key that it takes for a number.
 */
function normalizeCadastralKey(cadastralKey) {
  if (!/\d/.test(cadastralKey ?? '')) return '';
  return normalizeText(cadastralKey)
    .replace(/[^a-z0-9]/g, '')
    .replace(/^0+/, '');
}

function groupByRule(candidates, rule) {
  return groupRows(
    candidates.filter((candidate) => rule.every((field) => candidate[field])),
    (candidate) => rule.map((field) => candidate[field]).join('\n'),
  );
}

function findDuplicateRows(candidates) {
  const groups = [...groupByRule(candidates, ADDRESS_RULE).values()];
  return new Map(
    groups.flatMap(([first, ...others]) => others.map(({ source }) => [source, first.source])),
  );
}

function matchRows(rowCandidates, storedCandidates) {
  const unmatchedRows = new Set(rowCandidates);
  const unmatchedProperties = new Set(storedCandidates);
  const listGroups = (rule) => {
    const storedGroups = groupByRule([...unmatchedProperties], rule);
    return [...groupByRule([...unmatchedRows], rule)].map(([key, rows]) => ({
      rows,
      properties: storedGroups.get(key) ?? [],
    }));
  };

  const propertiesByRow = new Map();
  for (const rule of IDENTITY_RULES) {
    for (const { rows, properties } of listGroups(rule)) {
      if (rows.length !== 1 || properties.length !== 1 || isOtherParcel(rows[0], properties[0]))
        continue;
      propertiesByRow.set(rows[0].source, properties[0].source);
      unmatchedRows.delete(rows[0]);
      unmatchedProperties.delete(properties[0]);
    }
  }
  const ambiguousCandidates = listGroups(NAME_RULE).flatMap(({ rows, properties }) =>
    rows.filter((row) => properties.some((property) => !isOtherParcel(row, property))),
  );
  return {
    propertiesByRow,
    ambiguousRows: new Set(ambiguousCandidates.map(({ source }) => source)),
  };
}

/** Two branches of a chain can share a name, but not a street and a cadastral key as well. */
function isOtherParcel(first, second) {
  const hasBothKeys = first.cadastralKey !== '' && second.cadastralKey !== '';
  return (
    hasBothKeys && first.cadastralKey !== second.cadastralKey && first.street !== second.street
  );
}

function planUpdate(row, property) {
  const { cadastralKey, ...otherFields } = row.fields;
  const isNewKey = !['', normalizeCadastralKey(property.cadastralKey)].includes(
    normalizeCadastralKey(cadastralKey),
  );
  const fields = { ...otherFields, cadastralKey: isNewKey ? cadastralKey : property.cadastralKey };
  const changes = listFieldChanges(property, fields);
  if (changes.length === 0) return { ...row, action: 'keep' };
  if (property.archived)
    return rejectRow(row, 'El inmueble está archivado. Restáuralo en la app para actualizarlo');
  return { ...row, fields, action: 'update', propertyId: property.id, changes };
}

function rejectRow(row, message) {
  return { ...row, action: 'reject', errors: [message] };
}
