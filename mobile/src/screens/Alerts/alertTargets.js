const TARGET_ROUTES = {
  document: { name: 'Document', idParameter: 'documentId' },
  procedure: { name: 'Procedure', idParameter: 'procedureId' },
  approval: { name: 'Approval', idParameter: 'approvalId' },
  group: { name: 'AlertGroup', idParameter: 'groupKey' },
};

/** Returns the route `{ name, params }` of an alert's target. Any other `type` leads to the inbox. */
export function getTargetRoute({ type, id }) {
  const route = TARGET_ROUTES[type];
  return route ? { name: route.name, params: { [route.idParameter]: id } } : { name: 'Alerts' };
}
