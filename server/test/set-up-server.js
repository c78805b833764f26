import { createManualClock } from '@lindero/dev/stand-ins/manual-clock';
import { startTestServer } from '@lindero/dev/testing/test-server';
import { afterAll, beforeEach } from 'vitest';

/** Noon on 8 January 2027 in Mexico City. */
export const START_INSTANT = '2027-01-08T18:00:00.000Z';
export const MS_PER_DAY = 86_400_000;

/** Starts one server for the calling test file. Its `clock` is at START_INSTANT in every test. */
export async function setUpServer(options) {
  const clock = createManualClock(START_INSTANT);
  const server = await startTestServer({ clock, ...options });
  beforeEach(() => clock.setTime(START_INSTANT));
  afterAll(() => server.close());
  return { ...server, clock };
}
