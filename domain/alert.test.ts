import { createI18n } from "@/bootstrap/i18n";

import { getAlertText } from "./alert";

test.each([
  [7, 2, "7 new satellite hotspots in Sambalpur, 2 probably industrial"],
  [1, 0, "1 new satellite hotspot in Sambalpur"],
])("words %i hotspots, %i of them persistent", (hotspotCount, persistentCount, expected) => {
  const alert = {
    kind: "satellite_hotspots",
    parameters: { divisionName: "Sambalpur", hotspotCount, persistentCount },
  };

  expect(getAlertText(alert, createI18n().t).body).toBe(expected);
});
