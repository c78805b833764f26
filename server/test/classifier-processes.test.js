import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getPriority } from 'node:os';
import { createPdf, createTextPage } from '@lindero/dev/paperwork/test-pdfs';
import {
  listAllClassificationProcesses,
  listClassificationProcesses,
} from '@lindero/dev/testing/child-processes';
import { waitUntil } from '@lindero/dev/testing/wait-until';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createClassifier } from '../src/classification/classifier.js';
import { setUpTemporaryFiles } from './temporary-files.js';

const TEXT = 'Recibo de agua';
const CLASSIFIER_URL = new URL('../src/classification/classifier.js', import.meta.url);

const writeTemporaryFile = await setUpTemporaryFiles();
const file = {
  filePath: await writeTemporaryFile(await createPdf([createTextPage(TEXT)])),
  mimeType: 'application/pdf',
};
let classifier;

beforeEach(() => {
  classifier = createClassifier();
});
afterEach(() => classifier.close());

async function listChildPids(parentPid = process.pid) {
  return (await listClassificationProcesses(parentPid)).map(({ pid }) => pid);
}

test('a full-text process runs below the priority of the server', async () => {
  await classifier.readFullText(file);

  const [pid] = await listChildPids();

  expect(getPriority(pid)).toBe(Math.min(getPriority() + 15, 19));
});

test('a process survives the signals that make the server drain', async () => {
  await classifier.readFullText(file);
  const [pid] = await listChildPids();

  process.kill(pid, 'SIGINT');
  process.kill(pid, 'SIGTERM');

  expect(await classifier.readFullText(file)).toBe(TEXT);
  expect(await listChildPids()).toEqual([pid]);
});

test('a process does not outlive a killed server', async () => {
  const script = `
    import { createClassifier } from '${CLASSIFIER_URL}';
    console.log(await createClassifier().readFullText(${JSON.stringify(file)}));`;
  const parent = spawn(process.execPath, ['--input-type=module', '--eval', script]);
  onTestFinished(() => parent.kill('SIGKILL'));
  await once(parent.stdout, 'data');
  const childPids = await listChildPids(parent.pid);
  expect(childPids).toHaveLength(1);

  parent.kill('SIGKILL');

  await waitUntil('the child has exited', async () =>
    (await listAllClassificationProcesses()).every(({ pid }) => !childPids.includes(pid)),
  );
});
