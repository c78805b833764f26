import { existsSync } from 'node:fs';
import path from 'node:path';
import { ConfigError } from '@lindero/server/config';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-gpu',
  '--no-first-run',
  '--font-render-hinting=none',
];

/** Launches the headless Chromium that CHROMIUM_PATH names or, without it, the first on PATH. */
export function launchBrowser() {
  return chromium.launch({ executablePath: findExecutablePath(), args: LAUNCH_ARGUMENTS });
}

function findExecutablePath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = configuredPath
    ? [configuredPath]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new ConfigError(
      'Chromium not found: put it on PATH, or set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}
