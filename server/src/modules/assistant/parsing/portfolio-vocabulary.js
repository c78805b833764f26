/** The names in one organization's data, compiled for lookup. */
import { groupRows } from '@lindero/domain/collections';
import { OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { STATE_ALIASES } from '@lindero/domain/mexican-states';
import {
  DOCUMENT_FAMILIES,
  DOCUMENT_TYPE_PATTERNS,
  PROCEDURE_NOUN_PATTERNS,
} from '../lexicon/documents.js';
import { expandPatterns } from '../lexicon/patterns.js';
import {
  AMBIGUOUS_STATE_ALIASES,
  CITY_NICKNAMES,
  NAME_PARTICLES,
  STATE_NICKNAMES,
} from '../lexicon/places.js';
import { NICKNAMES_BY_NAME } from '../lexicon/word-forms.js';
import { memoizeByObject } from '../memoize.js';
import { insertPatterns } from './general-vocabulary.js';
import { collectWords, createTrie, findLongestPhrase, insertPhrase } from './phrase-trie.js';
import { createSpelling } from './spelling.js';
import { isNumber, splitNameWords } from './words.js';

const HONORIFICS = expandPatterns(
  'lic, licenciad(o|a), ing, inge, ingenier(o|a), arq, don, dona, sr, sra',
);

// Any of the first words of a type's name can be plural: "contratos marco de servicios".
const MAX_PLURAL_WORD_COUNT = 3;

export const getPortfolioVocabulary = memoizeByObject(buildVocabulary);

/** Apart from the vocabulary, because few questions need it. */
export const getStreetIndex = memoizeByObject(({ properties }) =>
  indexPropertiesByWord(properties, 'street'),
);

export function listPropertyIdsByNameWord(word, portfolio) {
  const entries = getPortfolioVocabulary(portfolio).nameIndex.get(word) ?? [];
  return entries.map((entry) => entry.property.id);
}

export function getTitleWords(procedure) {
  return splitNameWords(procedure.title);
}

/** Returns the ids of the document types that `words` name. */
export function listMentionedTypeIds(words, portfolio) {
  const { phrases } = getPortfolioVocabulary(portfolio);
  const typeIds = [];
  let index = 0;
  while (index < words.length) {
    const match = findLongestPhrase(phrases, words, index);
    if (match?.value[0].tag === 'documentType') typeIds.push(...match.value[0].value);
    index = match?.endIndex ?? index + 1;
  }
  return typeIds;
}

function buildVocabulary({ properties, archivedProperties, users, documentTypes, procedures }) {
  const phrases = createTrie();
  insertPeople(phrases, users);
  insertCities(phrases, properties);
  insertStates(phrases);
  insertDocumentTypes(phrases, documentTypes);

  const nameIndex = indexPropertiesByWord(properties, 'name');
  const titleWords = new Set(procedures.flatMap(getTitleWords));
  // The name of an archived property must not be corrected to that of an active one.
  const archivedWords = archivedProperties.flatMap((property) => splitNameWords(property.name));
  const words = new Set([
    ...nameIndex.keys(),
    ...collectWords(phrases),
    ...titleWords,
    ...archivedWords,
  ]);
  const spellings = [...words]
    .filter((word) => !isNumber(word))
    .map((word) => createSpelling(word));
  return { phrases, nameIndex, titleWords, words, spellings };
}

/** Returns a Map from each word of `field` to the `{ property, words }` entries that have it. */
function indexPropertiesByWord(properties, field) {
  const entriesByWord = new Map();
  for (const property of properties) {
    const entry = { property, words: splitNameWords(property[field]) };
    for (const word of new Set(entry.words)) {
      if (!entriesByWord.has(word)) entriesByWord.set(word, []);
      entriesByWord.get(word).push(entry);
    }
  }
  return entriesByWord;
}

function insertDocumentTypes(phrases, documentTypes) {
  const listTypeIds = (keys) =>
    keys.flatMap((key) => documentTypes.find((type) => type.key === key)?.id ?? []);
  const createTerms = (typeIds, familyIds) => [
    typeIds.length > 0 ? { tag: 'documentType', value: typeIds, familyIds } : { tag: 'outOfScope' },
  ];

  for (const { id, keywords } of documentTypes) {
    for (const keyword of keywords)
      insertPhrase(phrases, splitNameWords(keyword), createTerms([id]));
  }
  for (const { patterns, typeKeys, hasDefault } of DOCUMENT_FAMILIES) {
    const familyIds = listTypeIds(typeKeys);
    const typeIds = hasDefault ? familyIds.slice(0, 1) : familyIds;
    insertPatterns(phrases, patterns, createTerms(typeIds, familyIds));
  }
  for (const [key, patterns] of Object.entries(DOCUMENT_TYPE_PATTERNS)) {
    insertPatterns(phrases, patterns, createTerms(listTypeIds([key])));
  }
  for (const [key, patterns] of Object.entries(PROCEDURE_NOUN_PATTERNS)) {
    const nounTerm = { tag: 'noun', value: 'procedure' };
    insertPatterns(phrases, patterns, [...createTerms(listTypeIds([key])), nounTerm]);
  }
  for (const { id, key, name } of documentTypes) {
    if (key === OTHER_TYPE_KEY) continue;
    const patterns = splitNameWords(name).map((word, index) =>
      index < MAX_PLURAL_WORD_COUNT ? `${word}[s|es]` : word,
    );
    insertPatterns(phrases, patterns.join(' '), createTerms([id]));
  }
}

function insertStates(phrases) {
  for (const [state, aliases] of Object.entries(STATE_ALIASES)) {
    const terms = [{ tag: 'place', value: { field: 'state', names: [state] } }];
    for (const alias of [state, ...aliases]) {
      if (!AMBIGUOUS_STATE_ALIASES.includes(alias)) {
        insertPhrase(phrases, splitNameWords(alias), terms);
      }
    }
    insertPhrase(phrases, ['estado', ...splitNameWords(state)], terms);
    insertPatterns(phrases, STATE_NICKNAMES[state] ?? '', terms);
  }
}

function insertCities(phrases, properties) {
  const municipalities = new Set(properties.map((property) => property.municipality));
  const mentions = [...new Set([...municipalities, ...Object.keys(CITY_NICKNAMES)])].flatMap(
    (name) => listCityPhrases(name).map((phrase) => ({ phrase, name })),
  );
  const mentionsByPhrase = groupRows(mentions, (mention) => mention.phrase);
  const createTerms = (phrase) => {
    const names = mentionsByPhrase.get(phrase).map((mention) => mention.name);
    return [{ tag: 'place', value: { field: 'municipality', names } }];
  };

  for (const [name, patterns] of Object.entries(CITY_NICKNAMES)) {
    insertPatterns(phrases, patterns, createTerms(splitNameWords(name).join(' ')));
  }
  for (const phrase of mentionsByPhrase.keys()) {
    insertPatterns(
      phrases,
      `[ciudad|municipio|alcaldia|delegacion] ${phrase}`,
      createTerms(phrase),
    );
  }
}

/** "Naucalpan de Juárez" is also "naucalpan", and "San Pedro Tlaquepaque" both of its parts. */
function listCityPhrases(name) {
  const words = splitNameWords(name);
  const [mainPart] = name.split(/ del? /i);
  const hasSaint = /^(san|santa|santo)$/.test(words[0]);
  const wordLists = [
    words,
    splitNameWords(mainPart),
    ...(hasSaint ? [words.slice(0, 2), words.slice(2)] : []),
  ];
  const phrases = new Set(wordLists.map((list) => list.join(' ')));
  return [...phrases].filter((phrase) => phrase !== '' && !NAME_PARTICLES.has(phrase));
}

function insertPeople(phrases, users) {
  const mentions = users.flatMap((user) =>
    listPersonPhrases(user).map((phrase) => ({ phrase, userId: user.id })),
  );
  for (const [phrase, phraseMentions] of groupRows(mentions, (mention) => mention.phrase)) {
    const terms = [{ tag: 'person', value: phraseMentions.map((mention) => mention.userId) }];
    insertPatterns(phrases, `[${HONORIFICS.join('|')}] ${phrase}`, terms);
  }
}

/** Any one name, any two in order, the full name, or a nickname. */
function listPersonPhrases({ displayName }) {
  const names = splitNameWords(displayName);
  const nicknames = names.flatMap((name) => expandPatterns(NICKNAMES_BY_NAME.get(name) ?? ''));
  const pairs = names.flatMap((name, index) =>
    names.slice(index + 1).map((laterName) => `${name} ${laterName}`),
  );
  return [...new Set([...names, ...nicknames, ...pairs, names.join(' ')])];
}
