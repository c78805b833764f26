import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openConsolePage, writeFileTree } from '../../browser/console-page.js';
import { createManualClock } from '../../stand-ins/manual-clock.js';
import { createAdmin } from '../../testing/fixtures.js';
import { startTestServer } from '../../testing/test-server.js';
import { createSampleUpload } from './sample-data.js';
import { SCENARIOS } from './scenarios.js';

const START_INSTANT = '2027-01-08T15:41:00.000Z';

// The last variant is the one in which the scenarios continue.
const VARIANTS = [
  { suffix: '390', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 1440, height: 900 } },
  { suffix: 'light', colorScheme: 'light', viewport: { width: 1440, height: 900 } },
];
// The narrowest width of each of the stylesheet's three layouts.
const CHECKED_WIDTHS = [390, 860, 1240];

/** Writes console-<page>-<state>-<variant>.png files. Throws when a page overflows horizontally. */
export async function captureConsoleScreenshots({ browser, outputDirectory }) {
  const { files, classifier } = await createSampleUpload();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'lindero-console-'));
  const uploadDirectory = path.join(temporaryDirectory, 'Archivo Altamar');
  await writeFileTree(uploadDirectory, files);
  const server = await startTestServer({ classifier, clock: createManualClock(START_INSTANT) });
  const page = await openConsolePage(browser, server.baseUrl);
  try {
    const admin = await createAdmin(server, { email: 'mariana@altamar.example' });
    const captureState = (name) =>
      captureVariants(page, path.join(outputDirectory, `console-${name}`));
    for (const runScenario of SCENARIOS)
      await runScenario({ page, server, admin, uploadDirectory, captureState });
  } finally {
    await page.close();
    await server.close();
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function captureVariants(page, pathPrefix) {
  await page.waitForLoadState();
  // Keeps a toast from fading between the variants.
  await page.locator('html').evaluate((element) => {
    for (const animation of element.getAnimations({ subtree: true })) animation.pause();
  });
  for (const width of CHECKED_WIDTHS) {
    await page.setViewportSize({ width, height: 900 });
    const scrollWidth = await page.locator('html').evaluate((element) => element.scrollWidth);
    if (scrollWidth > width)
      throw new Error(`${pathPrefix}: scrollWidth ${scrollWidth} exceeds width ${width}`);
  }
  await page.mouse.move(0, 0);
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    // With `fullPage`, a sticky bar would cover the middle of the picture.
    const height = await page.locator('html').evaluate((element) => element.scrollHeight);
    await page.setViewportSize({ ...viewport, height });
    await page.screenshot({ path: `${pathPrefix}-${suffix}.png` });
  }
}
