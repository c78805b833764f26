import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import cors from '@fastify/cors';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Metro for a development build of the phone app. It owns the terminal's input. */
export function startPhoneBundler({ port, apiUrl, isOnLan }) {
  return startExpo(
    new URL('../mobile', import.meta.url),
    ['--dev-client', isOnLan ? '--lan' : '--localhost', '--port', port],
    {
      stdio: 'inherit',
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
}

export function startPreviewBundler({ port, apiUrl }) {
  return startExpo(new URL('preview', import.meta.url), ['--localhost', '--port', port], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** The phone needs no CORS, so only a server that the preview calls registers it. */
export function allowPreviewOrigin(server, previewPort) {
  const origin = ['localhost', '127.0.0.1'].map((hostname) => `http://${hostname}:${previewPort}`);
  // The plugin's hook runs after authentication, so a 401 would otherwise lack this header.
  server.addHook('onError', async ({ headers }, reply) => {
    if (origin.includes(headers.origin))
      reply.header('access-control-allow-origin', headers.origin);
  });
  return server.register(cors, { origin, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
}

function startExpo(cwd, args, { stdio, env }) {
  // Offline mode keeps the Expo CLI from calling Expo's hosted services.
  const defaults = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdin.isTTY ? '0' : '1',
  };
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd,
    stdio,
    env: { ...defaults, ...process.env, ...env },
  });
}
