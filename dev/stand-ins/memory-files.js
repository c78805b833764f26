/**
 * The phone's `files`, `uploadFile` and `downloadFile` over Blobs in memory, for the tests and the
 * preview. `createUri(blob)` returns a new URI. `blobs.register` gives a URI to content outside the
 * document directory, such as a picker's result, and `blobs.get` returns the content of a URI.
 */
export function createFileStandIns({ fetch, createUri }) {
  const blobsByUri = new Map();
  const urisByPath = new Map();

  function registerBlob(blob) {
    const uri = createUri(blob);
    blobsByUri.set(uri, blob);
    return uri;
  }

  function readBlob(path) {
    if (!urisByPath.has(path)) throw new Error(`No file at path "${path}"`);
    return blobsByUri.get(urisByPath.get(path));
  }

  async function linkUri(uri, path) {
    if (!blobsByUri.has(uri)) throw new Error(`No file at URI "${uri}"`);
    urisByPath.set(path, uri);
  }

  const listPaths = (directory) =>
    [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  const files = {
    getUri: (path) => urisByPath.get(path),
    exists: (path) => urisByPath.has(path),
    getSize: (path) => (urisByPath.has(path) ? readBlob(path).size : 0),
    readText: async (path) => readBlob(path).text(),
    readBytes: async (path) => new Uint8Array(await readBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) => linkUri(registerBlob(new Blob([bytes])), path),
    writeText: (path, text) => linkUri(registerBlob(new Blob([text])), path),
    copyFrom: linkUri,
    moveFrom: linkUri,
    isDiskFull: () => false,
    listDirectory: async (directory) => [
      ...new Set(
        listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0]),
      ),
    ],
    async deleteFile(path) {
      urisByPath.delete(path);
    },
    async deleteDirectory(directory) {
      for (const path of listPaths(directory)) urisByPath.delete(path);
    },
  };

  async function uploadFile({ url, filePath, parameters, headers, onProgress, signal }) {
    const blob = readBlob(filePath);
    const body = new FormData();
    for (const [name, value] of Object.entries(parameters)) body.append(name, value);
    body.append('file', blob, filePath.split('/').at(-1));
    onProgress({ transferredBytes: Math.floor(blob.size / 2), totalBytes: blob.size });
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  }

  async function downloadFile({ url, filePath, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    const blob = await response.blob();
    if (response.ok) urisByPath.set(filePath, registerBlob(blob));
    return { status: response.status };
  }

  return {
    files,
    uploadFile,
    downloadFile,
    blobs: { register: registerBlob, get: (uri) => blobsByUri.get(uri) },
  };
}
