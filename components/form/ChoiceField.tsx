import { useTranslation } from "react-i18next";

import type { ChipOption } from "@/components/common/Chip";
import { ChipGroup } from "@/components/common/ChipGroup";
import type { AccentTone } from "@/theme";

import { FieldFrame } from "./FieldFrame";
import { useReportField } from "./useReportField";

interface Props {
  name: "signs" | "conflict" | "produceType" | "unit" | "fireType";
  options: ChipOption<string>[];
  tone: AccentTone;
  hint?: string;
}

function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** One choice, or several when the field's value is an array. */
export function ChoiceField({ name, options, tone, hint }: Props) {
  const { t } = useTranslation();
  const { containerRef, value, onChange, errorText } = useReportField(name);
  return (
    <FieldFrame ref={containerRef} label={t(`fields.${name}`)} hint={hint} errorText={errorText}>
      <ChipGroup
        options={options}
        tone={tone}
        selection={value}
        onPress={(choice) => onChange(Array.isArray(value) ? toggleValue(value, choice) : choice)}
      />
    </FieldFrame>
  );
}
