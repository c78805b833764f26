import { MAX_UPLOAD_BYTES } from '@lindero/domain/uploads';
import { createTestDevice } from '../../../test/support/device/index.js';
import { fillDisk, FULL_DISK_MESSAGE } from '../../../test/support/fullDisk.js';
import { createJpegBytes } from '../../../test/support/uploads.js';
import { FULL_CROP } from './cropGeometry.js';
import { renderDraftFiles } from './draftFiles.js';

const PAGE = { filePath: 'draft/page.jpg', rotationDegrees: 0, crop: FULL_CROP };

let device;

beforeEach(async () => {
  device = createTestDevice();
  await device.files.writeBytes(PAGE.filePath, createJpegBytes());
});

function renderTwoPages({ isSingleDocument = true } = {}) {
  return renderDraftFiles(device, { pages: [PAGE, PAGE], directory: 'draft', isSingleDocument });
}

test('names separate photos by their number and the time in Mexico City', async () => {
  device.now = () => new Date('2027-01-09T01:32:00Z');

  expect(await renderTwoPages({ isSingleDocument: false })).toMatchObject([
    { fileName: 'Foto 1 del 8 ene, 19:32.jpg' },
    { fileName: 'Foto 2 del 8 ene, 19:32.jpg' },
  ]);
});

test('names the photo that cannot be decoded', async () => {
  device.capture.renderJpeg.mockRejectedValue(new Error('Could not load the image'));

  await expect(renderTwoPages()).rejects.toThrow(/^No pudimos abrir la foto 1/);
});

test('asks to remove pages from a PDF above MAX_UPLOAD_BYTES', async () => {
  const padding = Buffer.alloc(MAX_UPLOAD_BYTES / 2);
  const bytes = Buffer.concat([createJpegBytes(), padding, createJpegBytes()]);
  await device.files.writeBytes(PAGE.filePath, bytes);

  await expect(renderTwoPages()).rejects.toThrow(/Quita algunas páginas$/);
});

describe('reports a full disk', () => {
  test('when a JPEG cannot be written', async () => {
    fillDisk(device);
    device.capture.renderJpeg.mockRejectedValue(new Error('Writing image data has failed'));

    await expect(renderTwoPages()).rejects.toThrow(FULL_DISK_MESSAGE);
  });

  test('when a JPEG is truncated without an error', async () => {
    await device.files.writeBytes(PAGE.filePath, createJpegBytes().subarray(0, -2));

    await expect(renderTwoPages()).rejects.toThrow(FULL_DISK_MESSAGE);
  });

  test('when the PDF cannot be written', async () => {
    fillDisk(device);

    await expect(renderTwoPages()).rejects.toThrow(FULL_DISK_MESSAGE);
  });
});
