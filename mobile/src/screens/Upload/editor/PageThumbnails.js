import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText.js';
import { Touchable } from '../../../components/ui/Touchable.js';
import { FIXED_SHAPE_FONT_SCALE, GUTTER, RADIUS, SPACING } from '../../../constants/layout.js';
import { useDevice } from '../../../lib/services.js';
import { createStyles } from '../../../styles/createStyles.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';

const THUMBNAIL_SIZE = 52;
const THUMBNAIL_GAP = SPACING.sm;
const PRECEDING_THUMBNAIL_COUNT = 2;

export function PageThumbnails({ pages, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { files } = useDevice();
  const scrollViewRef = useRef(null);
  const scrollOffset =
    Math.max(0, selectedIndex - PRECEDING_THUMBNAIL_COUNT) * (THUMBNAIL_SIZE + THUMBNAIL_GAP);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {pages.map(({ id, filePath, rotationDegrees }, index) => (
        <Touchable
          key={id}
          role="tab"
          label={`Página ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
        >
          <Image
            source={{ uri: files.getUri(filePath) }}
            cachePolicy="none"
            enforceEarlyResizing
            style={[layoutStyles.fill, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
          />
          <View style={[styles.number, index === selectedIndex && styles.selectedNumber]}>
            <AppText variant="badge" color="onDark" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, gradients }) => ({
  scrollView: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: THUMBNAIL_GAP, paddingHorizontal: GUTTER },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 3,
    borderColor: colors.viewerBackground,
  },
  selectedThumbnail: { borderColor: colors.onDark },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: SPACING.sm,
    backgroundColor: colors.viewerControl,
  },
  selectedNumber: { backgroundColor: gradients.button[0] },
}));
