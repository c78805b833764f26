import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { Icon } from '../../components/ui/Icon.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { FileError, FileProgress } from './file/FilePlaceholder.js';
import { FileView } from './file/FileView.js';
import { FullScreenViewer } from './file/FullScreenViewer.js';
import { useDocumentFile, useDownloadState } from './useDownloads.js';

const WINDOW_HEIGHT_RATIO = 0.33;

/** The first page, which a tap opens in full screen. Without the file, it offers a stored version. */
export function DocumentPreview({ document, versions, onOpenVersion }) {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  // Stacked viewers whose files exceed the cache would otherwise evict and download them in a loop.
  const { file, query } = useDocumentFile(document, { enabled: useIsFocused() });
  const storedVersion = useDownloadState(({ filesById }) =>
    versions.find(({ id }) => id in filesById),
  );

  if (!file && query.isError)
    return (
      <FileError query={query}>
        {storedVersion && (
          <Button
            title={`Abrir la versión ${storedVersion.version}`}
            icon="cloud-done-outline"
            onPress={() => onOpenVersion(storedVersion.id)}
          />
        )}
      </FileError>
    );
  if (!file)
    return (
      <View style={[styles.frame, { height }]}>
        <FileProgress documentId={document.id} />
      </View>
    );
  return (
    <Touchable
      label="Ver en pantalla completa"
      onPress={() => openOverlay(FullScreenViewer, { document })}
      style={[styles.frame, { height }]}
    >
      {/* The file's own gestures would compete with the screen's scrolling. */}
      <View style={[StyleSheet.absoluteFill, styles.file]}>
        <FileView file={file} />
      </View>
      <View style={[layoutStyles.center, styles.expandMark]}>
        <Icon name="expand" color="onDark" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.viewerBackground,
  },
  file: { paddingTop: SPACING.lg, pointerEvents: 'none' },
  expandMark: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.viewerControl,
  },
}));
