import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getPriority } from 'node:os';
import { text } from 'node:stream/consumers';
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
const READER_URL = new URL('../src/classification/reading/read-document.js', import.meta.url);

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

function runScript(script, nodeOptions = []) {
  const child = spawn(process.execPath, [...nodeOptions, '--input-type=module', '--eval', script]);
  onTestFinished(() => child.kill('SIGKILL'));
  return child;
}

test('a full-text process runs below the priority of the server', async () => {
  await classifier.readAllPages(file);

  const [pid] = await listChildPids();

  expect(getPriority(pid)).toBe(Math.min(getPriority() + 15, 19));
});

test('a process survives the signals that make the server drain', async () => {
  await classifier.readAllPages(file);
  const [pid] = await listChildPids();

  process.kill(pid, 'SIGINT');
  process.kill(pid, 'SIGTERM');

  expect(await classifier.readAllPages(file)).toMatchObject({ text: TEXT });
  expect(await listChildPids()).toEqual([pid]);
});

test('a process refuses a PDF that inflates past its memory limit, and reads the next', async () => {
  const bytes = await createPdf([(pdf) => pdf.addContent(Buffer.alloc(32 * 1024 ** 2, ' '))]);
  const files = [{ ...file, filePath: await writeTemporaryFile(bytes) }, file];
  const script = `
    import { readDocument } from '${READER_URL}';
    for (const file of ${JSON.stringify(files)}) console.log((await readDocument(file)).outcome);`;

  // A limit of 32 MB takes less time to reach than that of WASM_MEMORY_LIMIT_OPTION.
  const child = runScript(script, ['--wasm-max-mem-pages=512']);

  expect(await text(child.stdout)).toBe('too_complex\nread\n');
});

test('a process does not outlive a killed server', async () => {
  const script = `
    import { createClassifier } from '${CLASSIFIER_URL}';
    console.log(await createClassifier().readAllPages(${JSON.stringify(file)}));`;
  const parent = runScript(script);
  await once(parent.stdout, 'data');
  const childPids = await listChildPids(parent.pid);
  expect(childPids).toHaveLength(1);

  parent.kill('SIGKILL');

  await waitUntil('the child has exited', async () =>
    (await listAllClassificationProcesses()).every(({ pid }) => !childPids.includes(pid)),
  );
});
