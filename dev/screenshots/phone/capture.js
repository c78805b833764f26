import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createClassifier } from '@lindero/server/classification/classifier';
import { allowPreviewOrigin, startPreviewBundler } from '../../expo-process.js';
import { seedDatabase } from '../../seed/seed.js';
import { findFreePort, isReachable } from '../../testing/server-process.js';
import { startTestServer } from '../../testing/test-server.js';
import { waitUntil } from '../../testing/wait-until.js';
import { openPhone } from './phone.js';

const SCENARIOS_DIRECTORY = new URL('scenarios/', import.meta.url);
const CONCURRENT_SCENARIO_COUNT = 3;

/**
 * Each file in `scenarios/` exports `SCENARIOS`: `{ name, login?, viewport?, run(phone) }`. They
 * run concurrently on one seed, so one that changes data passes a `login(server)` that creates its
 * own account.
 */
export async function capturePhoneScreenshots({ pattern, previewPort, ...phoneOptions }) {
  const scenarios = (await loadScenarios()).filter(({ name }) => pattern.test(name));
  if (scenarios.length === 0) return;

  const port = previewPort ?? (await findFreePort());
  const previewUrl = `http://localhost:${port}`;
  const server = await startTestServer({
    hasWorker: true,
    classifier: createClassifier(),
    extendServer: (instance) => allowPreviewOrigin(instance, port),
  });
  const bundler = previewPort ? null : startPreviewBundler({ port, apiUrl: server.baseUrl });
  try {
    await seedDatabase(server.context);
    await waitUntil(`${previewUrl} answers`, () => isReachable(previewUrl));
    await runScenarios(scenarios, { ...phoneOptions, server, previewUrl });
  } finally {
    bundler?.kill();
    await server.close();
  }
}

async function loadScenarios() {
  const scenarios = [];
  for (const fileName of await readdir(SCENARIOS_DIRECTORY)) {
    const { SCENARIOS } = await import(new URL(fileName, SCENARIOS_DIRECTORY));
    scenarios.push(
      ...SCENARIOS.map((scenario) => ({
        ...scenario,
        name: `${path.parse(fileName).name}/${scenario.name}`,
      })),
    );
  }
  return scenarios;
}

/** The runners share one iterator, so each takes the next scenario that has not started. */
async function runScenarios(scenarios, environment) {
  const iterator = scenarios.values();
  async function runRemainingScenarios() {
    for (const scenario of iterator) await runScenario(scenario, environment);
  }
  await Promise.all(Array.from({ length: CONCURRENT_SCENARIO_COUNT }, runRemainingScenarios));
}

/** A failure is reported with a picture of its screen, and the remaining scenarios still run. */
async function runScenario({ name, run, ...phoneOptions }, environment) {
  const phone = await openPhone({ ...environment, ...phoneOptions });
  try {
    await run(phone);
    console.log(`Captured ${name}`);
  } catch (error) {
    console.error(`Scenario ${name} failed: ${error.message}`);
    await phone.capture(`failed-${name.replace('/', '-')}`);
    process.exitCode = 1;
  } finally {
    await phone.close();
  }
}
