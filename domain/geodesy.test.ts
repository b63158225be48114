import { getBearingDeg, getCompassPoint, getDistanceM } from "./geodesy";

const ORIGIN = { lat: 21, lng: 84 };

test("a degree of latitude is 111.2 km", () => {
  expect(getDistanceM(ORIGIN, { lat: 22, lng: 84 })).toBeCloseTo(111_195, 0);
});

test.each([
  [21.1, 83.99, "N"],
  [21.1, 84.1, "NE"],
  [21, 84.1, "E"],
  [20.9, 83.9, "SW"],
])("%d, %d lies to the %s", (lat, lng, expected) => {
  expect(getCompassPoint(getBearingDeg(ORIGIN, { lat, lng }))).toBe(expected);
});
