import {
  formatDocumentTitle,
  getFilingErrors,
  isOlderDocument,
  isSameSeries,
} from '@lindero/domain/documents';
import { isTypeRequired, SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import {
  getDocumentHeading,
  getDocumentStatus,
  listVersions,
} from '../../../lib/documentSummary.js';

const FUTURE_VERBS = {
  change: 'pasará',
  remain: 'seguirá',
  replace: 'Reemplazará',
  add: 'Se agregará',
};
const PAST_VERBS = { change: 'pasó', remain: 'sigue', replace: 'Reemplazó', add: 'Se agregó' };

/**
 * Predicts what confirming `document` with `fields` does. `historyChoice` is the user's answer to
 * "Guardar en el historial", or null before they give one. Returns:
 * - `otherVersion`: the version that is current when `document` is not, if any.
 * - `canChooseHistory` and `isHistory`: whether the question applies, and its answer.
 * - `effect`: `{ text, status }`, or null if `fields` are incomplete or change no slot. `status` is
 *   the slot's new status, or null when the document does not become current.
 */
export function planFiling({ document, fields, historyChoice, portfolio }) {
  const otherVersion = listVersions(fields, portfolio).find(
    (other) => other.id !== document.id && !other.isHistory,
  );
  const isCorrection = document.version !== null && isSameSeries(document, otherVersion ?? fields);
  const isSuperseded = isCorrection && otherVersion?.version > document.version;
  const wasHistory = isCorrection && document.isHistory;
  const isOlder = otherVersion !== undefined && isOlderDocument(fields, otherVersion);
  const canChooseHistory = !isSuperseded && (isOlder || wasHistory);
  const isHistoryByDefault = isCorrection ? wasHistory : isOlder;
  const isHistory = canChooseHistory ? (historyChoice ?? isHistoryByDefault) : wasHistory;

  const plan = { otherVersion, canChooseHistory, isHistory };
  const errors = getFilingErrors(fields, portfolio.documentTypesById.get(fields.typeId));
  if (Object.keys(errors).length > 0) return { ...plan, effect: null };

  const effect =
    isHistory || isSuperseded
      ? describeHistoryEffect(otherVersion)
      : describeSlotEffect({ document, fields, otherVersion, isCorrection, portfolio });
  if (document.version === null || isCorrection) return { ...plan, effect };
  const { title, subtitle } = getDocumentHeading(document, portfolio);
  const origin = fields.propertyId === document.propertyId ? title : subtitle;
  return { ...plan, effect: { ...effect, text: `Saldrá de ${origin}. ${effect.text}` } };
}

function describeHistoryEffect(otherVersion) {
  const text = otherVersion
    ? `La versión ${otherVersion.version} seguirá siendo la actual`
    : 'Quedará en el historial, sin ser la versión actual';
  return { text, status: null };
}

function describeSlotEffect({ document, fields, otherVersion, isCorrection, portfolio }) {
  const documentType = portfolio.documentTypesById.get(fields.typeId);
  const property = portfolio.propertiesById.get(fields.propertyId);
  const title = formatDocumentTitle(documentType, fields.label);
  const status = getDocumentStatus(fields, portfolio);
  const statusLabel = SLOT_STATUS_LABELS[status].singular;
  const currentStatus =
    isCorrection && document.state === 'filed' ? getDocumentStatus(document, portfolio) : null;
  // The server filed it, and the user has not yet been told what that did.
  const isAlreadyApplied = currentStatus === status && !document.confirmedAt;
  const verbs = isAlreadyApplied ? PAST_VERBS : FUTURE_VERBS;
  const describeChange = (previousStatus) =>
    previousStatus === status
      ? `El estado de ${title} ${verbs.remain} siendo «${statusLabel}»`
      : `El estado de ${title} ${verbs.change} de ${SLOT_STATUS_LABELS[previousStatus].singular} a ${statusLabel}`;

  if (currentStatus && !isAlreadyApplied)
    return currentStatus === status ? null : { status, text: describeChange(currentStatus) };
  if (otherVersion) {
    const change = describeChange(getDocumentStatus(otherVersion, portfolio));
    return { status, text: `${verbs.replace} la versión ${otherVersion.version}. ${change}` };
  }
  if (fields.label === null && isTypeRequired(property, documentType))
    return { status, text: describeChange('faltante') };
  return { status, text: `${verbs.add} a «Otros documentos» con estado ${statusLabel}` };
}
