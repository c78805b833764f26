/**
 * Usage: npm run screenshots -- DIRECTORY [--only PATTERN] [--scale N] [--preview-port PORT]
 *
 * PATTERN selects phone scenarios by `<file>/<name>`, or the web console by `console`. PORT is that
 * of a preview that is already running.
 */
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ConfigError } from '@lindero/server/config';
import { runCommand } from '@lindero/server/run-command';
import { launchBrowser } from '../browser/launch-browser.js';
import { captureConsoleScreenshots } from './console/capture.js';
import { capturePhoneScreenshots } from './phone/capture.js';

await runCommand(async () => {
  const {
    values,
    positionals: [outputDirectory],
  } = parseArgs({
    allowPositionals: true,
    options: {
      scale: { type: 'string', default: '2' },
      only: { type: 'string', default: '' },
      'preview-port': { type: 'string' },
    },
  });
  if (!outputDirectory)
    throw new ConfigError('Usage: npm run screenshots -- DIRECTORY [--only PATTERN]');
  await mkdir(outputDirectory, { recursive: true });

  const pattern = new RegExp(values.only);
  const browser = await launchBrowser();
  try {
    await capturePhoneScreenshots({
      browser,
      outputDirectory,
      pattern,
      scale: Number(values.scale),
      previewPort: values['preview-port'],
    });
    if (pattern.test('console')) await captureConsoleScreenshots({ browser, outputDirectory });
  } finally {
    await browser.close();
  }
});
