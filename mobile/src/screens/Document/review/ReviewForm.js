import { formatDate } from '@lindero/domain/date-formatting';
import { LEASE_TYPE_KEY, OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePortfolio } from '../../../api/portfolio.js';
import { EditorSheet } from '../../../components/EditorSheet.js';
import { useShowToast } from '../../../components/ToastProvider.js';
import { AppText } from '../../../components/ui/AppText.js';
import { Badge } from '../../../components/ui/Badge.js';
import { Checkbox } from '../../../components/ui/Checkbox.js';
import { Notice } from '../../../components/ui/Notice.js';
import { TextField } from '../../../components/ui/TextField.js';
import { SPACING } from '../../../constants/layout.js';
import { SLOT_STATUS_TONES } from '../../../constants/slotStatuses.js';
import { useDevice } from '../../../lib/services.js';
import { useHasLargeText } from '../../../lib/useHasLargeText.js';
import { DiscardDocumentButton } from '../DiscardDocumentButton.js';
import { DateFields } from './DateFields.js';
import { DocumentThumbnail } from './DocumentThumbnail.js';
import { ExtractedFields } from './ExtractedFields.js';
import { ReviewReason } from './ReviewReason.js';
import { SlotFields } from './SlotFields.js';
import { useReviewForm } from './useReviewForm.js';

const TEXTS_BY_MODE = {
  review: {
    title: 'Revisa los datos',
    subtitle: 'Puedes corregir cualquier campo.',
    badge: { text: 'Necesita tu revisión', tone: 'warning', icon: 'help-circle' },
    submitTitle: 'Guardar en el expediente',
    successText: 'Guardado en el expediente',
  },
  verify: {
    title: 'Documento guardado',
    subtitle: 'Puedes corregir cualquier campo.',
    badge: { text: 'Lectura confiable', tone: 'success', icon: 'checkmark-circle' },
    submitTitle: 'Confirmar datos',
    successText: 'Guardado en el expediente',
  },
  edit: {
    title: 'Editar datos',
    subtitle: 'El archivo original no cambia.',
    submitTitle: 'Guardar cambios',
    successText: 'Cambios guardados',
  },
};
const HISTORY_TEXTS = {
  submitTitle: 'Guardar en el historial',
  successText: 'Guardado en el historial',
};

/** `mode` is `review` (not filed yet), `verify` (filed by the server) or `edit`. */
export function ReviewForm({ document, mode, onClose }) {
  const device = useDevice();
  const showToast = useShowToast();
  const { documentTypesById } = usePortfolio();
  const hasLargeText = useHasLargeText();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const getTexts = ({ isHistory }) => ({ ...TEXTS_BY_MODE[mode], ...(isHistory && HISTORY_TEXTS) });

  function handleFiled(filedDocument) {
    device.playSuccessHaptic();
    showToast({ text: getTexts(filedDocument).successText });
    onClose(filedDocument);
  }

  const { form, plan, hasUnsavedChanges, historyProps, cadastralKeyOffer } = useReviewForm(
    document,
    handleFiled,
  );
  const { title, subtitle, badge, submitTitle } = getTexts(plan);
  const documentType = documentTypesById.get(form.values.typeId);
  const isLabelProminent =
    [OTHER_TYPE_KEY, LEASE_TYPE_KEY].includes(documentType?.key) || document.label !== null;
  const labelField = <LabelField documentType={documentType} form={form} />;
  const effectNotice = plan.effect && <EffectNotice {...plan.effect} />;
  // Discarding is the usual answer to a duplicate, so it precedes the fields.
  const isUnfiledDuplicate = mode === 'review' && document.duplicateOfId !== null;
  const discardButton = (
    <DiscardDocumentButton
      document={document}
      variant={isUnfiledDuplicate ? 'tinted' : 'text'}
      size="medium"
      disabled={form.isSubmitting}
      onDiscarded={onClose}
    />
  );

  return (
    <EditorSheet
      title={title}
      subtitle={subtitle}
      leading={<DocumentThumbnail document={document} />}
      headerDetail={badge && <Badge {...badge} style={styles.badge} />}
      form={form}
      hasUnsavedChanges={hasUnsavedChanges}
      submitTitle={submitTitle}
      // The footer does not scroll, so the notice leaves it when the fields need the space.
      footerNotice={!hasLargeText && !isKeyboardVisible && effectNotice}
      onClose={() => onClose(mode === 'review' ? undefined : document)}
    >
      <ReviewReason document={document} />
      {isUnfiledDuplicate && discardButton}
      {plan.canChooseHistory && (
        <HistoryChoice otherVersion={plan.otherVersion} {...historyProps} />
      )}
      <SlotFields document={document} form={form} cadastralKeyOffer={cadastralKeyOffer} />
      {isLabelProminent && labelField}
      <DateFields document={document} documentType={documentType} form={form} />
      <ExtractedFields document={document} documentType={documentType} form={form} />
      {!isLabelProminent && labelField}
      {hasLargeText && effectNotice}
      {mode !== 'edit' && !isUnfiledDuplicate && discardButton}
    </EditorSheet>
  );
}

function LabelField({ documentType, form }) {
  const isRequired = documentType?.key === OTHER_TYPE_KEY;
  const hint = isRequired
    ? 'Así aparecerá en el expediente.'
    : 'Opcional. Con etiqueta se guarda aparte, sin reemplazar al principal.';
  return (
    <TextField
      label="Etiqueta"
      placeholder={isRequired ? 'Por ejemplo, Planos' : 'Por ejemplo, Local 4'}
      footer={<AppText variant="secondary">{hint}</AppText>}
      {...form.getTextFieldProps('label')}
    />
  );
}

function HistoryChoice({ otherVersion, ...checkboxProps }) {
  const dates = [
    otherVersion?.issuedOn && `expedición ${formatDate(otherVersion.issuedOn)}`,
    otherVersion?.expiresOn && `vencimiento ${formatDate(otherVersion.expiresOn)}`,
  ].filter(Boolean);
  const comparison =
    dates.length > 0 ? ` en lugar de la versión ${otherVersion.version} (${dates.join(', ')})` : '';
  return (
    <View>
      <Checkbox label="Guardar en el historial" {...checkboxProps} />
      <AppText variant="secondary">{`Si no lo marcas, esta versión será la actual${comparison}.`}</AppText>
    </View>
  );
}

function EffectNotice({ status, text }) {
  const tone = SLOT_STATUS_TONES[status] ?? 'accent';
  return <Notice tone={tone} icon="arrow-forward-circle" text={text} />;
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
