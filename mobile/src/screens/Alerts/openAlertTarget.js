const TARGET_ROUTES = {
  document: { name: 'Document', idParameter: 'documentId' },
  procedure: { name: 'Procedure', idParameter: 'procedureId' },
  approval: { name: 'Approval', idParameter: 'approvalId' },
  group: { name: 'AlertGroup', idParameter: 'groupKey' },
};

/** Opens the subject of an inbox row or of a push. Any other `type` opens the inbox. */
export function openAlertTarget(navigation, { type, id }) {
  const route = TARGET_ROUTES[type];
  if (route) navigation.navigate(route.name, { [route.idParameter]: id });
  else navigation.navigate('Alerts');
}
