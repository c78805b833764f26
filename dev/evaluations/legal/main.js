/**
 * Usage: npm run eval:legal -- DIRECTORY [--questions FILE]... [--failures]
 *
 * Imports DIRECTORY into a temporary database and asks each question through the HTTP API. A
 * question is `{ id, question, jurisdiction?, expected: [{ statute, article }] }`: any one entry of
 * `expected` is right, and an empty list means that there must be no answer.
 */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ConfigError } from '@lindero/server/config';
import { runCommand } from '@lindero/server/run-command';
import { getSuccessBody } from '../../testing/api-client.js';
import {
  createAdminByCommand,
  runVendorCommand,
  withProductionServer,
} from '../../testing/server-process.js';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { questions: { type: 'string', multiple: true }, failures: { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new ConfigError('Usage: npm run eval:legal -- DIRECTORY [--questions FILE] [--failures]');
  }
  const [directory] = positionals;

  await withProductionServer(async (server) => {
    const { environment } = server;
    await runVendorCommand('import-statutes.js', { args: [directory], environment });
    const client = await createAdminByCommand(server);
    for (const questionsPath of values.questions ?? [path.join(directory, 'questions.json')]) {
      const results = [];
      for (const question of JSON.parse(await readFile(questionsPath, 'utf8'))) {
        results.push(await evaluateQuestion(client, question));
      }
      console.log(questionsPath);
      printScores(results);
      if (values.failures) printFailures(results);
    }
  });
});

async function evaluateQuestion(client, { id, question, jurisdiction, expected }) {
  const { citations } = await getSuccessBody(
    client.post('/chat/legal', { text: question, jurisdiction }),
  );
  const isExpected = ({ statuteSlug, article }) =>
    expected.some((entry) => entry.statute === statuteSlug && entry.article === article);
  return {
    id,
    question,
    isAnswerable: expected.length > 0,
    expectedIndex: citations.findIndex(isExpected),
    citations: await Promise.all(citations.map((citation) => checkCitation(client, citation))),
  };
}

async function checkCitation(client, citation) {
  const source = await getSuccessBody(client.get(`/legal/sources/${citation.sourceId}`));
  return { ...citation, isVerbatim: source.text.includes(citation.excerpt) };
}

function printScores(results) {
  const answerable = results.filter((result) => result.isAnswerable);
  const unanswerable = results.filter((result) => !result.isAnswerable);
  const citations = results.flatMap((result) => result.citations);
  const hasNoAnswer = (result) => result.citations.length === 0;
  printShare('Right article first', answerable, (result) => result.expectedIndex === 0);
  printShare('Right article in the top three', answerable, (result) => result.expectedIndex >= 0);
  printShare('No answer to an answerable question', answerable, hasNoAnswer);
  printShare('No answer to an unanswerable question', unanswerable, hasNoAnswer);
  printShare('Excerpt is part of its stored source', citations, (citation) => citation.isVerbatim);
}

function printShare(name, items, predicate) {
  if (items.length === 0) return;
  const count = items.filter(predicate).length;
  const percentage = ((100 * count) / items.length).toFixed(1);
  console.log(`  ${name.padEnd(40)} ${percentage.padStart(5)}%  (${count} of ${items.length})`);
}

function printFailures(results) {
  for (const { id, question, isAnswerable, expectedIndex, citations } of results) {
    if (isAnswerable ? expectedIndex === 0 : citations.length === 0) continue;
    const articles = citations.map(({ statuteSlug, article }) => `${statuteSlug} ${article}`);
    console.log(`  ${id}: ${question}\n    cited: ${articles.join('; ') || 'nothing'}`);
  }
}
