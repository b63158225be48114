import { z } from "zod";

import { FIRE_LIMITS, MAX_NOTES_LENGTH, SEIZURE_LIMITS, WILDLIFE_LIMITS } from "@/api/limits";
import {
  conflictKindValues,
  type FireContent,
  fireStageValues,
  fireTypeValues,
  produceTypeValues,
  quantityUnitValues,
  type ReportType,
  type SeizureContent,
  type WildlifeContent,
  wildlifeSignValues,
} from "@/api/types";

import { parseNumberInput } from "./numberInput";

export type ReportContent = (WildlifeContent | SeizureContent | FireContent) & { notes?: string };

/** A validation issue's message is one of these codes; the form translates it. */
export type ValidationCode =
  | "required"
  | "chooseOne"
  | "chooseAtLeastOne"
  | "chooseSpecies"
  | "notNumber"
  | "ambiguousNumber"
  | "notInteger"
  | "outOfRange"
  | "tooLong";

export interface NumberLimits {
  type: string;
  minimum: number;
  maximum: number;
}

/** The fields of all three forms, as typed. Each report type reads its own. */
export const formValuesSchema = z.object({
  notes: z.string().default(""),

  species: z.string().default(""),
  count: z.string().default("1"),
  signs: z.array(z.enum(wildlifeSignValues)).default([]),
  behaviour: z.string().default(""),
  conflict: z.array(z.enum(conflictKindValues)).default([]),

  produceType: z.enum(produceTypeValues).nullable().default(null),
  quantity: z.string().default(""),
  unit: z.enum(quantityUnitValues).nullable().default(null),
  valueInr: z.string().default(""),
  vehicleNo: z.string().default(""),
  accusedCount: z.string().default("0"),
  caseNo: z.string().default(""),

  stage: z.enum(fireStageValues).default("active"),
  areaHa: z.string().default(""),
  fireType: z.enum(fireTypeValues).nullable().default(null),
  threatToSettlement: z.boolean().default(false),
  resources: z.string().default(""),
});

export type FormValues = z.infer<typeof formValuesSchema>;

export const DEFAULT_FORM_VALUES: FormValues = formValuesSchema.parse({});

function convertNumber(text: string, limits: NumberLimits, context: z.RefinementCtx): number {
  function rejectValue(code: ValidationCode): never {
    context.addIssue(code);
    return z.NEVER;
  }
  if (text === "") return rejectValue("required");
  const result = parseNumberInput(text);
  if ("error" in result) return rejectValue(result.error);
  const { value } = result;
  if (limits.type === "integer" && !Number.isInteger(value)) return rejectValue("notInteger");
  if (value < limits.minimum || value > limits.maximum) return rejectValue("outOfRange");
  return value;
}

const trimmedText = z.string().trim();

function createNumberSchema(limits: NumberLimits) {
  return trimmedText.transform((text, context) => convertNumber(text, limits, context));
}

function createOptionalNumberSchema(limits: NumberLimits) {
  return trimmedText.transform((text, context) =>
    text === "" ? undefined : convertNumber(text, limits, context),
  );
}

function createTextSchema({ maxLength }: { maxLength: number }) {
  return trimmedText.max(maxLength, "tooLong");
}

function createOptionalTextSchema(limits: { maxLength: number }) {
  return createTextSchema(limits).transform((text) => text || undefined);
}

function createChoiceSchema<Value extends string>(values: readonly Value[]) {
  return z.enum(values).nullable().pipe(z.enum(values, "chooseOne"));
}

const wildlifeFields = z.object({
  species: createTextSchema(WILDLIFE_LIMITS.species).min(1, "chooseSpecies"),
  count: createNumberSchema(WILDLIFE_LIMITS.count),
  signs: z.array(z.enum(wildlifeSignValues)).min(1, "chooseAtLeastOne"),
  behaviour: createTextSchema(WILDLIFE_LIMITS.behaviour),
  conflict: z.array(z.enum(conflictKindValues)),
});

const seizureFields = z.object({
  produceType: createChoiceSchema(produceTypeValues),
  quantity: createNumberSchema(SEIZURE_LIMITS.quantity),
  unit: createChoiceSchema(quantityUnitValues),
  valueInr: createOptionalNumberSchema(SEIZURE_LIMITS.valueInr),
  vehicleNo: createOptionalTextSchema(SEIZURE_LIMITS.vehicleNo),
  accusedCount: createNumberSchema(SEIZURE_LIMITS.accusedCount),
  caseNo: createOptionalTextSchema(SEIZURE_LIMITS.caseNo),
});

const fireFields = z.object({
  stage: z.enum(fireStageValues),
  areaHa: createNumberSchema(FIRE_LIMITS.areaHa),
  fireType: createChoiceSchema(fireTypeValues),
  threatToSettlement: z.boolean(),
  resources: createTextSchema(FIRE_LIMITS.resources),
});

const commonFields = { notes: createTextSchema({ maxLength: MAX_NOTES_LENGTH }) };

/** Validates a form's typed values and converts them to the API's types. */
export const REPORT_FORM_SCHEMAS: Record<
  ReportType,
  z.ZodType<ReportContent, Partial<FormValues>>
> = {
  wildlife: wildlifeFields
    .extend(commonFields)
    .transform(({ notes, ...details }) => ({ type: "wildlife" as const, notes, details })),
  seizure: seizureFields
    .extend(commonFields)
    .transform(({ notes, ...details }) => ({ type: "seizure" as const, notes, details })),
  fire: fireFields
    .extend(commonFields)
    .transform(({ notes, ...details }) => ({ type: "fire" as const, notes, details })),
};
