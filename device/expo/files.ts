import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { FileStore } from "../types";

const TEMPORARY_SUFFIX = ".tmp";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

export const files: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  readBytes: async (path) => getFile(path).bytes(),
  readText: async (path) => getFile(path).text(),

  getFreeBytes: () => Paths.availableDiskSpace,

  async importFile(sourceUri, path) {
    createParentDirectory(path);
    await new File(sourceUri).move(getFile(path));
  },

  async writeText(path, text) {
    // `write` truncates first on both platforms, so a full disk would destroy the previous content.
    createParentDirectory(path);
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    temporaryFile.write(text);
    await temporaryFile.move(getFile(path), { overwrite: true });
  },

  async removeFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async removeTemporaryFile(uri) {
    // A URI outside the cache could be the user's own gallery original.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    // `info` returns the names in one call; `list` would create a native object for each file.
    return (directory.info().files ?? []).filter((name) => !name.endsWith(TEMPORARY_SUFFIX));
  },

  upload: (path, request) =>
    getFile(path).upload(request.url, {
      httpMethod: "PUT",
      uploadType: UploadType.MULTIPART,
      // Without `fieldName`, both platforms name the part after the file.
      fieldName: "file",
      mimeType: request.mime,
      parameters: request.fields,
      headers: request.headers,
      signal: request.signal,
      onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent / totalBytes),
    }),

  async download({ url, headers, fileName }) {
    const destination = new File(Paths.cache, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    return file.uri;
  },
};
