import {
  getOutputSize,
  getPixelRectangle,
  rotateSize,
} from '@lindero/mobile/src/lib/uploads/cropGeometry.js';
import { blobs } from './files.js';

/** The browser's file chooser stands in for each picker. Block the site's camera to deny it. */
export const capture = {
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') return { isDenied: true, uris: [] };
    const photos = await chooseFiles({ accept: 'image/*', capture: 'environment' });
    return { isDenied: false, uris: photos.map(blobs.register) };
  },

  async pickPhotos() {
    const photos = await chooseFiles({ accept: 'image/*', multiple: true });
    return { uris: photos.map(blobs.register) };
  },

  takePendingPhotos: async () => [],
  deleteResult() {},

  async pickFiles({ allowsMultiple }) {
    const chosenFiles = await chooseFiles({ multiple: allowsMultiple });
    return chosenFiles.map((file) => ({
      uri: blobs.register(file),
      fileName: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    }));
  },

  async renderJpeg({ uri, rotationDegrees, crop, quality }) {
    const bitmap = await createImageBitmap(blobs.get(uri));
    const rotatedSize = rotateSize(bitmap, rotationDegrees);
    const rectangle = getPixelRectangle(crop, rotatedSize);
    const { width, height } = getOutputSize(rectangle);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.scale(width / rectangle.width, height / rectangle.height);
    context.translate(
      rotatedSize.width / 2 - rectangle.originX,
      rotatedSize.height / 2 - rectangle.originY,
    );
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    return blobs.register(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
};

function chooseFiles(attributes) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
