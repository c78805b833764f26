import { groupRows, indexById, listChangedRows } from './collections.js';
import { createSlotBuilder, createStatusCounter, sumStatusCounts } from './slots.js';
import { isPurged } from './trash.js';

/** Returns `properties`, each with its `statusCounts` on `today`, and `slots` built on first use. */
export function attachSlots({ properties, documents, ...catalog }) {
  const filedDocuments = documents.filter((document) => document.state === 'filed');
  const documentsByPropertyId = groupRows(filedDocuments, (document) => document.propertyId);
  const buildSlots = createSlotBuilder(catalog);
  const countStatuses = createStatusCounter(catalog);
  return properties.map((property) => {
    const propertyDocuments = documentsByPropertyId.get(property.id) ?? [];
    let slots;
    return {
      ...property,
      statusCounts: countStatuses(property, propertyDocuments),
      get slots() {
        slots ??= buildSlots(property, propertyDocuments);
        return slots;
      },
    };
  });
}

/**
 * Returns the view of `snapshot` on `today` that screens, reports and the assistant read.
 * `properties`, `slots`, `procedures` and `statusCounts` exclude archived properties; the maps by
 * id include them. `documents` has every state, and the documents in Papelera too.
 * With `previousPortfolio`, the result is the same, but unchanged properties keep their slots.
 */
export function buildPortfolio(snapshot, today, previousPortfolio = null) {
  const { organization, users } = snapshot;
  // The change feed reports a deletion, but not the purge that follows it.
  const documents = snapshot.documents.filter((document) => !isPurged(document, today));
  const documentTypes = [...snapshot.documentTypes].sort(
    (first, second) => first.position - second.position,
  );
  const allProperties = refreshSlots({ snapshot, documentTypes, today }, previousPortfolio);
  const propertiesById = indexById(allProperties);
  const properties = allProperties.filter((property) => !property.archived);
  let documentsById;
  let slots;
  return {
    snapshot,
    today,
    organization,
    users,
    usersById: indexById(users),
    documentTypes,
    documentTypesById: indexById(documentTypes),
    properties,
    archivedProperties: allProperties.filter((property) => property.archived),
    propertiesById,
    documents,
    // Both are built on first use, because the property list needs neither.
    get slots() {
      // Several times faster than flatMap at tens of thousands of slots.
      slots ??= [].concat(...properties.map((property) => property.slots));
      return slots;
    },
    get documentsById() {
      documentsById ??= indexById(documents);
      return documentsById;
    },
    procedures: snapshot.procedures.filter(
      (procedure) => !propertiesById.get(procedure.propertyId).archived,
    ),
    proceduresById: indexById(snapshot.procedures),
    statusCounts: sumStatusCounts(properties),
  };
}

function refreshSlots({ snapshot, documentTypes, today }, previousPortfolio) {
  const { properties, documents, organization } = snapshot;
  const catalog = { documentTypes, defaultLeadDays: organization.defaultLeadDays, today };
  if (!hasSameRules(previousPortfolio, snapshot, today))
    return attachSlots({ ...catalog, properties, documents });

  const previousSnapshot = previousPortfolio.snapshot;
  const changedIds = new Set([
    ...listChangedRows(previousSnapshot.properties, properties).map(({ id }) => id),
    ...listChangedRows(previousSnapshot.documents, documents).map(({ propertyId }) => propertyId),
  ]);
  const rebuiltProperties = indexById(
    attachSlots({
      ...catalog,
      properties: properties.filter(({ id }) => changedIds.has(id)),
      documents: documents.filter(({ propertyId }) => changedIds.has(propertyId)),
    }),
  );
  return properties.map(
    ({ id }) => rebuiltProperties.get(id) ?? previousPortfolio.propertiesById.get(id),
  );
}

function hasSameRules(portfolio, { documentTypes, organization }, today) {
  return (
    portfolio?.today === today &&
    portfolio.snapshot.documentTypes === documentTypes &&
    String(portfolio.organization.defaultLeadDays) === String(organization.defaultLeadDays)
  );
}
