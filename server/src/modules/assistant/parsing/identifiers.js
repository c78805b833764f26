/** Cadastral keys and postal codes, which `splitWords` would take for numbers. */
import { groupRows } from '@lindero/domain/collections';

// "14-120-337", "09012345678" and the digits of "C.P. 45130".
const HYPHENATED_KEY = String.raw`(?=[a-z]*\d)\w+(?:-\w+){2,}`;
const NUMERIC_KEY = String.raw`\d{11,}`;
const POSTAL_CODE = String.raw`(?<=(?:c\.?p\.?|postal) )\d{5}`;
const IDENTIFIER_PATTERN = new RegExp(
  String.raw`(?<![\w$,.-])(?:${HYPHENATED_KEY}|${NUMERIC_KEY}|${POSTAL_CODE})(?![\w-])`,
  'gi',
);

/**
 * Returns `text` without its identifiers, and a term for each. The term is `outOfScope` when no
 * property has that identifier.
 */
export function extractIdentifiers(text, { properties }) {
  const identifiers = text.match(IDENTIFIER_PATTERN);
  if (!identifiers) return { text, terms: [] };

  const propertiesByPostalCode = groupRows(properties, (property) => property.postalCode);
  const propertiesByKey = groupRows(properties, ({ cadastralKey }) =>
    normalizeKey(cadastralKey ?? ''),
  );
  const terms = identifiers.map((identifier) => {
    const matches =
      propertiesByPostalCode.get(identifier) ?? propertiesByKey.get(normalizeKey(identifier));
    return matches
      ? { tag: 'property', value: matches.map((property) => property.id), text: identifier }
      : { tag: 'outOfScope', text: identifier };
  });
  return { text: text.replace(IDENTIFIER_PATTERN, ' '), terms };
}

function normalizeKey(cadastralKey) {
  return cadastralKey.replace(/\W/g, '').toLowerCase();
}
