import { useTranslation } from "react-i18next";

import { SEIZURE_LIMITS } from "@/api/limits";
import { produceTypeValues, quantityUnitValues } from "@/api/types";
import { ChoiceField } from "@/components/form/ChoiceField";
import { NumberField } from "@/components/form/NumberField";
import { StepperField } from "@/components/form/StepperField";
import { TextField } from "@/components/form/TextField";

const IDENTIFIER_PROPS = {
  isOptional: true,
  autoCapitalize: "characters",
  autoCorrect: false,
} as const;

export function SeizureFields() {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="produceType"
        tone="seizure"
        options={produceTypeValues.map((value) => ({ value, label: t(`produceType.${value}`) }))}
      />
      <NumberField name="quantity" limits={SEIZURE_LIMITS.quantity} />
      <ChoiceField
        name="unit"
        tone="seizure"
        options={quantityUnitValues.map((value) => ({ value, label: t(`quantityUnit.${value}`) }))}
      />
      <NumberField
        name="valueInr"
        limits={SEIZURE_LIMITS.valueInr}
        isOptional
        icon={{ material: "currency-inr" }}
      />
      <StepperField
        name="accusedCount"
        label={t("fields.accusedCount")}
        limits={SEIZURE_LIMITS.accusedCount}
        tone="seizure"
      />
      <TextField
        name="vehicleNo"
        {...IDENTIFIER_PROPS}
        maxLength={SEIZURE_LIMITS.vehicleNo.maxLength}
      />
      <TextField name="caseNo" {...IDENTIFIER_PROPS} maxLength={SEIZURE_LIMITS.caseNo.maxLength} />
    </>
  );
}
