/** Builds a valid request for any route from the names of its parameters. */
import { PROPERTY_FIELDS } from '@lindero/dev/testing/fixtures';
import { buildPath } from '@lindero/dev/testing/route-table';
import { PROCEDURE_FIELDS } from '@lindero/dev/testing/workflow-fixtures';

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

/** Returns the names of the body or query fields of `route` that hold ids. */
export function listIdFields({ schema }) {
  return Object.keys((schema?.body ?? schema?.querystring)?.shape ?? {}).filter((field) =>
    /Ids?$/.test(field),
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
