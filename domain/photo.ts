import { MEGABYTE } from "@/utils/formatNumber";

export interface ImageSize {
  width: number;
  height: number;
}

export const PHOTO_QUALITIES = ["standard", "high"] as const;

export type PhotoQuality = (typeof PHOTO_QUALITIES)[number];

export const PHOTO_ENCODINGS = {
  standard: { maxLongSide: 1600, jpegQuality: 0.7 },
  high: { maxLongSide: 2560, jpegQuality: 0.85 },
};

export const MIN_FREE_BYTES = 200 * MEGABYTE;

/** Returns null when the image already fits, so that it is never enlarged. */
export function getTargetSize(
  { width, height }: ImageSize,
  quality: PhotoQuality,
): ImageSize | null {
  const scale = PHOTO_ENCODINGS[quality].maxLongSide / Math.max(width, height);
  if (scale >= 1) return null;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A null `freeBytes` is unknown, which must not block a photo. */
export function isStorageLow(freeBytes: number | null): boolean {
  return freeBytes !== null && freeBytes < MIN_FREE_BYTES;
}
