import { ACCEPTED_MIME_TYPES } from '@lindero/domain/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getOutputSize, getPixelRectangle } from '../lib/uploads/cropGeometry.js';
import { presentSystemView } from './appState.js';

const MAX_SELECTED_PHOTO_COUNT = 40;
// `allowsEditing` stays off, because on iOS it crops to a square.
const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const CAMERA_DENIAL = { isDenied: true, uris: [] };

/** Every URI is a file in the cache. A picker that the user cancels gives an empty list. */
export const capture = {
  /** Resolves to `{ isDenied, uris }`. */
  takePhoto: () => presentSystemView(openCamera),

  /** Resolves to `{ uris }`. The system's photo picker needs no permission. */
  async pickPhotos() {
    const result = await presentSystemView(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_SELECTED_PHOTO_COUNT,
      }),
    );
    return { uris: listUris(result) };
  },

  /** Resolves to the URIs that a picker returned after Android had destroyed the activity. */
  takePendingPhotos: async () => listUris(await ImagePicker.getPendingResultAsync()),

  /** Resolves to a list of `{ uri, fileName, mimeType, sizeBytes }`. */
  async pickFiles({ allowsMultiple }) {
    const { assets } = await presentSystemView(() =>
      getDocumentAsync({ type: [...ACCEPTED_MIME_TYPES, 'image/heif'], multiple: allowsMultiple }),
    );
    // A document provider can omit both `mimeType` and `size`.
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? 'application/octet-stream',
      sizeBytes: new File(uri).size,
    }));
  },

  /** Rotates, crops and scales down the image at `uri`, and resolves to the URI of a JPEG. */
  async renderJpeg({ uri, rotationDegrees, crop, quality }) {
    // The crop uses the size that the rotation really gave, which iOS rounds down.
    const rotatedImage = await renderImage(uri, (context) =>
      rotationDegrees === 0 ? context : context.rotate(rotationDegrees),
    );
    const rectangle = getPixelRectangle(crop, rotatedImage);
    const image = await renderImage(rotatedImage, (context) =>
      context.crop(rectangle).resize(getOutputSize(rectangle)),
    );
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    // A bitmap takes tens of megabytes, so the next page cannot wait for garbage collection.
    rotatedImage.release();
    image.release();
    return result.uri;
  },

  /** Deletes the file at a `uri` that another method returned. The user's original stays. */
  deleteResult: (uri) => new File(uri).delete(),
};

async function openCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return CAMERA_DENIAL;
  try {
    return { isDenied: false, uris: listUris(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)) };
  } catch (error) {
    // Before Android 10, the launch also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return CAMERA_DENIAL;
    throw error;
  }
}

async function renderImage(source, addTransformations) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await addTransformations(context).renderAsync();
  } finally {
    context.release();
  }
}

function listUris(pickerResult) {
  return (pickerResult?.assets ?? []).map((asset) => asset.uri);
}
