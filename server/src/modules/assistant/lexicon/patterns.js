/**
 * The lexicon's notation. Phrases are separated by commas and written without accents. `(a|b)` is
 * a choice, `[a|b]` an optional choice, and `@` the endings o, a, os and as. A phrase omits its
 * inner articles and pronouns (see `CONNECTOR_WORDS`): "uso suelo" matches "uso del suelo".
 */

const PATTERN_TOKEN = /[()[\]|]|[^()[\]|]+/g;

const VERB_ENDINGS = {
  ar: '(ar|o|as|a|amos|an|e|es|emos|en|aste|aron|aba|aban|ando|ad@|ara|aran|aria|arias|ame|anos|arme|arnos|arle|arl@|amel@|al@|ale|eme)',
  er: '(er|o|es|e|emos|en|a|as|amos|an|io|imos|ieron|ia|ian|iendo|id@|era|eran|eria|erias|eme|erme|erle|erl@)',
  ir: '(ir|o|es|e|imos|en|a|as|amos|an|io|ieron|ia|ian|iendo|id@|ira|iran|iria|irias|eme|irme|irl@)',
};

/** Returns every phrase that the comma-separated `patterns` describe. */
export function expandPatterns(patterns) {
  const tokens = patterns.replaceAll('@', '(o|a|os|as)').replaceAll(',', '|').match(PATTERN_TOKEN);
  return readChoices(tokens ?? [])
    .map((phrase) => splitWordList(phrase).join(' '))
    .filter(Boolean);
}

/** Returns the patterns of the regular forms of the space-separated `infinitives`. */
export function conjugateVerbs(infinitives) {
  return splitWordList(infinitives)
    .map((infinitive) => infinitive.slice(0, -2) + VERB_ENDINGS[infinitive.slice(-2)])
    .join(',');
}

export function splitWordList(text) {
  return text.trim().split(/\s+/);
}

/** Consumes `tokens` through the end of the current group, and returns the group's choices. */
function readChoices(tokens) {
  const choices = [];
  let phrases = [''];
  while (tokens.length > 0) {
    const token = tokens.shift();
    if (token === ')' || token === ']') break;
    if (token === '|') {
      choices.push(...phrases);
      phrases = [''];
    } else {
      const suffixes = token === '(' || token === '[' ? readChoices(tokens) : [token];
      if (token === '[') suffixes.push('');
      phrases = phrases.flatMap((phrase) => suffixes.map((suffix) => phrase + suffix));
    }
  }
  return [...choices, ...phrases];
}
