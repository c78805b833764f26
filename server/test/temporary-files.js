import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Returns a function that writes bytes and returns their path, which lasts for the test file. */
export async function setUpTemporaryFiles() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lindero-files-'));
  afterAll(() => rm(directory, { recursive: true }));
  return async function writeTemporaryFile(bytes) {
    const filePath = path.join(directory, randomUUID());
    await writeFile(filePath, bytes);
    return filePath;
  };
}
