import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/ui/Notice.js';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout.js';
import { useDevice } from '../../../lib/services.js';
import { fitSize, rotateSize } from '../../../lib/uploads/cropGeometry.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { CropFrame } from './CropFrame.js';

// The margins keep the handles' touch targets inside this view and off Android's back gesture.
const HORIZONTAL_MARGIN = SPACING.xxxl;
const VERTICAL_MARGIN = TOUCH_TARGET / 2;

/** Shows a draft's `page` as large as fits, under its crop frame. */
export function PageCropper({ page, onCrop }) {
  const { files } = useDevice();
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [imageSize, setImageSize] = useState(null);
  const [hasLoadError, setHasLoadError] = useState(false);
  const { filePath, rotationDegrees, crop } = page;

  const bounds = {
    width: Math.max(0, viewSize.width - 2 * HORIZONTAL_MARGIN),
    height: Math.max(0, viewSize.height - 2 * VERTICAL_MARGIN),
  };
  const centerBox = ({ width, height }) => ({
    left: (viewSize.width - width) / 2,
    top: (viewSize.height - height) / 2,
    width,
    height,
  });

  return (
    <View style={styles.cropper} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
      <Image
        source={{ uri: files.getUri(filePath) }}
        accessible
        accessibilityLabel="Foto del documento"
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => setImageSize(source)}
        onError={() => setHasLoadError(true)}
        style={[
          styles.image,
          centerBox(rotateSize(bounds, rotationDegrees)),
          { transform: [{ rotate: `${rotationDegrees}deg` }] },
        ]}
      />
      {imageSize && (
        <CropFrame
          crop={crop}
          imageBox={centerBox(fitSize(rotateSize(imageSize, rotationDegrees), bounds))}
          onChange={onCrop}
        />
      )}
      {hasLoadError && (
        <View style={layoutStyles.gutter}>
          <Notice tone="danger" text="Esta foto está dañada y no se puede abrir" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cropper: { flex: 1, justifyContent: 'center' },
  image: { position: 'absolute' },
});
