import { en, Faker } from "@faker-js/faker";

import type { ReportStatus } from "@/api/types";
import type { MapPosition } from "@/map/layers/types";

import { pickPositionNear } from "../places";
import {
  buildSighting,
  REPORT_TEMPLATES,
  TIMBER_SEIZURE,
  URGENT_FIRE,
  type ReportTemplate,
} from "./reportTemplates";
import { EXTRA_AUTHORS, FIELD_LOGIN_AUTHOR } from "./staff";

const ROUTINE_REPORT_COUNT = 72;
const TEMPLATE_STRIDE = 5;
const MAX_AGE_HOURS = 28 * 24;
const HERD_SIGHTING_COUNT = 14;
const HERD_SIGHTING_INTERVAL_HOURS = 41;
const AUTHORS = [FIELD_LOGIN_AUTHOR, ...EXTRA_AUTHORS];

export interface PlannedReport {
  template: ReportTemplate;
  authorEmail: string;
  position: MapPosition;
  ageHours: number;
  /** The statuses that the report moves through after `submitted`. */
  transitions: ReportStatus[];
}

/** An older report has moved further through review. */
function getTransitions(ageHours: number): ReportStatus[] {
  const stepCount = [1.5, 12, 48].filter((thresholdHours) => ageHours > thresholdHours).length;
  return (["acknowledged", "action_taken", "closed"] as const).slice(0, stepCount);
}

function planReport(
  template: ReportTemplate,
  authorEmail: string,
  position: MapPosition,
  ageHours: number,
) {
  return { template, authorEmail, position, ageHours, transitions: getTransitions(ageHours) };
}

/** One herd that walks north-west through the division over three weeks. */
function planHerdSightings(random: Faker): PlannedReport[] {
  return Array.from({ length: HERD_SIGHTING_COUNT }, (_, index) => {
    const waypoint = {
      lat: 21.12 + index * 0.028,
      lng: 84.36 - index * 0.02 + 0.07 * Math.sin(index / 1.5),
    };
    const isRaiding = index % 4 === 1;
    const template = buildSighting(
      "Asian elephant",
      {
        count: random.number.int({ min: 11, max: 14 }),
        signs: ["direct_sighting", "dung"],
        behaviour: isRaiding ? "Feeding in paddy fields at night" : "Feeding, moving north-west",
        conflict: isRaiding
          ? random.helpers.arrayElements(["crop_damage", "property"] as const)
          : [],
      },
      "The herd with the one-tusked bull and two calves. Villages ahead have been warned.",
      index % 2 === 1 ? [0] : [],
    );
    const ageHours = 0.8 + (HERD_SIGHTING_COUNT - 1 - index) * HERD_SIGHTING_INTERVAL_HOURS;
    const author = random.helpers.arrayElement(AUTHORS.slice(0, 3));
    return planReport(template, author.email, pickPositionNear(random, waypoint, 0.008), ageHours);
  });
}

function planRoutineReports(random: Faker): PlannedReport[] {
  return Array.from({ length: ROUTINE_REPORT_COUNT }, (_, index) => {
    const author = random.helpers.arrayElement(AUTHORS);
    const report = planReport(
      // A stride that is coprime with the template count alternates the report types.
      REPORT_TEMPLATES[((index + 1) * TEMPLATE_STRIDE) % REPORT_TEMPLATES.length]!,
      author.email,
      pickPositionNear(random, author.beat, 0.07),
      // Recent days hold more reports than earlier ones.
      1 + MAX_AGE_HOURS * (index / ROUTINE_REPORT_COUNT) ** 1.9,
    );
    return index % 17 === 16 ? { ...report, transitions: ["rejected"] } : report;
  });
}

/** Returns four weeks of reports, oldest first. Every call returns the same plan. */
export function planReports(): PlannedReport[] {
  const random = new Faker({ locale: en });
  random.seed(2027);
  return [
    planReport(URGENT_FIRE, FIELD_LOGIN_AUTHOR.email, { lat: 21.50481, lng: 84.03309 }, 0.2),
    planReport(TIMBER_SEIZURE, FIELD_LOGIN_AUTHOR.email, { lat: 21.5191, lng: 84.07603 }, 50),
    ...planHerdSightings(random),
    ...planRoutineReports(random),
  ].sort((first, second) => second.ageHours - first.ageHours);
}
