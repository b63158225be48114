import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageProcessor } from "../types";

export const images: ImageProcessor = {
  async encodeJpeg(sourceUri, { getTargetSize, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // Bitmaps live outside the JavaScript heap; a low-end phone cannot wait for garbage collection.
    const nativeObjects: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      const targetSize = getTargetSize({ width: image.width, height: image.height });
      if (targetSize) {
        image = await context.resize(targetSize).renderAsync();
        nativeObjects.push(image);
      }
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
