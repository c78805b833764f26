import rateLimit from '@fastify/rate-limit';

const REQUEST_RATE_LIMIT = { max: 60_000, timeWindow: '1 minute' };

/** Limits the requests of each address. A route's `config.rateLimit` adds a limit of its own. */
export async function limitRequestRate(server) {
  // The plugin's global limit would miss unknown routes and the requests that fail authentication.
  await server.register(rateLimit, { global: false });
  const countRequest = server.createRateLimit(REQUEST_RATE_LIMIT);
  server.addHook('onRequest', async (request, reply) => {
    const { isExceeded, max, ttlInSeconds } = await countRequest(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw Object.assign(new Error(`${request.ip} exceeded ${max} requests`), { statusCode: 429 });
  });
}
