import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { waitFor } from '@testing-library/react-native';
import { pressControl } from './interactions.js';

/** Uses a child process, because Jest cannot load the native ES modules that draw the photo. */
export async function createPaperworkPhoto(fields) {
  const scriptPath = path.join(__dirname, 'printPaperworkPhoto.mjs');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [scriptPath, JSON.stringify(fields)],
    {
      encoding: 'buffer',
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

/** Returns a JPEG that has a frame header with this size, and no pixel data. */
export function createJpegBytes({ width = 300, height = 400 } = {}) {
  const bytes = Buffer.from('ffd8ffc00011080000000003011100021100031100ffd9', 'hex');
  const heightOffset = 7;
  const widthOffset = 9;
  bytes.writeUInt16BE(height, heightOffset);
  bytes.writeUInt16BE(width, widthOffset);
  return bytes;
}

/** Chooses files through the "Subir" tab. */
export async function uploadFiles(device, bytesByFileName) {
  device.capture.provideFiles(bytesByFileName);
  await pressControl('Subir documento');
  await pressControl('Elegir archivo');
}

/** Resolves to the organization's documents once the server has `expectedCount` of them. */
export function waitForDocuments(account, expectedCount) {
  return waitFor(async () => {
    const { items } = await getSuccessBody(account.get('/documents'));
    expect(items).toHaveLength(expectedCount);
    return items;
  });
}
