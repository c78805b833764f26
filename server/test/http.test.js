import { createApiClient } from '@lindero/dev/testing/api-client';
import { createAdmin, createProperty } from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test, vi } from 'vitest';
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

describe('a signed-in request', () => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  test('can be a DELETE with a JSON content type and no body', async () => {
    const headers = { 'content-type': 'application/json' };

    expect((await admin.sendRequest('DELETE', '/chat/copilot', { headers })).status).toBe(204);
  });

  test('without a body gets the message of its first missing field', async () => {
    expect((await admin.post('/properties')).body.message).toBe('Escribe el nombre del inmueble');
  });

  test('with a body that is not an object gets a Spanish message', async () => {
    expect((await admin.post('/properties', [])).body.message).toBe('La solicitud no es válida');
  });

  test('with an invalid parameter gets a message that names it', async () => {
    expect((await admin.get('/documents?state=x')).body.message).toBe(
      'El dato «state» no es válido',
    );
  });

  test('uses the defaults of empty parameters', async () => {
    await createProperty(admin);

    expect((await admin.get('/properties?archived=&limit=')).body.items).toHaveLength(1);
  });
});
