/** Returns a Map from each row's `id` to the row. */
export function indexById(rows) {
  const rowsById = new Map();
  for (const row of rows) rowsById.set(row.id, row);
  return rowsById;
}

/** Returns a Map from `getKey(row)` to the rows with that key. Hermes has no built-in for it. */
export function groupRows(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** Returns the rows, compared by identity, that were removed from `previousRows`, added or moved. */
export function listChangedRows(previousRows, rows) {
  const removedRows = [];
  let index = 0;
  for (const previousRow of previousRows) {
    if (previousRow === rows[index]) index += 1;
    else removedRows.push(previousRow);
  }
  return removedRows.concat(rows.slice(index));
}
