import { addDays } from '@lindero/domain/calendar-dates';
import { getSuccessBody } from '../../testing/api-client.js';
import {
  createAdmin,
  createColleague,
  createProperty,
  uploadDocument,
} from '../../testing/fixtures.js';
import { createReview } from '../../testing/review-fixtures.js';
import {
  createProcedure,
  requestApproval,
  transitionProcedure,
} from '../../testing/workflow-fixtures.js';

/**
 * Creates the organization of `fixture` (a portfolio.json) through the HTTP API. Returns the client
 * of the user `admin`, and a Map from each property's id to its key.
 */
export async function loadPortfolio(server, fixture, today) {
  const clientsByKey = await createUsers(server, fixture.users);
  const admin = clientsByKey.get('admin');
  const typeIdsByKey = await replaceCatalog(admin, fixture.documentTypes);
  const propertyIdsByKey = new Map();
  for (const { key, archived, ...fields } of fixture.properties) {
    propertyIdsByKey.set(key, (await createProperty(admin, fields)).id);
  }
  const getDate = (dayOffset) => (dayOffset === null ? null : addDays(today, dayOffset));

  for (const {
    propertyKey,
    typeKey,
    issuedInDays,
    expiresInDays,
    amountMxn,
  } of fixture.documents) {
    const { id } = await uploadDocument(admin);
    await getSuccessBody(
      admin.post(`/documents/${id}/confirm`, {
        propertyId: propertyIdsByKey.get(propertyKey),
        typeId: typeIdsByKey.get(typeKey),
        issuedOn: getDate(issuedInDays),
        expiresOn: getDate(expiresInDays),
        hasNoExpiry: expiresInDays === null,
        extracted: { amountMxn: amountMxn?.toFixed(2) ?? null },
      }),
    );
  }
  for (const {
    propertyKey,
    title,
    kind,
    stage,
    ownerKey,
    dueInDays,
    costMxn,
  } of fixture.procedures) {
    const owner = clientsByKey.get(ownerKey);
    const propertyId = propertyIdsByKey.get(propertyKey);
    const { id } = await createProcedure(owner, {
      propertyId,
      title,
      kind,
      dueOn: getDate(dueInDays),
      costMxn: costMxn.toFixed(2),
    });
    await advanceProcedure(owner, id, stage);
  }
  for (const { propertyKey, name, items } of fixture.reviews) {
    await createReview(admin, { propertyId: propertyIdsByKey.get(propertyKey), name, items });
  }
  // An archived property is read-only, so archiving comes last.
  for (const { key } of fixture.properties.filter((property) => property.archived)) {
    await getSuccessBody(
      admin.patch(`/properties/${propertyIdsByKey.get(key)}`, { archived: true }),
    );
  }
  return {
    admin,
    propertyKeysById: new Map(Array.from(propertyIdsByKey, ([key, id]) => [id, key])),
  };
}

async function createUsers(server, users) {
  const { displayName } = users.find((user) => user.key === 'admin');
  const admin = await createAdmin(server, { displayName });
  const clientsByKey = new Map([['admin', admin]]);
  for (const user of users.filter(({ key }) => key !== 'admin')) {
    clientsByKey.set(
      user.key,
      await createColleague(admin, user.role, { displayName: user.displayName }),
    );
  }
  return clientsByKey;
}

/** A default type cannot be deleted, so one that `documentTypes` omits is required for nothing. */
async function replaceCatalog(admin, documentTypes) {
  const { items: defaultTypes } = await getSuccessBody(admin.get('/document-types'));
  for (const { id } of defaultTypes) {
    await getSuccessBody(admin.patch(`/document-types/${id}`, { requiredFor: [], leadDays: null }));
  }
  const typeIdsByKey = new Map();
  for (const { key, ...fields } of documentTypes) {
    const defaultType = defaultTypes.find((type) => type.key === key);
    const request = defaultType
      ? admin.patch(`/document-types/${defaultType.id}`, fields)
      : admin.post('/document-types', fields);
    typeIdsByKey.set(key, (await getSuccessBody(request)).id);
  }
  return typeIdsByKey;
}

async function advanceProcedure(owner, procedureId, stage) {
  if (stage === 'borrador') return;
  await transitionProcedure(owner, procedureId, 'en_proceso');
  if (stage === 'en_aprobacion') await requestApproval(owner, { subjectId: procedureId });
  else if (stage !== 'en_proceso') await transitionProcedure(owner, procedureId, stage);
}
