/**
 * Workbook columns that the exports share. A row has a `documentType` and a `document`, which is
 * null for an empty slot or item.
 */
import { formatDocumentTitle } from '@lindero/domain/documents';
import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { capitalizeText } from '@lindero/domain/text';

export const TITLE_COLUMN = {
  header: 'Documento',
  width: 38,
  getValue: ({ documentType, document }) =>
    documentType && formatDocumentTitle(documentType, document?.label),
};

/** For rows that are slots. */
export const STATUS_COLUMNS = [
  {
    header: 'Estatus',
    width: 13,
    getValue: ({ status }) =>
      status ? capitalizeText(SLOT_STATUS_LABELS[status].singular) : 'No aplica',
  },
  { header: 'Obligatorio', width: 14, getValue: ({ kind }) => (kind === 'required' ? 'Sí' : 'No') },
];

export const DETAIL_COLUMNS = [
  { header: 'Folio', width: 22, getValue: ({ document }) => document?.extracted.referenceNumber },
  { header: 'Versión', type: 'integer', width: 11, getValue: ({ document }) => document?.version },
  { header: 'Expedición', type: 'date', getValue: ({ document }) => document?.issuedOn },
  { header: 'Vencimiento', type: 'date', getValue: getRowExpiry },
];

export function getRowExpiry({ documentType, document }) {
  return document && documentType.expires ? document.expiresOn : null;
}
