import { loadFixedLegalSources } from '@lindero/dev/stand-ins/fixed-legal-sources';
import { startTestServer } from '@lindero/dev/testing/test-server';
import { createClassifier } from '@lindero/server/classification/classifier';

export default async function startServers() {
  const standInServer = await startTestServer({ hasWorker: true });
  const readingServer = await startTestServer({ hasWorker: true, classifier: createClassifier() });
  globalThis.testServers = [standInServer, readingServer];
  // The legal repository of readingServer stays empty.
  await loadFixedLegalSources(standInServer.context);
  process.env.STAND_IN_SERVER_URL = standInServer.baseUrl;
  process.env.READING_SERVER_URL = readingServer.baseUrl;
}
