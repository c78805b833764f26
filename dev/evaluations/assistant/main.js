/**
 * Usage: npm run eval:assistant -- DIRECTORY
 *
 * Loads DIRECTORY/portfolio.json into a temporary database and asks each question of
 * DIRECTORY/questions.json through the HTTP API. docs/assistant.md describes both files.
 */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getToday } from '@lindero/domain/calendar-dates';
import { ConfigError } from '@lindero/server/config';
import { runCommand } from '@lindero/server/run-command';
import { createManualClock } from '../../stand-ins/manual-clock.js';
import { getSuccessBody } from '../../testing/api-client.js';
import { startTestServer } from '../../testing/test-server.js';
import { loadPortfolio } from './load-portfolio.js';
import { scoreAnswer } from './scoring.js';

const VERDICTS = ['correct', 'refused', 'wrong'];

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new ConfigError('Usage: npm run eval:assistant -- DIRECTORY');
  const readJson = async (fileName) =>
    JSON.parse(await readFile(path.join(positionals[0], fileName), 'utf8'));
  const fixture = await readJson('portfolio.json');
  const questions = await readJson('questions.json');

  // A stopped clock keeps the day offsets valid in a run that crosses midnight.
  const clock = createManualClock(new Date().toISOString());
  const server = await startTestServer({ clock });
  try {
    const organization = await loadPortfolio(server, fixture, getToday(clock.now()));
    const results = [];
    for (const question of questions) results.push(await evaluateQuestion(organization, question));
    printResults(results);
  } finally {
    await server.close();
  }
});

async function evaluateQuestion({ admin, propertyKeysById }, question) {
  const askQuestion = (text) => getSuccessBody(admin.post('/chat/copilot', { text }));
  await getSuccessBody(admin.delete('/chat/copilot'));
  if (question.previousQuestion) await askQuestion(question.previousQuestion);
  const { text, propertyIds } = await askQuestion(question.question);
  const answer = { text, propertyKeys: propertyIds.map((id) => propertyKeysById.get(id)) };
  return { ...question, answer, verdict: scoreAnswer(answer, question.expected) };
}

function printResults(results) {
  for (const { id, previousQuestion, question, expected, answer, verdict } of results) {
    if (verdict === 'correct') continue;
    console.log(`${verdict} ${id}: ${[previousQuestion, question].filter(Boolean).join(' → ')}`);
    console.log(`  expected ${JSON.stringify(expected)}`);
    console.log(`  received [${answer.propertyKeys.toSorted()}] ${answer.text.split('\n')[0]}`);
  }
  for (const verdict of VERDICTS) {
    const count = results.filter((result) => result.verdict === verdict).length;
    const percent = ((100 * count) / results.length).toFixed(1);
    console.log(`${verdict.padEnd(8)} ${count} of ${results.length} (${percent}%)`);
  }
}
