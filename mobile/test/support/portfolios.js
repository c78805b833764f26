/** An in-memory portfolio for unit tests. The id of each document type is its key. */
import { DEFAULT_DOCUMENT_TYPES, DEFAULT_LEAD_DAYS } from '@lindero/domain/document-types';
import { buildPortfolio } from '@lindero/domain/portfolio';
import { EMPTY_SNAPSHOT } from '@lindero/domain/snapshot';

const TODAY = '2027-01-08';
const PROPERTIES = [
  { id: 'plaza', name: 'Plaza Los Fresnos' },
  { id: 'torre', name: 'Torre Niza' },
].map((property) => ({ ...property, type: 'comercial', archived: false, slotOverrides: [] }));

/** By default, the confirmed and current predial of the property `plaza`. */
export function buildDocument(fields) {
  return {
    id: 'first',
    propertyId: 'plaza',
    typeId: 'predial',
    label: null,
    state: 'filed',
    version: 1,
    isHistory: false,
    issuedOn: null,
    expiresOn: '2027-12-31',
    mimeType: 'application/pdf',
    hasPreview: false,
    confirmedAt: `${TODAY}T18:00:00Z`,
    deletedAt: null,
    ...fields,
  };
}

export function buildPortfolioWithDocuments(documents) {
  const snapshot = {
    ...EMPTY_SNAPSHOT,
    organization: { defaultLeadDays: DEFAULT_LEAD_DAYS },
    documentTypes: DEFAULT_DOCUMENT_TYPES.map((type, position) => ({
      ...type,
      id: type.key,
      position,
    })),
    properties: PROPERTIES,
    documents,
  };
  return buildPortfolio(snapshot, TODAY);
}
