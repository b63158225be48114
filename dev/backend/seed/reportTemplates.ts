import type {
  FireContent,
  FireDetails,
  SeizureContent,
  SeizureDetails,
  WildlifeContent,
  WildlifeDetails,
} from "@/api/types";

export type ReportTemplate = (FireContent | SeizureContent | WildlifeContent) & {
  notes: string;
  /** One photo per entry; see `buildSceneSvg`. */
  sceneIndexes: number[];
};

function buildFire(
  details: Partial<FireDetails>,
  notes: string,
  sceneIndexes: number[],
): ReportTemplate {
  const defaults = {
    stage: "active",
    areaHa: 1,
    fireType: "surface",
    threatToSettlement: false,
    resources: "",
  } as const;
  return { type: "fire", details: { ...defaults, ...details }, notes, sceneIndexes };
}

function buildSeizure(
  details: SeizureDetails,
  notes: string,
  sceneIndexes: number[],
): ReportTemplate {
  return { type: "seizure", details, notes, sceneIndexes };
}

export function buildSighting(
  species: string,
  details: Partial<WildlifeDetails>,
  notes: string,
  sceneIndexes: number[],
): ReportTemplate {
  return {
    type: "wildlife",
    details: {
      species,
      count: 1,
      signs: ["direct_sighting"],
      behaviour: "",
      conflict: [],
      ...details,
    },
    notes,
    sceneIndexes,
  };
}

export const URGENT_FIRE = buildFire(
  {
    areaHa: 4,
    threatToSettlement: true,
    resources: "10 people, water tanker",
    windSpeedMs: 4.2,
    windDirDeg: 225,
  },
  "Spreading uphill through dry sal leaves. The nearest houses are about 400 m to the north-east.",
  [0, 1],
);

export const TIMBER_SEIZURE = buildSeizure(
  {
    produceType: "timber",
    quantity: 3.4,
    unit: "cubic_metres",
    valueInr: 185_000,
    vehicleNo: "OD 15 K 4821",
    accusedCount: 2,
    caseNo: "OR 41/2026-27",
  },
  "Sal logs hidden under paddy straw. The driver had no transit permit.",
  [0, 1],
);

export const REPORT_TEMPLATES: ReportTemplate[] = [
  buildFire(
    { areaHa: 2.5, resources: "6 people, 2 leaf blowers" },
    "Started beside the mahua collection path.",
    [1],
  ),
  buildFire(
    { areaHa: 0.8, stage: "smouldering", fireType: "ground", resources: "4 people" },
    "Stumps are still smoking.",
    [2],
  ),
  buildFire(
    { areaHa: 0.3, stage: "extinguished" },
    "Put out with help from the village committee.",
    [],
  ),
  buildFire(
    { areaHa: 11, fireType: "crown", resources: "Two squads, blowers, drinking water" },
    "Bamboo clumps burning on the ridge.",
    [0, 2],
  ),
  buildSeizure(
    { produceType: "timber", quantity: 14, unit: "pieces", valueInr: 96_000, accusedCount: 0 },
    "Teak planks abandoned beside the nala.",
    [1],
  ),
  buildSeizure(
    { produceType: "firewood", quantity: 450, unit: "kg", valueInr: 3_600, accusedCount: 3 },
    "Green poles cut inside the reserve forest.",
    [1],
  ),
  buildSeizure(
    {
      produceType: "bamboo",
      quantity: 2,
      unit: "cartloads",
      valueInr: 14_000,
      accusedCount: 1,
    },
    "Stopped at the check gate at dawn.",
    [2],
  ),
  buildSighting(
    "Leopard",
    { signs: ["tracks"], conflict: ["livestock"], behaviour: "Heading towards the stream" },
    "One goat taken last night. The owner will claim compensation.",
    [1],
  ),
  buildSighting(
    "Sloth bear",
    { count: 2, behaviour: "Mother and cub feeding on mahua flowers" },
    "",
    [],
  ),
  buildSighting(
    "Sloth bear",
    { conflict: ["human_injury"], behaviour: "Charged when surprised" },
    "A leaf collector was hurt on the arm and taken to the health centre.",
    [],
  ),
  buildSighting("Spotted deer", { count: 18, behaviour: "Grazing near the waterhole" }, "", [2]),
  buildSighting(
    "Tiger",
    { signs: ["tracks", "call"] },
    "Fresh pugmarks on the forest road, about 13 cm wide.",
    [1],
  ),
  buildSighting(
    "Wild boar",
    { count: 9, signs: ["tracks", "dung"], conflict: ["crop_damage"] },
    "Half an acre of groundnut dug up.",
    [],
  ),
];
