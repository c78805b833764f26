import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../../components/ActionBar.js';
import { useConfirm } from '../../../components/ConfirmDialog.js';
import { HEADER_FONT_SCALE } from '../../../components/HeaderBar.js';
import { AppText } from '../../../components/ui/AppText.js';
import { Button } from '../../../components/ui/Button.js';
import { Columns } from '../../../components/ui/Columns.js';
import { IconButton } from '../../../components/ui/IconButton.js';
import { SegmentedControl } from '../../../components/ui/SegmentedControl.js';
import { GUTTER, SPACING } from '../../../constants/layout.js';
import { useBackButton } from '../../../lib/useBackButton.js';
import { createStyles } from '../../../styles/createStyles.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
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
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const confirm = useConfirm();
  const editor = useCaptureEditor(onClose);
  const { pages, page, pageIndex, isSubmitting } = editor;

  async function confirmDiscard() {
    if (isSubmitting) return;
    const isConfirmed = await confirm({
      title: pages.length > 1 ? `¿Descartar las ${pages.length} páginas?` : '¿Descartar la foto?',
      message: 'Lo que capturaste no se subirá.',
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Descartar',
      cancelTitle: 'Seguir editando',
    });
    if (isConfirmed) editor.discardDraft();
  }
  useBackButton(confirmDiscard);

  // The draft is cleared one render before the overlay closes.
  if (!page) return null;
  return (
    <View
      role="dialog"
      aria-label="Editor de fotos"
      aria-modal
      pointerEvents={isSubmitting ? 'box-only' : 'auto'}
      onAccessibilityEscape={confirmDiscard}
      style={[styles.editor, { paddingTop: top }]}
    >
      <StatusBar style="light" />
      <EditorHeader editor={editor} onClose={confirmDiscard} />
      <PageCropper key={page.id} page={page} onCrop={editor.cropPage} />
      {pages.length > 1 && (
        <PageThumbnails pages={pages} selectedIndex={pageIndex} onSelect={editor.selectPage} />
      )}
      <PageTools editor={editor} />
      <EditorActions editor={editor} />
    </View>
  );
}

function EditorHeader({ editor: { pages, pageIndex, target }, onClose }) {
  const styles = useStyles();
  const subtitle = useTargetDescription(target) || 'Arrastra los bordes si quieres recortar';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_FONT_SCALE };
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Cerrar" variant="dark" onPress={onClose} />
      <View style={layoutStyles.fill}>
        <AppText variant="title" role="heading" color="onDark" {...textProps}>
          {pages.length > 1 ? `Página ${pageIndex + 1} de ${pages.length}` : 'Ajusta la foto'}
        </AppText>
        <AppText variant="secondary" color="onDarkSecondary" {...textProps}>
          {subtitle}
        </AppText>
      </View>
    </View>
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

const useStyles = createStyles(({ colors }) => ({
  editor: { flex: 1, backgroundColor: colors.viewerBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
  },
}));
