import { buildClassifierResult } from '@lindero/dev/stand-ins/fixed-classifier';
import { getDocument, uploadDocument } from '@lindero/dev/testing/fixtures';
import { vi } from 'vitest';

/** Uploads a file, lets the classifier of `server` answer `result`, and returns the document. */
export async function uploadWithResult(server, client, result, uploadOptions) {
  await server.runPendingJobs();
  const { id } = await uploadDocument(client, uploadOptions);
  vi.spyOn(server.context.classifier, 'classifyDocument').mockResolvedValueOnce(
    buildClassifierResult(result),
  );
  await server.runPendingJobs();
  return getDocument(client, id);
}
