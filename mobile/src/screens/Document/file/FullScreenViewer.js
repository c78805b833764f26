import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePortfolio } from '../../../api/portfolio.js';
import { HEADER_FONT_SCALE } from '../../../components/HeaderBar.js';
import { OVERLAY_ANIMATION_MS } from '../../../components/Scrim.js';
import { AppText } from '../../../components/ui/AppText.js';
import { IconButton } from '../../../components/ui/IconButton.js';
import { GUTTER, SPACING } from '../../../constants/layout.js';
import { useBackButton } from '../../../lib/useBackButton.js';
import { createStyles } from '../../../styles/createStyles.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { getDocumentHeading } from '../documentSummary.js';
import { useDocumentFile } from '../useDownloads.js';
import { FileError, FileProgress } from './FilePlaceholder.js';
import { FileView } from './FileView.js';
import { ViewerCard } from './ViewerCard.js';

const HEADING_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_FONT_SCALE };

/** An overlay, not a route, so that it opens above a sheet and leaves the sheet's form mounted. */
export function FullScreenViewer({ document, onClose }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { title, subtitle } = getDocumentHeading(document, usePortfolio());
  useBackButton(onClose);
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      onAccessibilityEscape={onClose}
      style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
    >
      <StatusBar style="light" />
      <View style={[layoutStyles.row, styles.header]}>
        <IconButton icon="close" label="Cerrar el archivo" variant="dark" onPress={onClose} />
        <View style={layoutStyles.fill}>
          <AppText variant="rowTitle" color="onDark" role="heading" {...HEADING_TEXT_PROPS}>
            {title}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary" {...HEADING_TEXT_PROPS}>
            {subtitle}
          </AppText>
        </View>
      </View>
      <ViewerContent document={document} />
    </Animated.View>
  );
}

function ViewerContent({ document }) {
  const { file, query } = useDocumentFile(document);
  if (file) return <FileView file={file} isFullScreen />;
  if (!query.isError) return <FileProgress documentId={document.id} />;
  return (
    <ViewerCard>
      <FileError query={query} />
    </ViewerCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  header: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
}));
