import { formatLeadDays } from '@lindero/domain/alerts';
import { formatDate } from '@lindero/domain/date-formatting';
import { EXTRACTED_FIELDS, formatExtractedValue } from '@lindero/domain/document-fields';
import { formatMxn } from '@lindero/domain/money';
import { PROCEDURE_KIND_LABELS, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { ROLE_LABELS } from '@lindero/domain/roles';
import { formatList } from '@lindero/domain/text';

const formatBoolean = (value) => (value ? 'Sí' : 'No');
const formatPropertyType = (type) => PROPERTY_TYPE_LABELS[type];
const formatDocument = (id, { documentsById }) =>
  documentsById.get(id)?.fileName ?? 'Documento eliminado';

/** Each audited field's label, and the `format(value, portfolio)` of a value that is not text. */
const AUDITED_FIELDS = {
  name: { label: 'Nombre' },
  street: { label: 'Calle y número' },
  municipality: { label: 'Municipio o alcaldía' },
  state: { label: 'Estado' },
  postalCode: { label: 'Código postal' },
  cadastralKey: { label: 'Clave catastral' },
  type: { label: 'Tipo de inmueble', format: formatPropertyType },
  archived: { label: 'Archivado', format: formatBoolean },
  displayName: { label: 'Nombre' },
  role: { label: 'Rol', format: (role) => ROLE_LABELS[role] },
  active: { label: 'Cuenta', format: (isActive) => (isActive ? 'Activa' : 'Desactivada') },
  keywords: { label: 'Palabras clave', format: formatList },
  requiredFor: {
    label: 'Obligatorio para',
    format: (types) => formatList(types.map(formatPropertyType)),
  },
  expires: { label: 'Vence', format: formatBoolean },
  leadDays: { label: 'Días de aviso', format: formatLeadDays },
  defaultLeadDays: { label: 'Días de aviso', format: formatLeadDays },
  propertyId: {
    label: 'Inmueble',
    format: (id, { propertiesById }) => propertiesById.get(id).name,
  },
  typeId: {
    label: 'Tipo de documento',
    format: (id, { documentTypesById }) => documentTypesById.get(id).name,
  },
  label: { label: 'Etiqueta' },
  issuedOn: { label: 'Expedición', format: formatDate },
  expiresOn: { label: 'Vencimiento', format: formatDate },
  hasNoExpiry: { label: 'Sin vencimiento', format: formatBoolean },
  isHistory: { label: 'En el historial', format: formatBoolean },
  title: { label: 'Título' },
  kind: { label: 'Tipo de trámite', format: (kind) => PROCEDURE_KIND_LABELS[kind] },
  stage: { label: 'Etapa', format: (stage) => PROCEDURE_STAGE_LABELS[stage] },
  ownerId: { label: 'Responsable', format: (id, { usersById }) => usersById.get(id).displayName },
  dueOn: { label: 'Fecha límite', format: formatDate },
  costMxn: { label: 'Costo', format: formatMxn },
  approvedAmountMxn: { label: 'Importe aprobado', format: formatMxn },
  authority: { label: 'Autoridad' },
  referenceNumber: { label: 'Folio' },
  documentId: { label: 'Documento', format: formatDocument },
  documentIds: {
    label: 'Documentos',
    format: (ids, portfolio) => formatList(ids.map((id) => formatDocument(id, portfolio))),
  },
  done: { label: 'Revisado', format: formatBoolean },
};

/**
 * Returns audited `changes` in Spanish as `{ label, oldText, newText }`; an empty value is ''.
 * `portfolio` supplies the names of ids. Fields that users never see are omitted.
 */
export function describeChanges(changes, portfolio) {
  return changes.flatMap(({ field, oldValue, newValue }) => {
    if (field === 'extracted') return describeExtractedChanges(oldValue ?? {}, newValue);
    if (!(field in AUDITED_FIELDS)) return [];
    const { label, format = String } = AUDITED_FIELDS[field];
    const formatValue = (value) => (value === null ? '' : format(value, portfolio));
    return { label, oldText: formatValue(oldValue), newText: formatValue(newValue) };
  });
}

function describeExtractedChanges(oldFields, newFields) {
  return Object.keys(newFields)
    .map((key) => {
      const formatValue = (value) => (value ? formatExtractedValue(key, value) : '');
      const label = EXTRACTED_FIELDS[key]?.label ?? 'Otro dato';
      return { label, oldText: formatValue(oldFields[key]), newText: formatValue(newFields[key]) };
    })
    .filter(({ oldText, newText }) => oldText !== newText);
}
