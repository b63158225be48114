import { useTranslation } from "react-i18next";

import { WILDLIFE_LIMITS } from "@/api/limits";
import {
  type ConflictKind,
  conflictKindValues,
  type WildlifeSign,
  wildlifeSignValues,
} from "@/api/types";
import type { IconName } from "@/components/common/Icon";
import { ChoiceField } from "@/components/form/ChoiceField";
import { StepperField } from "@/components/form/StepperField";
import { TextField } from "@/components/form/TextField";
import { SpeciesField } from "@/components/species/SpeciesField";

const SIGN_ICONS: Record<WildlifeSign, IconName> = {
  direct_sighting: "eye",
  tracks: "paw",
  dung: { material: "scatter-plot" },
  call: "volume-high",
  carcass: "skull",
};

const CONFLICT_ICONS: Record<ConflictKind, IconName> = {
  crop_damage: { material: "barley" },
  livestock: { material: "cow" },
  human_injury: "bandage",
  property: "home",
};

export function WildlifeFields() {
  const { t } = useTranslation();
  return (
    <>
      <SpeciesField />
      <StepperField
        name="count"
        label={t("compose.howMany")}
        limits={WILDLIFE_LIMITS.count}
        tone="wildlife"
      />
      <ChoiceField
        name="signs"
        tone="wildlife"
        hint={t("compose.chooseAll")}
        options={wildlifeSignValues.map((value) => ({
          value,
          label: t(`wildlifeSign.${value}`),
          icon: SIGN_ICONS[value],
        }))}
      />
      <TextField
        name="behaviour"
        isOptional
        maxLength={WILDLIFE_LIMITS.behaviour.maxLength}
        placeholder={t("compose.placeholders.behaviour")}
      />
      <ChoiceField
        name="conflict"
        tone="wildlife"
        hint={t("compose.ifAny")}
        options={conflictKindValues.map((value) => ({
          value,
          label: t(`conflictKind.${value}`),
          icon: CONFLICT_ICONS[value],
        }))}
      />
    </>
  );
}
