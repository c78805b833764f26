import { createApiClient } from './client.js';

function createClient(device) {
  return createApiClient({ device, apiUrl: 'https://lindero.example' });
}

/** Rejects like Expo's fetch does on abort: with a plain Error. */
function rejectOnAbort(signal) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Canceled'))),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request with no response in 15 s fails with a retry message', async () => {
  const client = createClient({ fetch: (url, { signal }) => rejectOnAbort(signal) });

  const request = client.post('/auth/login');
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toThrow('El servidor tardó en responder. Inténtalo de nuevo');
});

test("a proxy's HTML error page gives a Spanish message", async () => {
  const client = createClient({
    fetch: async () => ({ status: 502, text: async () => '<h1>Bad Gateway</h1>' }),
  });

  await expect(client.get('/sync')).rejects.toThrow(
    'El servidor no está disponible. Inténtalo de nuevo',
  );
});

test('a slow upload is not aborted while it makes progress', () => {
  const uploadFile = jest.fn(({ signal }) => rejectOnAbort(signal));
  createClient({ uploadFile }).uploadFile('/documents', {});
  const [{ signal, onProgress }] = uploadFile.mock.lastCall;

  jest.advanceTimersByTime(50_000);
  onProgress({ transferredBytes: 1, totalBytes: 2 });
  jest.advanceTimersByTime(50_000);

  expect(signal.aborted).toBe(false);
});
