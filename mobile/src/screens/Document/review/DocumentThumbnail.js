import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useThumbnailUri } from '../../../api/documents.js';
import { useOpenOverlay } from '../../../components/OverlayProvider.js';
import { Icon } from '../../../components/ui/Icon.js';
import { Touchable } from '../../../components/ui/Touchable.js';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { createStyles } from '../../../styles/createStyles.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { FullScreenViewer } from '../file/FullScreenViewer.js';

/** Opens the file. An icon stands in for a thumbnail that is absent, loading or unreachable. */
export function DocumentThumbnail({ document }) {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const { data: uri } = useThumbnailUri(document);
  return (
    <Touchable
      label="Ver el archivo"
      onPress={() => openOverlay(FullScreenViewer, { document })}
      style={[layoutStyles.center, styles.thumbnail]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          contentPosition="top"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="document-text-outline" size={26} color="textSecondary" />
      )}
      <View style={styles.expandMark}>
        <Icon name="expand" size={11} color="onDark" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  thumbnail: {
    width: 58,
    height: 74,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.input,
  },
  expandMark: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.viewerControl,
  },
}));
