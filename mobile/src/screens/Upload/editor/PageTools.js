import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../../components/ConfirmDialog.js';
import { AppText } from '../../../components/ui/AppText.js';
import { Icon } from '../../../components/ui/Icon.js';
import { Touchable } from '../../../components/ui/Touchable.js';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../../constants/layout.js';
import { FULL_CROP, isFullCrop } from '../../../lib/uploads/cropGeometry.js';

/** The actions on the selected page. `editor` is the result of `useCaptureEditor`. */
export function PageTools({ editor }) {
  const confirm = useConfirm();
  const { pages, page, pageIndex, source } = editor;
  const hasSeveralPages = pages.length > 1;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `¿Quitar la página ${pageIndex + 1}?`,
      message: 'Las demás páginas se conservan.',
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Quitar página',
    });
    if (isConfirmed) editor.removePage();
  }

  return (
    <View style={styles.toolbar}>
      <ToolButton title="Girar" icon="refresh" onPress={editor.rotatePage} />
      <ToolButton
        title="Sin recorte"
        icon="scan-outline"
        disabled={isFullCrop(page.crop)}
        onPress={() => editor.cropPage(FULL_CROP)}
      />
      {hasSeveralPages ? (
        <>
          <ToolButton
            title="Antes"
            label="Mover la página antes"
            icon="arrow-back"
            disabled={pageIndex === 0}
            onPress={() => editor.movePage(pageIndex - 1)}
          />
          <ToolButton
            title="Después"
            label="Mover la página después"
            icon="arrow-forward"
            disabled={pageIndex === pages.length - 1}
            onPress={() => editor.movePage(pageIndex + 1)}
          />
          <ToolButton title="Quitar" icon="trash-outline" onPress={confirmRemoval} />
        </>
      ) : (
        <ToolButton
          title={source === 'camera' ? 'Repetir' : 'Cambiar'}
          icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
          onPress={editor.replacePage}
        />
      )}
    </View>
  );
}

function ToolButton({ title, label = title, icon, ...touchableProps }) {
  return (
    <Touchable label={label} style={styles.tool} {...touchableProps}>
      <Icon name={icon} size={22} color="onDark" />
      <AppText
        variant="badge"
        color="onDark"
        isCentered
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'center', padding: SPACING.xs },
  tool: { flex: 1, maxWidth: 96, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
