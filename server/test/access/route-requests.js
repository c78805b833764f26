/** Builds a valid request for any route from the names of its parameters. */
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { PROPERTY_FIELDS } from '@lindero/dev/testing/fixtures';
import { PROCEDURE_FIELDS } from '@lindero/dev/testing/workflow-fixtures';
import { setUpServer } from '../set-up-server.js';

/** The key in a tenant's `ids` of the `:id` that follows each path segment. */
const ID_KEYS_BY_SEGMENT = {
  users: 'userId',
  properties: 'propertyId',
  documents: 'documentId',
  'document-types': 'typeId',
  procedures: 'procedureId',
  approvals: 'approvalId',
  reviews: 'reviewId',
  review: 'documentId',
};

const ID_KEYS_BY_FIELD = {
  propertyId: 'propertyId',
  typeId: 'typeId',
  documentId: 'documentId',
  documentIds: 'documentId',
  ownerId: 'userId',
  subjectId: 'procedureId',
};

const SAMPLE_VALUES = {
  ...PROPERTY_FIELDS,
  ...PROCEDURE_FIELDS,
  text: 'hola',
  label: 'Local 4',
  concept: 'Derechos',
  amountMxn: '100.00',
  stage: 'en_proceso',
  subjectType: 'procedure',
  isRequired: true,
  defaultLeadDays: [30],
  platform: 'ios',
  token: 'a'.repeat(64),
};
const SAMPLE_OVERRIDES = { 'POST /approvals/:id/decision': { state: 'approved' } };
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Starts a server, and returns it with every route that it registers. */
export async function setUpServerWithRoutes() {
  const routes = [];
  const collectRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', (route) =>
      routes.push({ ...route, name: `${route.method} ${route.url}` }),
    );
  subscribe('fastify.initialization', collectRoutes);
  const server = await setUpServer();
  unsubscribe('fastify.initialization', collectRoutes);
  return { server, routes: routes.filter(({ method }) => method !== 'HEAD') };
}

/** Returns the names of the body or query fields of `route` that hold ids. */
export function listIdFields({ schema }) {
  return Object.keys((schema?.body ?? schema?.querystring)?.shape ?? {}).filter((field) =>
    /Ids?$/.test(field),
  );
}

export function buildPath(route, ids) {
  return route.url.replace(
    /([\w-]+)\/:(\w+)/g,
    (match, segment, parameter) =>
      `${segment}/${ids[parameter] ?? ids[ID_KEYS_BY_SEGMENT[segment]] ?? UNKNOWN_ID}`,
  );
}

/** Every id comes from `ids`, except those of the fields in `idsByField`. */
export function sendRouteRequest(client, route, ids, idsByField = {}) {
  const idEntries = listIdFields(route).map((field) => {
    const id = (idsByField[field] ?? ids)[ID_KEYS_BY_FIELD[field]];
    if (!id) throw new Error(`ID_KEYS_BY_FIELD has no "${field}", which ${route.name} takes`);
    return [field, field.endsWith('Ids') ? [id] : id];
  });
  const path = buildPath(route, ids);
  if (!route.schema?.body)
    return client.sendRequest(route.method, `${path}?${new URLSearchParams(idEntries)}`);
  const body = {
    ...SAMPLE_VALUES,
    ...SAMPLE_OVERRIDES[route.name],
    ...Object.fromEntries(idEntries),
  };
  return client.sendRequest(route.method, path, { body });
}
