/** Splits `text` around the first occurrence of `substring`. Without one, all of it is `before`. */
export function partitionText(text, substring) {
  const index = substring ? text.indexOf(substring) : -1;
  if (index === -1) return { before: text, match: '', after: '' };
  return {
    before: text.slice(0, index),
    match: substring,
    after: text.slice(index + substring.length),
  };
}
