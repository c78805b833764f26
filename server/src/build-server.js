import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerConsole } from './console/console-plugin.js';
import { registerApiRoutes } from './http/api-routes.js';
import { handleError, handleUnknownRoute } from './http/error-handler.js';
import { acceptEmptyBodies } from './http/json-body.js';
import { registerOpenApi } from './http/openapi.js';
import { limitRequestRate } from './http/rate-limit.js';

const MAX_BODY_BYTES = 256 * 1024;
// Long enough for a 25 MB upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 20 * 60_000;

// Helmet's defaults include upgrade-insecure-requests, which breaks the console over plain http.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
};

export async function buildServer(context) {
  const server = Fastify({
    loggerInstance: context.logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.decorateRequest('actor', null);
  acceptEmptyBodies(server);

  await server.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await limitRequestRate(server);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: 16_384,
    globalDecompression: false,
  });
  await server.register(multipart);
  await server.register(registerConsole, { context, prefix: '/console' });
  await registerOpenApi(server);
  await server.register(registerApiRoutes, { context });
  return server;
}
