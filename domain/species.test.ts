import { searchSpecies } from "./species";

const searchNames = (query, recentNames = []) =>
  searchSpecies(query, recentNames, () => []).map(({ name }) => name);

test.each(["ELEPH", "elephas max", "hati"])("finds the elephant by %j", (query) => {
  expect(searchNames(query)).toEqual(["Asian elephant"]);
});

test("lists recent species first", () => {
  expect(searchNames("", ["Gaur", "free text"]).slice(0, 2)).toEqual(["Gaur", "Asian elephant"]);
});
