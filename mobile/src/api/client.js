import { onlineManager } from '@tanstack/react-query';
import {
  createOfflineError,
  createStatusError,
  createStorageError,
  createTransportError,
  parseResponse,
} from './errors.js';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

/** The app's only HTTP client. Every method rejects with an ApiError. */
export function createApiClient({ device, apiUrl, token, onUnauthorized }) {
  const authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {};

  /** Calls `send(signal, restartTimeout)`, and aborts it after `timeoutMs` or on `callerSignal`. */
  async function sendWithTimeout(send, timeoutMs, callerSignal) {
    if (!onlineManager.isOnline()) throw createOfflineError();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    const restartTimeout = () => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    };
    callerSignal?.addEventListener('abort', abortRequest);
    if (callerSignal?.aborted) abortRequest();

    try {
      const response = await send(controller.signal, restartTimeout);
      if (response.status === 401) onUnauthorized?.();
      return response;
    } catch {
      throw createTransportError(controller.signal);
    } finally {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendJson(method, path, body) {
    const headers = {
      ...authorizationHeaders,
      ...(body && { 'Content-Type': 'application/json' }),
    };
    const { status, text } = await sendWithTimeout(async (signal) => {
      const response = await device.fetch(`${apiUrl}${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
        signal,
      });
      return { status: response.status, text: await response.text() };
    }, REQUEST_TIMEOUT_MS);
    return parseResponse(status, text);
  }

  /** A transfer can take minutes, so it times out only when it stops making progress. */
  function transferFile(transfer, path, { headers, onProgress, signal: callerSignal, ...options }) {
    const send = (signal, restartTimeout) =>
      transfer({
        ...options,
        url: `${apiUrl}${path}`,
        headers: { ...authorizationHeaders, ...headers },
        signal,
        onProgress(progress) {
          restartTimeout();
          onProgress?.(progress);
        },
      });
    return sendWithTimeout(send, TRANSFER_IDLE_TIMEOUT_MS, callerSignal);
  }

  return {
    get: (path, parameters) => sendJson('GET', `${path}${formatQueryString(parameters)}`),
    // Android's HTTP client needs a body for these three methods.
    post: (path, body = {}) => sendJson('POST', path, body),
    put: (path, body = {}) => sendJson('PUT', path, body),
    patch: (path, body = {}) => sendJson('PATCH', path, body),
    delete: (path) => sendJson('DELETE', path),

    /** `options` are `{ filePath, mimeType, parameters, headers?, onProgress?, signal? }`. */
    async uploadFile(path, options) {
      const { status, body } = await transferFile(device.uploadFile, path, options);
      return parseResponse(status, body);
    },

    /** `options` are `{ filePath, onProgress?, signal? }`. The file appears only when complete. */
    async downloadFile(path, options) {
      const { status } = await transferFile(device.downloadFile, path, options).catch((error) => {
        // The native download rejects in the same way for a lost connection and a failed write.
        const isWriteFailure = error.code === 'unreachable' && device.files.isDiskFull();
        throw isWriteFailure ? createStorageError(error) : error;
      });
      if (status >= 300) throw createStatusError(status);
    },
  };
}

function formatQueryString(parameters = {}) {
  const entries = Object.entries(parameters).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  const pairs = entries.map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}
