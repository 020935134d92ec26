import { Directory, File, Paths, UploadType } from "expo-file-system";

function prepareDestination(path) {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Files in the document directory. Paths are relative to it, because iOS moves it when the app is updated. */
export const files = {
  /** Returns the URI that an image view loads, or null if there is no file at `path`. */
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },

  // The move comes last, so a full disk leaves no truncated file at `path`.
  async writeBytes(path, bytes) {
    const destination = prepareDestination(path);
    const partialFile = new File(Paths.cache, destination.name);
    partialFile.write(bytes);
    partialFile.moveSync(destination, { overwrite: true });
  },

  async listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },

  /** In bytes. */
  async getDirectorySize(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.size : 0;
  },

  async removeFile(path) {
    new File(Paths.document, path).delete();
  },

  /** Posts the file as the multipart field "file" and resolves with `{ status, headers, body }` for any status. */
  uploadFile(path, { url, headers, fields, signal }) {
    return new File(Paths.document, path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      sessionType: "foreground",
      headers,
      signal,
    });
  },
};
