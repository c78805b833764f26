/**
 * Makes a missing or empty body the same as `{}`. Many clients send a JSON content type with every
 * request, and Fastify would refuse their DELETE.
 */
export function acceptEmptyBodies(server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
  server.addHook('preValidation', (request, reply, done) => {
    request.body ??= {};
    done();
  });
}
