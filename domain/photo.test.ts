import { getTargetSize } from "./photo";

test("fits the long side of a portrait photo", () => {
  expect(getTargetSize({ width: 3000, height: 4000 }, "standard")).toEqual({
    width: 1200,
    height: 1600,
  });
});

test("never enlarges a photo", () => {
  expect(getTargetSize({ width: 2000, height: 1500 }, "high")).toBeNull();
});
