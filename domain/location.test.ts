import { createFixLocation, isFixFresh, moveLocation, normalizeFix } from "./location";

const FIX = { lat: 21.5, lng: 84, accuracyM: 8, timestamp: 1_000_000, isMocked: false };

test.each([
  [50, false],
  [50.1, true],
  [null, true],
  [-1, true],
])("an accuracy of %s gives lowAccuracy %s", (accuracyM, expected) => {
  expect(createFixLocation(normalizeFix({ ...FIX, accuracyM })).lowAccuracy).toBe(expected);
});

test("ignores a cached fix, even when it is repeated", () => {
  expect(isFixFresh(FIX, FIX, FIX.timestamp + 31_000)).toBe(false);
});

test("accepts consecutive fixes although the phone's clock is an hour wrong", () => {
  expect(
    isFixFresh({ ...FIX, timestamp: FIX.timestamp + 1000 }, FIX, FIX.timestamp + 3_600_000),
  ).toBe(true);
});

test("keeps the first fix as the original when the pin moves twice", () => {
  const location = moveLocation(moveLocation(createFixLocation(FIX), { lat: 21.6, lng: 84.1 }), {
    lat: 21.7,
    lng: 84.2,
  });

  expect(location).toMatchObject({ lat: 21.7, originalLat: 21.5, originalLng: 84 });
});
