import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from './schemas.js';

/** Serves the description of every route registered after this call at /openapi.json. */
export async function registerOpenApi(server) {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lindero API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: describeRoute,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}

/** A route that streams its request declares `streamedBody`, which Fastify does not validate. */
function describeRoute({ schema: { streamedBody, ...schema } = {}, ...route }) {
  const response = { ...schema.response, default: errorSchema };
  return jsonSchemaTransform({
    ...route,
    schema: { ...schema, body: schema.body ?? streamedBody, response },
  });
}
