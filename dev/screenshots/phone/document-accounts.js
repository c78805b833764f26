/** Accounts for the document scenarios, which change data and so cannot share the seed. */
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { createPaperworkPdf } from '../../paperwork/pdf.js';
import { createAdmin, createFiledDocument, createProperty } from '../../testing/fixtures.js';

const LICENCE_VALUES = { amountMxn: '8420.00', referenceNumber: 'LF-2026-04417' };

/** Returns a scenario's `login` for an admin with one property, after `prepare(admin, property, server)`. */
export function createPropertyLogin(prepare, propertyFields) {
  return async (server) => {
    const admin = await createAdmin(server);
    const property = await createProperty(admin, propertyFields);
    await prepare(admin, property, server);
    return admin;
  };
}

export function createLicencePdf(property, daysUntilExpiry = 340) {
  return createPaperworkPdf({ ...getLicenceFields(daysUntilExpiry), ...LICENCE_VALUES, property });
}

export async function fileLicence(client, property, { daysUntilExpiry = 340, ...fields } = {}) {
  const { id } = await createFiledDocument(client, {
    ...getLicenceFields(daysUntilExpiry),
    propertyId: property.id,
    extracted: LICENCE_VALUES,
    bytes: await createLicencePdf(property, daysUntilExpiry),
    ...fields,
  });
  return id;
}

function getLicenceFields(daysUntilExpiry) {
  const expiresOn = addDays(getToday(new Date()), daysUntilExpiry);
  return { typeKey: 'licencia_funcionamiento', issuedOn: addDays(expiresOn, -365), expiresOn };
}
