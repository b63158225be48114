import * as fc from "fast-check";

import { parseNumberInput } from "./numberInput";

test.each([
  ["1,85,000", 185000],
  ["185,000", 185000],
  ["1 85 000", 185000],
  [".5", 0.5],
  ["5.", 5],
  [" 2. 5 ", 2.5],
  ["୧୨.୫", 12.5],
  ["१,२००", 1200],
])("reads %j as %d", (text, value) => {
  expect(parseNumberInput(text)).toEqual({ value });
});

test.each(["2,5", "2 5", "0,500", "12,34", "1.234,5"])("calls %j ambiguous", (text) => {
  expect(parseNumberInput(text)).toEqual({ error: "ambiguousNumber" });
});

test.each(["two", "1e3", "0x10", "1.2.3", ".", "Infinity"])("calls %j no number", (text) => {
  expect(parseNumberInput(text)).toEqual({ error: "notNumber" });
});

test("reads back any amount in each grouping and script", () => {
  const locales = fc.constantFrom("en-IN", "en-US", "hi-IN-u-nu-deva", "or-IN-u-nu-orya");
  fc.assert(
    fc.property(fc.nat(), locales, (paise, locale) => {
      expect(parseNumberInput((paise / 100).toLocaleString(locale))).toEqual({
        value: paise / 100,
      });
    }),
    { seed: 1 },
  );
});
