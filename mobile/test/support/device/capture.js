/** Pickers that the user cancels, unless a test calls the matching `provide` function first. */
export function createCaptureStandIn({ blobs }) {
  const registerBytes = (bytes) => blobs.register(new Blob([bytes]));
  const capture = {
    takePhoto: jest.fn(async () => ({ isDenied: false, uris: [] })),
    pickPhotos: jest.fn(async () => ({ uris: [] })),
    takePendingPhotos: jest.fn(async () => []),
    pickFiles: jest.fn(async () => []),
    renderJpeg: jest.fn(async ({ uri }) => uri),
    deleteResult: jest.fn(),

    provideCameraPhoto: (bytes) =>
      capture.takePhoto.mockResolvedValueOnce({ isDenied: false, uris: [registerBytes(bytes)] }),
    provideGalleryPhotos: (photos) =>
      capture.pickPhotos.mockResolvedValueOnce({ uris: photos.map(registerBytes) }),
    providePendingPhoto: (bytes) =>
      capture.takePendingPhotos.mockResolvedValueOnce([registerBytes(bytes)]),
    provideFiles: (bytesByFileName) =>
      capture.pickFiles.mockResolvedValueOnce(
        Object.entries(bytesByFileName).map(([fileName, bytes]) => ({
          uri: registerBytes(bytes),
          fileName,
          mimeType: 'application/pdf',
          sizeBytes: bytes.length,
        })),
      ),
  };
  return capture;
}
