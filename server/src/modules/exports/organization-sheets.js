import { APPROVAL_STATE_LABELS } from '@lindero/domain/approvals';
import { getToday } from '@lindero/domain/calendar-dates';
import { indexById } from '@lindero/domain/collections';
import { PROCEDURE_KIND_LABELS, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { ROLE_LABELS } from '@lindero/domain/roles';

const NAME_WIDTH = 36;
const DOCUMENT_STATE_LABELS = {
  processing: 'En lectura',
  needs_review: 'Por revisar',
  filed: 'Versión actual',
  superseded: 'Versión anterior',
  failed: 'Dañado',
};

// The property import recognizes these headers.
const PROPERTY_COLUMNS = [
  { header: 'Nombre', width: NAME_WIDTH, getValue: ({ name }) => name },
  { header: 'Calle y número', width: NAME_WIDTH, getValue: ({ street }) => street },
  {
    header: 'Municipio o alcaldía',
    width: NAME_WIDTH,
    getValue: ({ municipality }) => municipality,
  },
  { header: 'Estado', getValue: ({ state }) => state },
  { header: 'Código postal', getValue: ({ postalCode }) => postalCode },
  { header: 'Tipo', getValue: ({ type }) => PROPERTY_TYPE_LABELS[type] },
  { header: 'Clave catastral', width: NAME_WIDTH, getValue: ({ cadastralKey }) => cadastralKey },
  { header: 'Archivado', getValue: ({ archived }) => (archived ? 'Sí' : 'No') },
];

const USER_COLUMNS = [
  { header: 'Nombre', width: NAME_WIDTH, getValue: ({ displayName }) => displayName },
  { header: 'Correo', width: NAME_WIDTH, getValue: ({ email }) => email },
  { header: 'Rol', getValue: ({ role }) => ROLE_LABELS[role] },
  { header: 'Cuenta', getValue: ({ active }) => (active ? 'Activa' : 'Desactivada') },
];

/** Returns the sheets for `createWorkbook` of the result of `fetchOrganizationTables`. */
export function buildOrganizationSheets(tables, entryPathsByStorageKey) {
  const namedRowsById = indexById([...tables.properties, ...tables.documentTypes, ...tables.users]);
  const createNameColumn = (header, idField) => ({
    header,
    width: NAME_WIDTH,
    getValue(row) {
      const namedRow = namedRowsById.get(row[idField]);
      return namedRow?.name ?? namedRow?.displayName;
    },
  });
  return [
    { name: 'Inmuebles', rows: tables.properties, columns: PROPERTY_COLUMNS },
    {
      name: 'Documentos',
      rows: tables.documents,
      columns: listDocumentColumns(createNameColumn, entryPathsByStorageKey),
    },
    { name: 'Trámites', rows: tables.procedures, columns: listProcedureColumns(createNameColumn) },
    {
      name: 'Aprobaciones',
      rows: tables.approvals,
      columns: listApprovalColumns(createNameColumn),
    },
    { name: 'Usuarios', rows: tables.users, columns: USER_COLUMNS },
  ];
}

function listDocumentColumns(createNameColumn, entryPathsByStorageKey) {
  return [
    createNameColumn('Inmueble', 'propertyId'),
    createNameColumn('Tipo de documento', 'typeId'),
    { header: 'Etiqueta', getValue: ({ label }) => label },
    {
      header: 'Situación',
      getValue: ({ state, deletedAt }) =>
        deletedAt ? 'En la papelera' : DOCUMENT_STATE_LABELS[state],
    },
    { header: 'Versión', type: 'integer', getValue: ({ version }) => version },
    { header: 'Expedición', type: 'date', getValue: ({ issuedOn }) => issuedOn },
    { header: 'Vencimiento', type: 'date', getValue: ({ expiresOn }) => expiresOn },
    { header: 'Importe', type: 'amount', getValue: ({ extracted }) => extracted.amountMxn },
    { header: 'Folio', getValue: ({ extracted }) => extracted.referenceNumber },
    createNameColumn('Subido por', 'uploadedBy'),
    { header: 'Nombre original', width: NAME_WIDTH, getValue: ({ fileName }) => fileName },
    {
      header: 'Archivo',
      width: 2 * NAME_WIDTH,
      getValue: ({ storageKey }) =>
        entryPathsByStorageKey.get(storageKey) ?? 'No se encontró el archivo',
    },
  ];
}

function listProcedureColumns(createNameColumn) {
  return [
    createNameColumn('Inmueble', 'propertyId'),
    { header: 'Título', width: NAME_WIDTH, getValue: ({ title }) => title },
    { header: 'Tipo de trámite', getValue: ({ kind }) => PROCEDURE_KIND_LABELS[kind] },
    { header: 'Etapa', width: NAME_WIDTH, getValue: ({ stage }) => PROCEDURE_STAGE_LABELS[stage] },
    createNameColumn('Responsable', 'ownerId'),
    { header: 'Fecha límite', type: 'date', getValue: ({ dueOn }) => dueOn },
    { header: 'Costo', type: 'amount', getValue: ({ costMxn }) => costMxn },
  ];
}

function listApprovalColumns(createNameColumn) {
  return [
    createNameColumn('Inmueble', 'propertyId'),
    { header: 'Asunto', width: NAME_WIDTH, getValue: ({ subjectTitle }) => subjectTitle },
    { header: 'Importe', type: 'amount', getValue: ({ amountMxn }) => amountMxn },
    createNameColumn('Solicitó', 'requestedBy'),
    { header: 'Fecha', type: 'date', getValue: ({ requestedAt }) => getToday(requestedAt) },
    { header: 'Resultado', getValue: ({ state }) => APPROVAL_STATE_LABELS[state] },
    createNameColumn('Resolvió', 'decidedBy'),
    { header: 'Nota', width: NAME_WIDTH, getValue: ({ note }) => note },
  ];
}
