import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { createPaperworkPdf } from '../../paperwork/pdf.js';
import { createAdmin, createFiledDocument, createProperty } from '../../testing/fixtures.js';

export const LONG_TITLE =
  'Centro Comercial y Corporativo Paseo de los Héroes de la Independencia Nacional, Torre Poniente, Etapa Dos, Planta Baja';
export const LARGE_AMOUNT = '987654321.00';

/** An organization whose one property has a 120-character name and an expired nine-digit licence. */
export async function createLongTextAccount(server) {
  const admin = await createAdmin(server, { displayName: 'María Guadalupe Fernández de Córdova' });
  const property = await createProperty(admin, {
    name: LONG_TITLE,
    street:
      'Prolongación Boulevard Licenciado Adolfo López Mateos Poniente 12450, Col. Lomas del Campestre',
    municipality: 'Dolores Hidalgo Cuna de la Independencia Nacional',
    state: 'Guanajuato',
  });
  const today = getToday(new Date());
  const fields = {
    typeKey: 'licencia_funcionamiento',
    issuedOn: addDays(today, -370),
    expiresOn: addDays(today, -5),
  };
  const extracted = { amountMxn: LARGE_AMOUNT, referenceNumber: 'DGPL/LF/2026/0004417-BIS' };
  const bytes = await createPaperworkPdf({ ...fields, ...extracted, property });
  await createFiledDocument(admin, { ...fields, propertyId: property.id, extracted, bytes });
  return admin;
}
