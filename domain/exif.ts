import dayjs from "dayjs";

import type { Position } from "./geodesy";

export type ExifTags = Record<string, unknown>;

/** Android returns signed degrees and iOS unsigned ones, so the reference decides the sign. */
function getSignedDegrees(value: unknown, reference: unknown): number {
  const degrees = Number(value ?? NaN);
  if (!reference) return degrees;
  return reference === "S" || reference === "W" ? -Math.abs(degrees) : Math.abs(degrees);
}

export function getExifPosition(exif: ExifTags | null): Position | null {
  const lat = getSignedDegrees(exif?.GPSLatitude, exif?.GPSLatitudeRef);
  const lng = getSignedDegrees(exif?.GPSLongitude, exif?.GPSLongitudeRef);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // Android's photo picker redacts a position to 0,0.
  const isRedacted = lat === 0 && lng === 0;
  return isInRange && !isRedacted ? { lat, lng } : null;
}

/** Reads `DateTimeOriginal` ("2027:03:09 14:02:00") in the phone's time zone. */
export function getExifTime(exif: ExifTags | null): string | null {
  const time = dayjs(String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d{2}):/, "$1-$2-"));
  // A camera whose clock was never set writes zeros.
  return time.valueOf() > 0 ? time.toISOString() : null;
}
