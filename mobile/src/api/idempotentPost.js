import { useState } from 'react';
import { useDevice } from '../lib/services.js';

/**
 * Returns the `sendRequest` of a mutation that creates a row at `path`. Sending the same fields
 * after a failure repeats the row's `id`, so a lost response cannot lead to a duplicate.
 */
export function useIdempotentPost(path) {
  const device = useDevice();
  const [idsByBody] = useState(() => new Map());
  return async function sendRequest(api, fields) {
    const body = JSON.stringify(fields);
    if (!idsByBody.has(body)) idsByBody.set(body, device.generateId());
    const response = await api.post(path, { ...fields, id: idsByBody.get(body) });
    idsByBody.delete(body);
    return response;
  };
}
