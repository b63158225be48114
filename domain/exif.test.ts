import { getExifPosition, getExifTime } from "./exif";

test.each([
  ["Android", -33.5],
  ["iOS", 33.5],
])("signs a southern latitude from %s", (_, GPSLatitude) => {
  expect(
    getExifPosition({ GPSLatitude, GPSLatitudeRef: "S", GPSLongitude: 18, GPSLongitudeRef: "E" }),
  ).toEqual({ lat: -33.5, lng: 18 });
});

test.each([null, {}, { GPSLatitude: 0, GPSLongitude: 0 }, { GPSLatitude: 95, GPSLongitude: 84 }])(
  "finds no position in %j",
  (exif) => {
    expect(getExifPosition(exif)).toBeNull();
  },
);

test.each([
  ["2027:03:09 14:02:00", "2027-03-09T08:32:00.000Z"],
  ["0000:00:00 00:00:00", null],
  [undefined, null],
])("reads the time %s as %s", (DateTimeOriginal, expected) => {
  expect(getExifTime({ DateTimeOriginal })).toBe(expected);
});
