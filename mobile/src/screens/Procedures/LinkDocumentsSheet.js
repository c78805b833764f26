import { procedureChangesSchema } from '@lindero/domain/procedures';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { useEditProcedure, useProcedure } from '../../api/procedures.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { Checkbox } from '../../components/ui/Checkbox.js';
import { getDocumentHeading } from '../../lib/documentSummary.js';
import { useForm } from '../../lib/useForm.js';
import { useStartUpload } from '../Upload/useStartUpload.js';

export function LinkDocumentsSheet({ procedureId, onClose }) {
  const portfolio = usePortfolio();
  const { procedure } = useProcedure(procedureId);
  const [initialIds] = useState(procedure.documentIds);
  const editProcedure = useEditProcedure(procedureId);
  const startUpload = useStartUpload();
  const form = useForm({
    initialValues: { documentIds: initialIds },
    schema: procedureChangesSchema,
    async onSubmit({ documentIds: selectedIds }) {
      // Only the user's own changes are applied, so a colleague's concurrent links survive.
      const addedIds = selectedIds.filter((id) => !initialIds.includes(id));
      const removedIds = initialIds.filter((id) => !selectedIds.includes(id));
      const documentIds = [...procedure.documentIds, ...addedIds].filter(
        (id) => !removedIds.includes(id),
      );
      await editProcedure.mutateAsync({ documentIds, updatedAt: procedure.updatedAt });
      onClose();
    },
  });
  const { documentIds } = form.values;
  const options = useMemo(
    () => listDocumentOptions(portfolio, procedure.propertyId, initialIds),
    [portfolio, procedure.propertyId, initialIds],
  );

  function setIsLinked(documentId, isLinked) {
    const otherIds = documentIds.filter((id) => id !== documentId);
    form.setFieldValue('documentIds', isLinked ? [...otherIds, documentId] : otherIds);
  }

  async function uploadDocument() {
    const document = await startUpload({ propertyId: procedure.propertyId });
    if (document?.propertyId === procedure.propertyId) setIsLinked(document.id, true);
  }

  return (
    <EditorSheet
      title="Vincular documentos"
      subtitle={portfolio.propertiesById.get(procedure.propertyId).name}
      form={form}
      submitTitle="Guardar vínculos"
      submitButtonProps={{ disabled: options.length === 0 }}
      onClose={onClose}
    >
      <View>
        {options.map(({ id, label }) => (
          <Checkbox
            key={id}
            label={label}
            value={documentIds.includes(id)}
            onChange={(isLinked) => setIsLinked(id, isLinked)}
          />
        ))}
      </View>
      {options.length === 0 && (
        <EmptyState
          icon="folder-open-outline"
          title="El expediente está vacío"
          message="Sube un documento de este inmueble para poder vincularlo."
        />
      )}
      <Button
        title="Subir un documento"
        icon="cloud-upload-outline"
        size="medium"
        onPress={uploadDocument}
      />
    </EditorSheet>
  );
}

/** Returns the property's current documents, and the earlier versions among `linkedIds`. */
function listDocumentOptions(portfolio, propertyId, linkedIds) {
  return portfolio.documents
    .filter((document) => document.propertyId === propertyId && !document.deletedAt)
    .filter(({ id, state }) => state === 'filed' || linkedIds.includes(id))
    .map((document) => {
      const { title } = getDocumentHeading(document, portfolio);
      const label =
        document.state === 'superseded' ? `${title} (versión ${document.version})` : title;
      return { id: document.id, label };
    })
    .sort((first, second) => first.label.localeCompare(second.label, 'es'));
}
