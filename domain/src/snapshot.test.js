import { describe, expect, test } from 'vitest';
import { EMPTY_SNAPSHOT, fetchAllChanges } from './snapshot.js';

/** Reads a feed in which each page's cursor is the index of the next one. */
function readFeed(pages) {
  const fetchPage = async (index) => ({
    ...EMPTY_SNAPSHOT,
    isReset: false,
    ...pages[index],
    cursor: index + 1,
    hasMore: index + 1 < pages.length,
  });
  return fetchAllChanges(fetchPage, 0);
}

describe('fetchAllChanges', () => {
  test('joins the rows of every page under the last cursor', async () => {
    const changes = await readFeed([{ users: [{ id: 'ana' }] }, { users: [{ id: 'luis' }] }]);

    expect(changes).toMatchObject({ cursor: 2, users: [{ id: 'ana' }, { id: 'luis' }] });
  });

  test('keeps only the later copy of a row', async () => {
    const changes = await readFeed([
      { users: [{ id: 'ana', role: 'member' }] },
      { users: [{ id: 'ana', role: 'admin' }] },
    ]);

    expect(changes.users).toEqual([{ id: 'ana', role: 'admin' }]);
  });

  test('discards the pages before a reset', async () => {
    const changes = await readFeed([
      { users: [{ id: 'ana' }] },
      { users: [{ id: 'luis' }], isReset: true },
      { users: [{ id: 'ines' }] },
    ]);

    expect(changes).toMatchObject({ isReset: true, users: [{ id: 'luis' }, { id: 'ines' }] });
  });
});
