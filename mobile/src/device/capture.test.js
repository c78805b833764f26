import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { appState } from './appState.js';
import { capture } from './capture.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const CANCELED_RESULT = { canceled: true, assets: null };

describe('takePhoto', () => {
  test('returns the URI of the photo', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///photo.jpg' }] });

    expect(await capture.takePhoto()).toEqual({ isDenied: false, uris: ['file:///photo.jpg'] });
  });

  test('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await capture.takePhoto()).toEqual({ isDenied: true, uris: [] });
  });

  test('reports a permission that is denied during the launch', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await capture.takePhoto()).toEqual({ isDenied: true, uris: [] });
  });

  test('counts as a system view while it is pending', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce(CANCELED_RESULT);

    const photoPromise = capture.takePhoto();

    expect(appState.isSystemViewOpen()).toBe(true);
    await photoPromise;
  });
});

test('pickPhotos returns no URIs when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(CANCELED_RESULT);

  expect(await capture.pickPhotos()).toEqual({ uris: [] });
});

test.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
  'takePendingPhotos returns no URIs for the result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result);

    expect(await capture.takePendingPhotos()).toEqual([]);
  },
);

test('pickFiles completes a result that has no size and no MIME type', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///copy', name: 'predial' }] });
  File.mockImplementationOnce(() => ({ size: 120 }));

  expect(await capture.pickFiles({ allowsMultiple: true })).toEqual([
    {
      uri: 'file:///copy',
      fileName: 'predial',
      mimeType: 'application/octet-stream',
      sizeBytes: 120,
    },
  ]);
});

describe('renderJpeg', () => {
  const crop = { left: 0.5, top: 0, right: 1, bottom: 1 };
  let context;
  let image;

  beforeEach(async () => {
    image = {
      width: 3000,
      height: 4000,
      saveAsync: jest.fn(async () => ({ uri: 'file:///result.jpg' })),
      release: jest.fn(),
    };
    context = {
      rotate: jest.fn().mockReturnThis(),
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    await capture.renderJpeg({
      uri: 'file:///photo.heic',
      rotationDegrees: 90,
      crop,
      quality: 0.8,
    });
  });

  test('crops in pixels of the rotated image', () => {
    expect(context.crop).toHaveBeenCalledWith({
      originX: 1500,
      originY: 0,
      width: 1500,
      height: 4000,
    });
  });

  test('limits the long edge to 2,400 px', () => {
    expect(context.resize).toHaveBeenCalledWith({ width: 900, height: 2400 });
  });

  test('saves a JPEG', () => {
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });
});
