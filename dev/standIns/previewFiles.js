import { uploadBlob } from "./uploadBlob";

// The browser's Cache Storage stands in for the document directory: it persists across reloads.
const openCache = () => caches.open("documents");

async function readBlob(path) {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

async function writeBlob(path, blob) {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

const objectUrlsByPath = new Map();

export const previewFiles = {
  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    return objectUrlsByPath.get(path);
  },
  moveFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
  async listPaths(directoryPath) {
    const requests = await (await openCache()).keys();
    const paths = requests.map(({ url }) => new URL(url).pathname.slice(1));
    return paths.filter((path) => path.startsWith(`${directoryPath}/`));
  },
  async getDirectorySize(directoryPath) {
    const blobs = await Promise.all((await previewFiles.listPaths(directoryPath)).map(readBlob));
    return new Blob(blobs).size;
  },
  removeFile: async (path) => (await openCache()).delete(`/${path}`),
  uploadFile: async (path, options) => uploadBlob(await readBlob(path), options),
};
