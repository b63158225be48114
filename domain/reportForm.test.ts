import { VALID_VALUES } from "@/tests/support/reportBuilders";

import { REPORT_FORM_SCHEMAS } from "./reportForm";

function getIssueCodes(type, values) {
  return (
    REPORT_FORM_SCHEMAS[type]
      .safeParse({ ...VALID_VALUES, ...values })
      .error?.issues.map(({ message }) => message) ?? []
  );
}

test.each([
  ["fire", { areaHa: "0.01" }],
  ["fire", { areaHa: "10,000" }],
  ["wildlife", { count: "999" }],
  ["seizure", { accusedCount: "0" }],
])("accepts %s values %j", (type, values) => {
  expect(getIssueCodes(type, values)).toEqual([]);
});

test.each([
  ["fire", { areaHa: "0.009" }, "outOfRange"],
  ["fire", { areaHa: "10001" }, "outOfRange"],
  ["fire", { areaHa: " " }, "required"],
  ["fire", { fireType: null }, "chooseOne"],
  ["wildlife", { count: "1.5" }, "notInteger"],
  ["wildlife", { species: " " }, "chooseSpecies"],
  ["seizure", { valueInr: "2,5" }, "ambiguousNumber"],
])("rejects %s values %j with %s", (type, values, expectedCode) => {
  expect(getIssueCodes(type, values)).toEqual([expectedCode]);
});

test("omits a seizure's empty optional fields", () => {
  expect(REPORT_FORM_SCHEMAS.seizure.parse(VALID_VALUES).details).toEqual({
    produceType: "timber",
    quantity: 3,
    unit: "pieces",
    accusedCount: 0,
  });
});
