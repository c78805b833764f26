import { getToday } from '@lindero/domain/calendar-dates';
import { attachSlots } from '@lindero/domain/portfolio';
import { RequestError } from '../../errors.js';
import { reconcilePropertyAlerts } from '../alerts/reconciliation.js';
import { listFieldChanges, recordAuditEvent } from '../audit/service.js';
import { fetchDocumentType } from '../document-types/repository.js';
import { assertTypeCanBeRequired } from '../document-types/service.js';
import {
  fetchProperty,
  fetchPropertyPage,
  fetchSlotInputs,
  insertProperty,
  updateProperty,
} from './repository.js';

export function listProperties(context, actor, filters) {
  return context.database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    const page = await fetchPropertyPage(transaction, actor.orgId, filters);
    return { ...page, items: await loadSlots(context, transaction, actor.orgId, page.items) };
  });
}

export function getProperty(context, actor, propertyId) {
  return context.database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    const property = await fetchProperty(transaction, actor.orgId, propertyId);
    return loadPropertyDetail(context, transaction, property);
  });
}

export function createProperty(context, actor, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const property = await insertProperty(transaction, {
      ...fields,
      orgId: actor.orgId,
      updatedAt: context.clock.now(),
    });
    await recordAuditEvent(context, transaction, actor, {
      action: 'property.created',
      subjectId: property.id,
      propertyId: property.id,
      summary: `Creó el inmueble ${property.name}`,
    });
    return loadPropertyDetail(context, transaction, property);
  });
}

/** `fields.archived` archives or restores the property. */
export function editProperty(context, actor, propertyId, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const previousProperty = await fetchProperty(transaction, actor.orgId, propertyId);
    const changes = listFieldChanges(previousProperty, fields);
    if (changes.length === 0) return loadPropertyDetail(context, transaction, previousProperty);
    if (fields.archived !== false) assertPropertyIsWritable(previousProperty);

    const property = await updateProperty(transaction, actor.orgId, propertyId, {
      ...fields,
      updatedAt: context.clock.now(),
    });
    await recordAuditEvent(context, transaction, actor, {
      ...describeEdit(previousProperty, property),
      subjectId: propertyId,
      propertyId,
      changes,
    });
    if (property.archived !== previousProperty.archived) {
      await reconcilePropertyAlerts(context, transaction, { orgId: actor.orgId, propertyId });
    }
    return loadPropertyDetail(context, transaction, property);
  });
}

/** `override` is `{ isRequired, reason }`, or null to follow the catalog again. */
export function setSlotOverride(context, actor, { propertyId, typeId, override }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const previousProperty = await fetchWritableProperty(transaction, actor.orgId, propertyId);
    const documentType = await fetchDocumentType(transaction, actor.orgId, typeId);
    if (override?.isRequired) assertTypeCanBeRequired(documentType);

    const slotOverrides = previousProperty.slotOverrides.filter((other) => other.typeId !== typeId);
    if (override) slotOverrides.push({ typeId, ...override });
    const property = await updateProperty(transaction, actor.orgId, propertyId, {
      slotOverrides,
      updatedAt: context.clock.now(),
    });
    await recordAuditEvent(context, transaction, actor, {
      action: 'property.slot_changed',
      subjectId: propertyId,
      propertyId,
      summary: describeOverride(documentType, override),
    });
    return loadPropertyDetail(context, transaction, property);
  });
}

/** Throws 404 for an unknown property and 409 for an archived one. */
export async function fetchWritableProperty(transaction, orgId, propertyId) {
  const property = await fetchProperty(transaction, orgId, propertyId);
  assertPropertyIsWritable(property);
  return property;
}

function assertPropertyIsWritable(property) {
  if (property.archived) {
    throw new RequestError(
      409,
      'property_archived',
      'El inmueble está archivado. Restáuralo para hacer cambios',
    );
  }
}

async function loadPropertyDetail(context, transaction, property) {
  const [detail] = await loadSlots(context, transaction, property.orgId, [property]);
  return detail;
}

async function loadSlots({ clock }, transaction, orgId, properties) {
  const inputs = await fetchSlotInputs(
    transaction,
    orgId,
    properties.map(({ id }) => id),
  );
  return attachSlots({ ...inputs, properties, today: getToday(clock.now()) });
}

function describeEdit(previousProperty, { name, archived }) {
  if (archived) return { action: 'property.archived', summary: `Archivó el inmueble ${name}` };
  if (previousProperty.archived)
    return { action: 'property.restored', summary: `Restauró el inmueble ${name}` };
  return { action: 'property.updated', summary: `Editó el inmueble ${name}` };
}

function describeOverride({ name }, override) {
  if (override === null) return `Restableció el requisito de ${name}`;
  return override.isRequired
    ? `Marcó ${name} como obligatorio`
    : `Marcó ${name} como «No aplica»: ${override.reason}`;
}
