const BLANK_CLASS = 0;
const LATIN_CHARACTER = /^[!-~\u00a1-\u017f]$/;
// The model, trained mostly on Chinese, rarely ranks a space first.
const MIN_SPACE_PROBABILITY = 0.03;
const MAX_GAP_PROBABILITY = 0.55;
const MIN_CHARACTER_PROBABILITY = 0.02;

/**
 * Returns a greedy CTC decoder, restricted to Latin characters, for a model whose classes are a
 * blank, the entries of `dictionary` and a space. The decoder takes the class probabilities of
 * every time step in one array, and returns `{ text, confidence }`.
 */
export function createCharacterDecoder(dictionary) {
  const characters = ['', ...dictionary, ' '];
  const spaceClass = characters.length - 1;
  const latinClasses = [...characters.keys()].filter((index) =>
    LATIN_CHARACTER.test(characters[index]),
  );
  const otherCaseClasses = new Map(
    latinClasses.map((index) => [index, findOtherCaseClass(characters, latinClasses, index)]),
  );

  return function decodeCharacters(probabilities) {
    let text = '';
    let characterCount = 0;
    let probabilitySum = 0;
    let previousClass = BLANK_CLASS;
    let hasPendingSpace = false;
    for (let offset = 0; offset < probabilities.length; offset += characters.length) {
      const step = probabilities.subarray(offset, offset + characters.length);
      const bestClass = findBestClass(step, latinClasses, spaceClass);
      if (bestClass === BLANK_CLASS) {
        hasPendingSpace ||= step[spaceClass] > MIN_SPACE_PROBABILITY;
      } else if (bestClass !== previousClass && bestClass !== otherCaseClasses.get(previousClass)) {
        text += (hasPendingSpace && text ? ' ' : '') + characters[bestClass];
        characterCount += 1;
        // Doubt between "c" and "C" is no doubt about the letter.
        probabilitySum += step[bestClass] + (step[otherCaseClasses.get(bestClass)] ?? 0);
        hasPendingSpace = false;
      }
      previousClass = bestClass;
    }
    return { text, confidence: characterCount > 0 ? probabilitySum / characterCount : 0 };
  };
}

/** Returns undefined for a character that has no other case among `latinClasses`. */
function findOtherCaseClass(characters, latinClasses, characterClass) {
  const letter = characters[characterClass].toLowerCase();
  return latinClasses.find(
    (index) => index !== characterClass && characters[index].toLowerCase() === letter,
  );
}

/** Returns BLANK_CLASS when the time step probably holds no Latin character. */
function findBestClass(step, latinClasses, spaceClass) {
  // Compared with all characters together: "e", "é" and "E" can each be less probable than a blank.
  if (step[BLANK_CLASS] + step[spaceClass] > MAX_GAP_PROBABILITY) return BLANK_CLASS;
  let bestClass = BLANK_CLASS;
  let bestProbability = MIN_CHARACTER_PROBABILITY;
  for (const latinClass of latinClasses) {
    if (step[latinClass] > bestProbability) {
      bestClass = latinClass;
      bestProbability = step[latinClass];
    }
  }
  return bestClass;
}
