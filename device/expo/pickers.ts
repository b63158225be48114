import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import type { PickedImage, Pickers } from "../types";

function toPickedImages(result: ImagePicker.ImagePickerResult): PickedImage[] {
  return (result.assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
}

export const pickers: Pickers = {
  pickImages: (limit) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      exif: true,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }).then(toPickedImages),

  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toPickedImages(result) : [];
  },

  async pickPdf() {
    const result = await getDocumentAsync({ type: "application/pdf", copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, bytes: asset.size } : null;
  },
};
