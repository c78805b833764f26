import { randomUUID } from 'node:crypto';
import { createFileStandIns } from '@lindero/dev/stand-ins/memory-files';
import { EMPTY_SNAPSHOT } from '@lindero/domain/snapshot';
import { createSnapshotStore, MAX_JOURNAL_ROW_COUNT } from './snapshotStore.js';

let device;
let api;
let store;

beforeEach(async () => {
  device = createFileStandIns({ createUri: () => randomUUID() });
  api = { get: jest.fn() };
  store = await openStore();
  await synchronizeAt(1, { isReset: true, users: [{ id: 'ana' }] });
});

function openStore() {
  const { signal } = new AbortController();
  return createSnapshotStore({ device, api, sessionDirectory: 'session', signal });
}

function synchronizeAt(timestamp, changes) {
  device.now = () => new Date(timestamp);
  api.get.mockResolvedValueOnce({ ...EMPTY_SNAPSHOT, cursor: `cursor-${timestamp}`, ...changes });
  return store.synchronizeSnapshot();
}

function failNextWrite() {
  jest.spyOn(device.files, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
}

describe.each([
  ['a change that fits in the journal', 1],
  ['a change that overflows the journal', MAX_JOURNAL_ROW_COUNT + 1],
])('%s', (_title, rowCount) => {
  const users = Array.from({ length: rowCount }, (_, index) => ({ id: `user-${index}` }));

  test('is restored after a restart', async () => {
    await synchronizeAt(2, { users });

    expect((await openStore()).getSnapshot().users).toEqual([{ id: 'ana' }, ...users]);
  });

  test('reaches the app when the disk is full', async () => {
    failNextWrite();

    const snapshot = await synchronizeAt(2, { users });

    expect(snapshot.users).toEqual([{ id: 'ana' }, ...users]);
  });

  test('leaves the stored data and its age as they were when the disk is full', async () => {
    failNextWrite();
    await synchronizeAt(2, { users });

    const restoredStore = await openStore();

    expect(restoredStore.getSnapshot().users).toEqual([{ id: 'ana' }]);
    expect(restoredStore.getSyncedAt()).toBe(1);
  });

  test('is stored by the next synchronization once the disk has space', async () => {
    failNextWrite();
    await synchronizeAt(2, { users });

    await synchronizeAt(3, {});

    expect((await openStore()).getSnapshot().users).toEqual([{ id: 'ana' }, ...users]);
  });
});

test('the journal of an earlier base file is ignored', async () => {
  await synchronizeAt(2, { users: [{ id: 'luis' }] });
  const earlierJournal = await device.files.readText('session/snapshot-journal.json');
  await synchronizeAt(3, { isReset: true, users: [{ id: 'ines' }] });

  await device.files.writeText('session/snapshot-journal.json', earlierJournal);

  expect((await openStore()).getSnapshot().users).toEqual([{ id: 'ines' }]);
});

test('an unreadable base file gives no snapshot', async () => {
  await device.files.writeText('session/snapshot.json', '{"cursor":');

  expect((await openStore()).getSnapshot()).toBeUndefined();
});
