import {
  getNextStages,
  PROCEDURE_STAGE_LABELS,
  transitionSchema,
} from '@lindero/domain/procedures';
import { useState } from 'react';
import { View } from 'react-native';
import { useProcedure, useTransitionProcedure } from '../../api/procedures.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { Checkbox } from '../../components/ui/Checkbox.js';
import { ChoiceField } from '../../components/ui/ChoiceField.js';
import { NoteField } from '../../components/ui/NoteField.js';
import { Notice } from '../../components/ui/Notice.js';
import { useForm } from '../../lib/useForm.js';
import { useRenewalUpload } from './useRenewalUpload.js';

export function AdvanceStageSheet({ procedureId, onClose }) {
  const { procedure } = useProcedure(procedureId);
  const [initialStage] = useState(procedure.stage);
  const showToast = useShowToast();
  const transitionProcedure = useTransitionProcedure(procedureId);
  const renewalUpload = useRenewalUpload(procedure);
  const [isUploadDeferred, setIsUploadDeferred] = useState(false);
  const stageOptions = getNextStages(initialStage)
    .filter((stage) => stage !== 'cancelado')
    .map((stage) => ({ value: stage, label: PROCEDURE_STAGE_LABELS[stage] }));
  const asksForDocument = (stage) => stage === 'concluido' && renewalUpload !== null;
  const needsUpload = (stage) => asksForDocument(stage) && !isUploadDeferred;

  const form = useForm({
    initialValues: { stage: stageOptions[0]?.value, note: '' },
    schema: transitionSchema,
    async onSubmit({ stage, note }) {
      if (needsUpload(stage) && !(await renewalUpload.startRenewalUpload())) return;
      // Filing the new version links it to the procedure, which changes `updatedAt`.
      const updatedAt = needsUpload(stage) ? undefined : procedure.updatedAt;
      await transitionProcedure.mutateAsync({ stage, note, updatedAt });
      showToast({ text: `El trámite pasó a «${PROCEDURE_STAGE_LABELS[stage]}»` });
      onClose();
    },
  });
  // A colleague can change the stage while the sheet is open.
  const hasConcurrentChange = procedure.stage !== initialStage && !form.isSubmitting;
  const isTransitionAllowed = getNextStages(procedure.stage).includes(form.values.stage);

  return (
    <EditorSheet
      title="Avanzar etapa"
      subtitle={`Etapa actual: ${PROCEDURE_STAGE_LABELS[procedure.stage]}`}
      form={form}
      hasUnsavedChanges={form.values.note !== ''}
      isSaving={transitionProcedure.isPending}
      submitTitle={needsUpload(form.values.stage) ? 'Subir documento y concluir' : 'Cambiar etapa'}
      submitButtonProps={{ disabled: !isTransitionAllowed }}
      onClose={onClose}
    >
      {hasConcurrentChange && (
        <Notice
          tone="warning"
          text={`El trámite ya pasó a «${PROCEDURE_STAGE_LABELS[procedure.stage]}»`}
        />
      )}
      <ChoiceField label="Nueva etapa" options={stageOptions} {...form.getFieldProps('stage')} />
      {asksForDocument(form.values.stage) && (
        <View>
          <Notice
            icon="cloud-upload"
            text={`Sube la nueva versión de «${renewalUpload.documentTitle}» para dejar el expediente al día`}
          />
          <Checkbox
            label="La subiré después"
            value={isUploadDeferred}
            onChange={setIsUploadDeferred}
          />
        </View>
      )}
      <NoteField
        label="Nota (opcional)"
        placeholder="Quedará en el historial del trámite"
        {...form.getFieldProps('note')}
      />
    </EditorSheet>
  );
}
