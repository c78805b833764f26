/** Returns `lines` by rows from top to bottom, and from left to right within a row. */
export function sortLines(lines) {
  return groupLinesByRow(lines).flat();
}

/** Returns the text of `pages`, with one row per line and a blank line between pages. */
export function joinPageText(pages) {
  return pages
    .filter((page) => page.lines.length > 0)
    .map((page) => groupLinesByRow(page.lines).map(joinRowText).join('\n'))
    .join('\n\n');
}

function joinRowText(row) {
  return row.map((line) => line.text).join(' ');
}

function groupLinesByRow(lines) {
  const rows = [];
  for (const line of lines.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1);
    if (row && isSameRow(row[0], line)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.toSorted((first, second) => first.x - second.x));
}

export function isSameRow(first, second) {
  const distance = Math.abs(getCenterY(first) - getCenterY(second));
  return distance < Math.min(first.height, second.height) / 2;
}

function getCenterY({ y, height }) {
  return y + height / 2;
}
