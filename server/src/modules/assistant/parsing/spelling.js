import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_SWAP = 3;
const MIN_LENGTH_FOR_OMISSION = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

/** Lower is more likely. An omitted or swapped letter is the most common typing error. */
const COSTS = { homophone: 0, swap: 1, omission: 2, oneEdit: 3, truncation: 4, twoEdits: 5 };

const HOMOPHONE_REPLACEMENTS = [
  [/(?<!c)h/g, ''],
  [/c(?=[ei])|z|x\B/g, 's'],
  [/qu|q|c(?!h)/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/v/g, 'b'],
  [/ll|y/g, 'i'],
  [/n(?=[bpm])/g, 'm'],
  [/ks/g, 's'],
  [/(.)\1+/g, '$1'],
];

/** Returns the form of `word` that `findClosestWord` compares. A neutral word tolerates less. */
export function createSpelling(word, { isNeutral = false } = {}) {
  const sound = HOMOPHONE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
  return { word, sound, isNeutral };
}

/** Returns the word of `spellings` that `word` misspells, or undefined. The first wins a tie. */
export function findClosestWord(word, spellings) {
  const typed = createSpelling(word);
  let closest = { cost: Infinity };
  for (const candidate of spellings) {
    const cost = getCorrectionCost(typed, candidate);
    if (cost < closest.cost) closest = { cost, word: candidate.word };
  }
  return closest.word;
}

function getCorrectionCost(typed, candidate) {
  // A different first sound usually means a different word: "vuelo" is not "suelo".
  if (typed.sound[0] !== candidate.sound[0] && typed.word[0] !== candidate.word[0]) return Infinity;
  if (typed.sound === candidate.sound) return COSTS.homophone;
  if (isAdjacentSwap(typed.word, candidate.word)) return COSTS.swap;
  const { length } = typed.word;
  if (length < MIN_LENGTH_FOR_OMISSION) return Infinity;

  const letterEditCount = distance(typed.word, candidate.word);
  if (letterEditCount === 1 && candidate.word.length > length) return COSTS.omission;
  if (length < MIN_LENGTH_FOR_ONE_EDIT) return Infinity;
  if (letterEditCount === 1 && isKeyboardSlip(typed.word, candidate.word)) return COSTS.oneEdit;
  return candidate.isNeutral
    ? Infinity
    : getDistantCorrectionCost(typed, candidate, letterEditCount);
}

function getDistantCorrectionCost(typed, candidate, letterEditCount) {
  if (typed.word.replace(/e?s$/, '') === candidate.word) return COSTS.oneEdit;
  const editCount = Math.min(letterEditCount, distance(typed.sound, candidate.sound));
  // "Partido" is not "partida".
  const differsInGender = typed.word.replace(/[ao]$/, '') === candidate.word.replace(/[ao]$/, '');
  if (editCount === 1 && !differsInGender && typed.sound.length > MIN_LENGTH_FOR_ONE_EDIT)
    return COSTS.oneEdit;
  if (candidate.word.startsWith(typed.word)) return COSTS.truncation;
  const hasSameStart = candidate.sound.startsWith(typed.sound.slice(0, 3));
  return editCount === 2 && typed.sound.length >= MIN_LENGTH_FOR_TWO_EDITS && hasSameStart
    ? COSTS.twoEdits
    : Infinity;
}

/** Of two words one edit apart, whether `typed` has an extra letter or a neighboring key. */
function isKeyboardSlip(typed, candidate) {
  if (typed.length > candidate.length) return true;
  const index = findFirstDifference(typed, candidate);
  return (
    Math.abs(KEYBOARD_ROWS.indexOf(typed[index]) - KEYBOARD_ROWS.indexOf(candidate[index])) === 1
  );
}

function findFirstDifference(first, second) {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  return index;
}

function isAdjacentSwap(first, second) {
  if (first.length !== second.length || first.length < MIN_LENGTH_FOR_SWAP) return false;
  const index = findFirstDifference(first, second);
  return (
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2)
  );
}
