import { randomUUID } from 'node:crypto';
import { countDaysBetween, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { isTypeRequired } from '@lindero/domain/slots';
import { listDocumentTypes } from '@lindero/server/modules/document-types/service';
import { confirmDocument } from '@lindero/server/modules/documents/filing-service';
import { buildStorageKey } from '@lindero/server/modules/documents/storage-keys';
import { createDocument } from '@lindero/server/modules/documents/upload-service';
import { createPaperworkPdf } from '../paperwork/pdf.js';

const BASE_AMOUNTS = {
  escritura: 9_000_000,
  predial: 24_000,
  poliza_seguro: 42_000,
  contrato_arrendamiento: 28_000,
  avaluo: 11_000_000,
};
const BASE_FEE = 5200;

/** The slots that are not simply current. Each entry lists the days until expiry of its versions. */
const EXPIRY_OFFSETS = {
  'Plaza Los Fresnos': {
    proteccion_civil: [-12],
    licencia_funcionamiento: [-345, 20],
    predial: [],
  },
  'Nave Apodaca 2': { poliza_seguro: [30], uso_suelo: [52] },
  'Torre Niza': { avaluo: [75], poliza_seguro: [-120, 245] },
  'Local Chapalita': { licencia_funcionamiento: [53], contrato_arrendamiento: [84] },
  'Terreno El Marqués': { uso_suelo: [] },
  'Sucursal Del Valle': { poliza_seguro: [-3], proteccion_civil: [7] },
  'Bodega Tultitlán': { licencia_funcionamiento: [-41], uso_suelo: [] },
  'Departamento Condesa': { contrato_arrendamiento: [26] },
  'Plaza Montejo': { poliza_seguro: [30], proteccion_civil: [] },
  'Local Cumbres': { poliza_seguro: [30] },
  'Terreno Tulum': { predial: [], uso_suelo: [] },
  'Nave Silao': { proteccion_civil: [68] },
  'Sucursal Campestre': { licencia_funcionamiento: [], proteccion_civil: [], poliza_seguro: [] },
};

/** Returns the current documents, keyed by `<property name>/<type key>`. */
export async function seedDocuments({ timeline, users, properties }) {
  const documentTypes = await listDocumentTypes(timeline.getContext(0), users.admin);
  const uploaders = Object.values(users);
  const documents = {};
  let serialNumber = 0;
  for (const property of Object.values(properties)) {
    for (const documentType of documentTypes) {
      const defaultOffsets = isTypeRequired(property, documentType)
        ? [95 + ((serialNumber * 37) % 260)]
        : [];
      for (const expiryOffset of EXPIRY_OFFSETS[property.name]?.[documentType.key] ??
        defaultOffsets) {
        serialNumber += 1;
        const fields = buildFields(timeline, {
          property,
          documentType,
          expiryOffset,
          serialNumber,
        });
        const uploader = uploaders[serialNumber % uploaders.length];
        documents[`${property.name}/${documentType.key}`] = await filePaperwork(
          timeline,
          uploader,
          documentType,
          fields,
        );
      }
    }
  }
  await uploadUnmatchedLicence(timeline, users.member);
  return documents;
}

function buildFields(timeline, { property, documentType, expiryOffset, serialNumber }) {
  const typeKey = documentType.key;
  const { year } = splitCalendarDate(timeline.getDate(0));
  const datesByType = {
    escritura: { issuedOn: timeline.getDate(-900 - serialNumber * 11), expiresOn: null },
    predial: { issuedOn: `${year}-01-01`, expiresOn: `${year}-12-31` },
  };
  const baseAmount = BASE_AMOUNTS[typeKey] ?? BASE_FEE;
  return {
    typeKey,
    property,
    ...(datesByType[typeKey] ?? {
      issuedOn: timeline.getDate(expiryOffset - 365),
      expiresOn: timeline.getDate(expiryOffset),
    }),
    amountMxn: `${baseAmount + (baseAmount / 100) * ((serialNumber * 29) % 90)}.00`,
    referenceNumber: `${typeKey.slice(0, 2).toUpperCase()}-${40_000 + serialNumber * 173}`,
  };
}

async function filePaperwork(timeline, uploader, documentType, fields) {
  const { property, issuedOn, expiresOn, amountMxn, referenceNumber } = fields;
  const context = timeline.getContext(
    Math.max(-720, countDaysBetween(timeline.getDate(0), issuedOn)),
  );
  const { id } = await uploadPaperwork(context, uploader, fields, 'bulk');
  return confirmDocument(context, uploader, id, {
    propertyId: property.id,
    typeId: documentType.id,
    issuedOn,
    expiresOn,
    extracted: { amountMxn, referenceNumber },
  });
}

/** Its address is not in the portfolio, so the classifier leaves it in "Por revisar". */
function uploadUnmatchedLicence(timeline, uploader) {
  const property = {
    street: 'Av. Patria 640',
    municipality: 'Tlaquepaque',
    state: 'Jalisco',
    postalCode: '45580',
  };
  const fields = {
    typeKey: 'licencia_funcionamiento',
    property,
    issuedOn: timeline.getDate(-6),
    expiresOn: timeline.getDate(359),
    amountMxn: '7310.00',
    referenceNumber: 'LI-90214',
  };
  return uploadPaperwork(timeline.getContext(0), uploader, fields, 'phone');
}

async function uploadPaperwork(context, uploader, fields, origin) {
  const id = randomUUID();
  const storageKey = buildStorageKey(uploader.orgId, id);
  const storedFile = await context.storage.writeFile(storageKey, [
    await createPaperworkPdf(fields),
  ]);
  const fileName = `${fields.typeKey.replace('_', '-')}-${fields.issuedOn.slice(0, 4)}.pdf`;
  return createDocument(
    context,
    uploader,
    { id, storageKey, fileName, mimeType: 'application/pdf', ...storedFile },
    { origin },
  );
}
