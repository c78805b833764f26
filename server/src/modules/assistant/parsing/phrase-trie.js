import { CONNECTOR_WORDS } from '../lexicon/word-forms.js';

export function createTrie() {
  return { children: new Map(), value: undefined };
}

/** A later phrase replaces the value of an equal earlier one. */
export function insertPhrase(trie, words, value) {
  let node = trie;
  for (const word of words) {
    if (!node.children.has(word)) node.children.set(word, createTrie());
    node = node.children.get(word);
  }
  node.value = value;
}

/**
 * Returns `{ value, endIndex }` of the longest phrase that starts at `words[startIndex]`, or
 * undefined. Connector words between the words of a phrase are skipped.
 */
export function findLongestPhrase(trie, words, startIndex) {
  let match;
  let node = trie;
  for (let index = startIndex; index < words.length; index += 1) {
    const child = node.children.get(words[index]);
    if (!child && (node === trie || !CONNECTOR_WORDS.has(words[index]))) break;
    if (child?.value) match = { value: child.value, endIndex: index + 1 };
    node = child ?? node;
  }
  return match;
}

/** Returns the set of the words of every phrase. */
export function collectWords(trie, words = new Set()) {
  for (const [word, child] of trie.children) collectWords(child, words.add(word));
  return words;
}
