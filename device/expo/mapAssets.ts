import { Asset } from "expo-asset";
import { File, FileMode } from "expo-file-system";

import { MAP_ASSET_MODULES } from "../mapAssetModules";
import type { MapAssets } from "../types";

export const mapAssets: MapAssets = {
  async readRange(assetName, offset, length) {
    // In a release build, `downloadAsync` copies the asset out of the package without a request.
    const asset = await Asset.fromModule(MAP_ASSET_MODULES[assetName]).downloadAsync();
    const file = new File(asset.localUri ?? asset.uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length ?? Infinity, file.size - offset));
    } finally {
      handle.close();
    }
  },
};
