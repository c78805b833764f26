/** The server's route table, for the checks and benchmarks that cover every route. */
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

/** The key in `ids` of the `:id` that follows each path segment. */
const ID_KEYS_BY_SEGMENT = {
  users: 'userId',
  properties: 'propertyId',
  documents: 'documentId',
  'document-types': 'typeId',
  procedures: 'procedureId',
  approvals: 'approvalId',
  reviews: 'reviewId',
  review: 'documentId',
  uploads: 'batchId',
  entries: 'entryId',
  sources: 'sourceId',
};
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Returns the `server` that `createServer` resolves to, and the `routes` that it registers. */
export async function collectRoutes(createServer) {
  const routes = [];
  const addRouteHook = ({ fastify }) =>
    fastify.addHook('onRoute', (route) =>
      routes.push({ ...route, name: `${route.method} ${route.url}` }),
    );
  subscribe('fastify.initialization', addRouteHook);
  const server = await createServer();
  unsubscribe('fastify.initialization', addRouteHook);
  return { server, routes: routes.filter(({ method }) => method !== 'HEAD') };
}

/** Replaces each parameter of the route's `url` with its value in `ids`. */
export function buildPath({ url }, ids) {
  return url.replace(
    /([\w-]+)\/:(\w+)/g,
    (match, segment, parameter) =>
      `${segment}/${ids[parameter] ?? ids[ID_KEYS_BY_SEGMENT[segment]] ?? UNKNOWN_ID}`,
  );
}
