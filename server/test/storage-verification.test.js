import { utimes } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { createAdmin, uploadDocument } from '@lindero/dev/testing/fixtures';
import { beforeEach, expect, test } from 'vitest';
import { findStorageProblems } from '../src/modules/documents/storage-verification.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const server = await setUpServer();
const { storage } = server.context;
let storageKey;

beforeEach(async () => {
  ({ storageKey } = await uploadDocument(await createAdmin(server)));
});

function listProblems() {
  return Readable.from(findStorageProblems(server.context))
    .filter((finding) => finding.storageKey.startsWith(storageKey))
    .map((finding) => finding.problem)
    .toArray();
}

async function writeUnreferencedFile() {
  await storage.writeFile(`${storageKey}.extra`, [Buffer.from('bytes')]);
  await utimes(storage.getPath(`${storageKey}.extra`), server.clock.now(), server.clock.now());
}

test('reports nothing for an intact file', async () => {
  expect(await listProblems()).toEqual([]);
});

test('reports a missing file', async () => {
  await storage.deleteFile(storageKey);

  expect(await listProblems()).toEqual(['missing']);
});

test('reports a file whose bytes changed', async () => {
  await storage.writeFile(storageKey, [Buffer.from('other bytes')]);

  expect(await listProblems()).toEqual(['corrupt']);
});

test('reports an old file that has no row', async () => {
  await writeUnreferencedFile();
  server.clock.advanceTime(MS_PER_DAY);

  expect(await listProblems()).toEqual(['orphaned']);
});

test('does not report a new file, which can be an upload in progress', async () => {
  await writeUnreferencedFile();

  expect(await listProblems()).toEqual([]);
});
