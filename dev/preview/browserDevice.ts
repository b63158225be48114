import { Asset } from "expo-asset";
import { del, entries, set } from "idb-keyval";

import { MAP_ASSET_MODULES } from "@/device/mapAssetModules";
import { systemClock } from "@/device/systemClock";
import type { Device, ImageProcessor, MapAssets, Pickers } from "@/device/types";

import { createSimulatedDevice } from "../simulator/createSimulatedDevice";
import type { PhoneStore } from "../simulator/phoneState";
import type { Disk, DiskEntry } from "../simulator/simulatedStorage";
import { watchStubPushes } from "../simulator/stubPushes";

async function openIndexedDbDisk(): Promise<Disk> {
  const storedEntries = new Map(await entries<string, DiskEntry>());
  return {
    entries: storedEntries,
    async write(key, value) {
      await (value === undefined ? del(key) : set(key, value));
      if (value === undefined) storedEntries.delete(key);
      else storedEntries.set(key, value);
    },
  };
}

const images: ImageProcessor = {
  async encodeJpeg(sourceUri, { getTargetSize, quality }) {
    const image = new Image();
    image.src = sourceUri;
    await image.decode();
    const { width, height } = getTargetSize(image) ?? image;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality }));
  },
};

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

// Like Android's photo picker, this one returns no position.
const pickers: Pickers = {
  getPendingImages: async () => [],
  async pickImages(limit) {
    const files = await chooseFiles("image/*", true);
    return files.slice(0, limit).map((file) => ({ uri: URL.createObjectURL(file), exif: null }));
  },
  async pickPdf() {
    const [file] = await chooseFiles("application/pdf", false);
    return file ? { uri: URL.createObjectURL(file), name: file.name, bytes: file.size } : null;
  },
};

function createMapAssets(): MapAssets {
  const buffers = new Map<string, Promise<ArrayBuffer>>();
  return {
    async readRange(asset, offset, length) {
      const buffer =
        buffers.get(asset) ??
        fetch(Asset.fromModule(MAP_ASSET_MODULES[asset]).uri).then((response) =>
          response.arrayBuffer(),
        );
      buffers.set(asset, buffer);
      return new Uint8Array(await buffer).subarray(offset, offset + (length ?? Infinity));
    },
  };
}

export async function createBrowserDevice(phone: PhoneStore): Promise<Device> {
  const pushToken = `preview-${crypto.randomUUID()}`;
  const device = createSimulatedDevice(phone, {
    disk: await openIndexedDbDisk(),
    pushToken,
    clock: systemClock,
    computeSha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
    createUuid: () => crypto.randomUUID(),
    fetch: (request, { signal }) => fetch(request, { signal }),
    images,
    logError: console.warn,
    mapAssets: createMapAssets(),
    pickers,
  });
  // A phone hides a push while the app is open.
  watchStubPushes(
    pushToken,
    (notification) => phone.getState().isForeground || device.push.show(notification),
  );

  return {
    ...device,
    lifecycle: { ...device.lifecycle, restart: async () => location.reload() },
    sharing: { ...device.sharing, openFile: async (uri) => void window.open(uri) },
  };
}
