import { useState } from 'react';
import { ActionBar } from '../../../components/ActionBar.js';
import { useConfirmDiscard } from '../../../components/ConfirmDialog.js';
import { FullScreenOverlay } from '../../../components/FullScreenOverlay.js';
import { Button } from '../../../components/ui/Button.js';
import { Columns } from '../../../components/ui/Columns.js';
import { SegmentedControl } from '../../../components/ui/SegmentedControl.js';
import { acceptsMultipleDocuments, useTargetDescription } from '../uploadTarget.js';
import { PageCropper } from './PageCropper.js';
import { PageThumbnails } from './PageThumbnails.js';
import { PageTools } from './PageTools.js';
import { useCaptureEditor } from './useCaptureEditor.js';

const GROUPING_OPTIONS = [
  { value: 'single', label: 'Un solo PDF' },
  { value: 'separate', label: 'Por separado' },
];

/** A full-screen overlay on the capture draft. Closes with the uploads that it queued, if any. */
export function CaptureEditor({ onClose }) {
  const confirmDiscard = useConfirmDiscard();
  const editor = useCaptureEditor(onClose);
  const { pages, page, pageIndex, target, isSubmitting } = editor;
  const targetDescription = useTargetDescription(target);

  async function dismissEditor() {
    if (isSubmitting) return;
    const isConfirmed = await confirmDiscard({
      title: pages.length > 1 ? `¿Descartar las ${pages.length} páginas?` : '¿Descartar la foto?',
      message: 'Lo que capturaste no se subirá.',
    });
    if (isConfirmed) editor.discardDraft();
  }

  // The draft is cleared one render before the overlay closes.
  if (!page) return null;
  return (
    <FullScreenOverlay
      title={pages.length > 1 ? `Página ${pageIndex + 1} de ${pages.length}` : 'Ajusta la foto'}
      subtitle={targetDescription || 'Arrastra los bordes si quieres recortar'}
      closeLabel="Cerrar"
      aria-label="Editor de fotos"
      pointerEvents={isSubmitting ? 'box-only' : 'auto'}
      onDismiss={dismissEditor}
    >
      <PageCropper key={page.id} page={page} onCrop={editor.cropPage} />
      {pages.length > 1 && (
        <PageThumbnails pages={pages} selectedIndex={pageIndex} onSelect={editor.selectPage} />
      )}
      <PageTools editor={editor} />
      <EditorActions editor={editor} />
    </FullScreenOverlay>
  );
}

function EditorActions({ editor: { pages, target, isSubmitting, addPages, submitDraft } }) {
  const [grouping, setGrouping] = useState('single');
  const isSingleDocument = grouping === 'single';
  const severalPagesTitle = isSingleDocument ? 'Subir PDF' : `Subir ${pages.length} fotos`;
  return (
    <ActionBar>
      {pages.length > 1 && acceptsMultipleDocuments(target) && (
        <SegmentedControl options={GROUPING_OPTIONS} value={grouping} onChange={setGrouping} />
      )}
      <Columns>
        <Button title="Agregar página" disabled={isSubmitting} onPress={addPages} />
        <Button
          title={pages.length > 1 ? severalPagesTitle : 'Subir foto'}
          variant="filled"
          isLoading={isSubmitting}
          onPress={() => submitDraft({ isSingleDocument })}
        />
      </Columns>
    </ActionBar>
  );
}
