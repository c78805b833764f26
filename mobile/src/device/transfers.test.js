import { File, UploadType } from 'expo-file-system';
import { files } from './files.js';
import { downloadFile, uploadFile } from './transfers.js';

const DOWNLOAD = { url: 'https://lindero.example/file', filePath: 'session/user/deed.pdf' };

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('session');
});

function mockDownload(error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    file.write('content');
    if (error) throw error;
  });
}

test('an upload is multipart, with the field name that the API expects', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, body: '{}' });

  await uploadFile({ url: 'https://lindero.example/documents', filePath: 'uploads/1.pdf' });

  expect(upload.mock.lastCall[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
  });
});

test('a complete download appears at its path', async () => {
  mockDownload();

  await downloadFile(DOWNLOAD);

  expect(await files.readText(DOWNLOAD.filePath)).toBe('content');
});

test('an interrupted download leaves no partial file', async () => {
  mockDownload(new Error('Connection reset'));

  await expect(downloadFile(DOWNLOAD)).rejects.toThrow('Connection reset');

  expect(files.exists(DOWNLOAD.filePath)).toBe(false);
});

test.each(['response has status 401', 'response has status: 401'])(
  'the native error "%s" becomes a status',
  async (message) => {
    mockDownload(new Error(`Unable to download a file: ${message}`));

    expect(await downloadFile(DOWNLOAD)).toEqual({ status: 401 });
  },
);
