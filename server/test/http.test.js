import { createApiClient } from '@lindero/dev/testing/api-client';
import { expect, test, vi } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
const anonymous = createApiClient(server);

test('the health check passes while the database answers', async () => {
  expect((await anonymous.get('/health')).status).toBe(200);
});

test('the health check fails when the database does not answer', async () => {
  vi.spyOn(server.context.database, 'checkConnection').mockRejectedValue(
    new Error('No connection'),
  );

  expect((await anonymous.get('/health')).status).toBe(503);
});

test('OpenAPI describes the fields of the streamed upload', async () => {
  const { body } = await anonymous.get('/openapi.json');

  expect(
    body.paths['/documents'].post.requestBody.content['multipart/form-data'].schema.required,
  ).toEqual(['file']);
});

test('an unknown route gets the error format', async () => {
  expect(await anonymous.get('/nada')).toMatchObject({
    status: 404,
    body: { code: 'not_found', message: 'Esta dirección no existe' },
  });
});

test('malformed JSON gets a Spanish message', async () => {
  const response = await server.server.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
    payload: '{',
  });

  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: 'La solicitud no es válida',
  });
});

test('a JSON body above 256 kB gets 413', async () => {
  expect((await anonymous.post('/auth/login', { email: 'a'.repeat(300_000) })).status).toBe(413);
});
