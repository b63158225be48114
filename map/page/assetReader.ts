import { PMTiles } from "pmtiles";

import type { BasemapSources } from "../layers/basemapLayer";
import { postToApp } from "./bridge";
import type { MapAsset, MapPolygon } from "./protocol";

function decodeBase64(base64: string): ArrayBuffer {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes.buffer;
}

/** Reads bundled assets through the app, because file URLs break in Android release builds. */
export function createAssetReader() {
  const pendingReads = new Map<number, (base64: string | null) => void>();
  let nextRequestId = 1;

  async function readRange(asset: MapAsset, offset: number, length: number | null) {
    const requestId = nextRequestId++;
    const base64 = await new Promise<string | null>((resolve) => {
      pendingReads.set(requestId, resolve);
      postToApp({ type: "readRange", requestId, asset, offset, length });
    });
    pendingReads.delete(requestId);
    if (base64 === null)
      throw new Error(`cannot read ${asset}: offset ${offset}, length ${length}`);
    return base64;
  }

  const sources: BasemapSources = {
    archive: new PMTiles({
      getKey: () => "basemap",
      getBytes: async (offset, length) => ({
        data: decodeBase64(await readRange("basemap", offset, length)),
      }),
    }),
    loadHillshadeUrl: async () => `data:image/webp;base64,${await readRange("hillshade", 0, null)}`,
  };

  async function readStateOutline(): Promise<MapPolygon> {
    const bytes = decodeBase64(await readRange("stateOutline", 0, null));
    return JSON.parse(new TextDecoder().decode(bytes)).geometry;
  }

  function completeRead(requestId: number, base64: string | null) {
    pendingReads.get(requestId)?.(base64);
  }

  return { sources, readStateOutline, completeRead };
}
