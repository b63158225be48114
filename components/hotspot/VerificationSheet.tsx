import { useTranslation } from "react-i18next";

import { type GroundOutcome, groundOutcomeValues, type VerificationOutcome } from "@/api/types";
import { ChoiceSheet } from "@/components/common/ChoiceSheet";
import type { IconName } from "@/components/common/Icon";
import { useUserServices } from "@/context/SignedInContext";
import { useToast } from "@/hooks/useToast";

const OUTCOME_ICONS: Record<GroundOutcome, IconName> = {
  nothing_found: "eye-off",
  controlled_burn: { material: "campfire" },
  outside_forest: { material: "barley" },
  industrial_heat: { material: "factory" },
};

interface Props {
  hotspotIds: string[];
  outcome: VerificationOutcome | undefined;
  onClose(): void;
}

export function VerificationSheet({ hotspotIds, outcome, onClose }: Props) {
  const { t } = useTranslation();
  const { submission } = useUserServices();
  const { showToast, showError } = useToast();

  function saveOutcome(value: GroundOutcome): void {
    submission
      .submitVerification(value, hotspotIds)
      .then(() => showToast(t("hotspot.verified", { count: hotspotIds.length })), showError);
  }

  return (
    <ChoiceSheet
      title={t("hotspot.verifyTitle")}
      choices={groundOutcomeValues.map((value) => ({
        value,
        icon: OUTCOME_ICONS[value],
        label: t(`verificationOutcome.${value}`),
        description: t(`hotspot.outcomeHint.${value}`),
      }))}
      selection={outcome}
      onSelect={saveOutcome}
      onClose={onClose}
    />
  );
}
