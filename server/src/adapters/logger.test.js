import { expect, test } from 'vitest';
import { createLogger } from './logger.js';

test('logs each error of an AggregateError', () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(JSON.parse(line)) });

  logger.error({ err: new AggregateError([new Error('Connection lost')], 'The run failed') });

  expect(lines).toMatchObject([{ err: { errors: [{ message: 'Connection lost' }] } }]);
});
