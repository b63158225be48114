import type { Device, EnumerableKeyValueStore, FileStore } from "@/device/types";

import type { PhoneStore } from "./phoneState";

export type DiskEntry = string | Uint8Array<ArrayBuffer>;

/** Everything on a simulated phone that survives a restart. */
export interface Disk {
  entries: Map<string, DiskEntry>;
  /** Updates `entries`. An undefined value removes the entry. */
  write(key: string, value: DiskEntry | undefined): Promise<void>;
}

function listKeys(disk: Disk, prefix: string): string[] {
  return [...disk.entries.keys()]
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

async function writeEntry(disk: Disk, phone: PhoneStore, key: string, value: DiskEntry) {
  if (value.length > phone.getState().freeBytes) throw new Error(`no space left to write ${key}`);
  await disk.write(key, value);
}

export function createSimulatedKeyValueStore(
  disk: Disk,
  phone: PhoneStore,
  prefix: string,
): EnumerableKeyValueStore {
  const readValue = (key: string) => (disk.entries.get(prefix + key) as string | undefined) ?? null;
  return {
    getItem: async (key) => readValue(key),
    setItem: (key, value) => writeEntry(disk, phone, prefix + key, value),
    removeItem: (key) => disk.write(prefix + key, undefined),
    getAllKeys: async () => listKeys(disk, prefix),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
  };
}

/** Temporary files are object URLs. */
export function createSimulatedFileStore(
  disk: Disk,
  phone: PhoneStore,
  fetchFromPhone: Device["fetch"],
): FileStore {
  const objectUrls = new Map<string, string>();

  function readFile(path: string): DiskEntry {
    const content = disk.entries.get(`file:${path}`);
    if (content === undefined) throw new Error(`file ${path} does not exist`);
    return content;
  }

  return {
    hasFile: async (path) => disk.entries.has(`file:${path}`),
    readBytes: async (path) => readFile(path) as Uint8Array<ArrayBuffer>,
    readText: async (path) => readFile(path) as string,
    writeText: (path, text) => writeEntry(disk, phone, `file:${path}`, text),
    removeFile: (path) => disk.write(`file:${path}`, undefined),
    removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    listFileNames: async (directoryPath) => listKeys(disk, `file:${directoryPath}/`),
    getFreeBytes: () => phone.getState().freeBytes,

    getUri(path) {
      const type = path.endsWith(".pdf") ? "application/pdf" : "image/jpeg";
      const content = disk.entries.get(`file:${path}`) ?? "";
      const uri = objectUrls.get(path) ?? URL.createObjectURL(new Blob([content], { type }));
      objectUrls.set(path, uri);
      return uri;
    },

    async importFile(sourceUri, path) {
      const content = await (await fetch(sourceUri)).arrayBuffer();
      await writeEntry(disk, phone, `file:${path}`, new Uint8Array(content));
    },

    async upload(path, { url, headers, mime, fields, signal, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append("file", new Blob([readFile(path)], { type: mime }), "upload");
      const response = await fetchFromPhone(new Request(url, { method: "PUT", headers, body }), {
        signal,
      });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },

    async download({ url, headers }) {
      const response = await fetchFromPhone(new Request(url, { headers }), new AbortController());
      if (!response.ok) throw new Error(`download of ${url} returned status ${response.status}`);
      return URL.createObjectURL(await response.blob());
    },
  };
}
