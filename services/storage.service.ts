import { Mutex } from "async-mutex";
import type { z } from "zod";

import type { Device } from "@/device/types";
import { LocalError } from "@/domain/errors";

const FORMAT_VERSION = 1;

/** A set of entries that share a key prefix and a schema. */
export interface Table<Value> {
  /** Unreadable entries are counted and left in place, so a later release can recover them. */
  readAll(): Promise<{ values: Value[]; unreadableCount: number }>;
  /** Throws `LocalError` with the code `save_failed`. */
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
  /** Rewrites a file copy that an interrupted write or removal left different from its key. */
  repairFileCopy(id: string): Promise<void>;
}

interface TableOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Also keeps each entry in a file, because Android's AsyncStorage can delete its own database. */
  hasFileCopies?: boolean;
}

/** Stores one AsyncStorage key per entry, as `{version, value}`. Operations run in call order. */
export function createTable<Value>(
  { keyValueStore, files, logError }: Device,
  { name, schema, hasFileCopies = false }: TableOptions<Value>,
): Table<Value> {
  const mutex = new Mutex();
  const getKey = (id: string) => `${name}/${id}`;
  const getCopyPath = (key: string) => `copies/${key}`;

  function parseEntry(key: string, text: string | null): Value | undefined {
    if (text === null) return undefined;
    try {
      const { version, value } = JSON.parse(text);
      if (version !== FORMAT_VERSION) throw new Error(`unknown format version ${version}`);
      return schema.parse(value);
    } catch (error) {
      logError(`entry ${key} is unreadable`, error);
      return undefined;
    }
  }

  async function readEntries(): Promise<Map<string, string | null>> {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(`${name}/`));
    // One oversized value fails a whole `multiGet` on Android.
    const readEachEntry = () =>
      Promise.all(
        keys.map(async (key) => [key, await keyValueStore.getItem(key).catch(() => null)] as const),
      );
    return new Map(await keyValueStore.multiGet(keys).catch(readEachEntry));
  }

  function readFileCopy(key: string): Promise<string | null> {
    return files.readText(getCopyPath(key)).catch(() => null);
  }

  async function restoreEntry(key: string): Promise<Value | undefined> {
    const text = hasFileCopies ? await readFileCopy(key) : null;
    const value = parseEntry(key, text);
    if (text !== null && value !== undefined) {
      await keyValueStore
        .setItem(key, text)
        .catch((error) => logError(`restoring ${key} failed`, error));
    }
    return value;
  }

  async function readAll() {
    let unreadableCount = 0;
    const entries = await readEntries().catch((error) => {
      logError(`listing the keys of ${name} failed`, error);
      unreadableCount += 1;
      return new Map<string, null>();
    });
    const copiedIds = hasFileCopies ? await files.listFileNames(getCopyPath(name)) : [];

    const values: Value[] = [];
    for (const key of new Set([...entries.keys(), ...copiedIds.map(getKey)])) {
      const value = parseEntry(key, entries.get(key) ?? null) ?? (await restoreEntry(key));
      if (value === undefined) unreadableCount += 1;
      else values.push(value);
    }
    return { values, unreadableCount };
  }

  async function writeEntry(key: string, value: Value): Promise<void> {
    const text = JSON.stringify({ version: FORMAT_VERSION, value });
    try {
      if (!hasFileCopies) return await keyValueStore.setItem(key, text);
      await files.writeText(getCopyPath(key), text);
      // The file alone is enough, provided that no older key takes precedence over it.
      await keyValueStore.setItem(key, text).catch(() => keyValueStore.removeItem(key));
    } catch (error) {
      throw new LocalError("save_failed", `writing entry ${key} failed`, error);
    }
  }

  async function removeEntry(key: string): Promise<void> {
    if (hasFileCopies) await files.removeFile(getCopyPath(key));
    await keyValueStore.removeItem(key);
  }

  async function repairFileCopy(key: string): Promise<void> {
    const text = await keyValueStore.getItem(key);
    if (text === null || text === (await readFileCopy(key))) return;
    if (parseEntry(key, text) !== undefined) await files.writeText(getCopyPath(key), text);
  }

  return {
    readAll: () => mutex.runExclusive(readAll),
    write: (id, value) => mutex.runExclusive(() => writeEntry(getKey(id), value)),
    remove: (id) => mutex.runExclusive(() => removeEntry(getKey(id))),
    repairFileCopy: (id) => mutex.runExclusive(() => repairFileCopy(getKey(id))),
  };
}

/** A table with one entry. */
export function createStoredValue<Value>(device: Device, options: TableOptions<Value>) {
  const table = createTable(device, options);
  return {
    read: async (): Promise<Value | undefined> => (await table.readAll()).values[0],
    write: (value: Value) => table.write("current", value),
    remove: () => table.remove("current"),
  };
}
