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

/**
 * Each audited field's label, and the `format(value)` of a value that is not text. A field that
 * `holdsIds` has one id or an array of them.
 */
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
  propertyId: { label: 'Inmueble', holdsIds: true },
  typeId: { label: 'Tipo de documento', holdsIds: true },
  label: { label: 'Etiqueta' },
  issuedOn: { label: 'Expedición', format: formatDate },
  expiresOn: { label: 'Vencimiento', format: formatDate },
  hasNoExpiry: { label: 'Sin vencimiento', format: formatBoolean },
  isHistory: { label: 'En el historial', format: formatBoolean },
  title: { label: 'Título' },
  kind: { label: 'Tipo de trámite', format: (kind) => PROCEDURE_KIND_LABELS[kind] },
  stage: { label: 'Etapa', format: (stage) => PROCEDURE_STAGE_LABELS[stage] },
  ownerId: { label: 'Responsable', holdsIds: true },
  dueOn: { label: 'Fecha límite', format: formatDate },
  costMxn: { label: 'Costo', format: formatMxn },
  approvedAmountMxn: { label: 'Importe aprobado', format: formatMxn },
  authority: { label: 'Autoridad' },
  referenceNumber: { label: 'Folio' },
  documentId: { label: 'Documento', holdsIds: true },
  documentIds: { label: 'Documentos', holdsIds: true },
  done: { label: 'Revisado', format: formatBoolean },
};

export function listReferencedIds(changes) {
  return changes
    .filter(({ field }) => AUDITED_FIELDS[field]?.holdsIds)
    .flatMap(({ oldValue, newValue }) => [oldValue, newValue].flat())
    .filter((id) => id !== null);
}

/**
 * Returns audited `changes` in Spanish as `{ label, oldText, newText }`; an empty value is ''.
 * `namesById` names the ids of `listReferencedIds`. Fields that users never see are omitted.
 */
export function describeChanges(changes, namesById) {
  return changes.flatMap(({ field, oldValue, newValue }) => {
    if (field === 'extracted') return describeExtractedChanges(oldValue ?? {}, newValue);
    if (!(field in AUDITED_FIELDS)) return [];
    const auditedField = AUDITED_FIELDS[field];
    return {
      label: auditedField.label,
      oldText: formatFieldValue(auditedField, oldValue, namesById),
      newText: formatFieldValue(auditedField, newValue, namesById),
    };
  });
}

function formatFieldValue({ holdsIds, format = String }, value, namesById) {
  if (value === null) return '';
  if (!holdsIds) return format(value);
  // Of the rows that an id can name, only a document is ever removed.
  return formatList([value].flat().map((id) => namesById.get(id) ?? 'Documento eliminado'));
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
