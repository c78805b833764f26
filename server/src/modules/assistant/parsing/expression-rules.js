/** Rules for the expressions that contain numbers, which a list of phrases cannot enumerate. */

/** `definitions` are `[source, readValue]`: a regular expression, and a function of its groups. */
export function compileRules(definitions) {
  return definitions.map(([source, readValue]) => ({
    pattern: new RegExp(`^(?:${source})(?= |$)`),
    readValue,
  }));
}

/** Returns `{ value, endIndex }` of the longest match at `words[startIndex]`, or undefined. */
export function findLongestExpression(rules, words, startIndex, today) {
  const text = words.slice(startIndex).join(' ');
  const [longest] = rules
    .map(({ pattern, readValue }) => ({ match: pattern.exec(text), readValue }))
    .filter(({ match }) => match)
    .sort((first, second) => second.match[0].length - first.match[0].length);
  if (!longest) return undefined;
  const [expression, ...groups] = longest.match;
  return {
    value: longest.readValue(groups, today),
    endIndex: startIndex + expression.split(' ').length,
  };
}
