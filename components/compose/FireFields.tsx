import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FIRE_LIMITS } from "@/api/limits";
import { fireTypeValues } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Layout";
import { Notice } from "@/components/common/Notice";
import { SwitchRow } from "@/components/common/SwitchRow";
import { ChoiceField } from "@/components/form/ChoiceField";
import { NumberField } from "@/components/form/NumberField";
import { TextField } from "@/components/form/TextField";
import { useColors } from "@/context/ThemeContext";
import type { Draft } from "@/domain/draft";
import type { FormValues } from "@/domain/reportForm";
import { useWind } from "@/hooks/useWind";
import { formatPosition } from "@/utils/formatNumber";

import { StageTiles } from "./StageTiles";
import { WindReading } from "./WindReading";

export function FireFields({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const colors = useColors();
  const wind = useWind(draft);
  const { value: isThreat, onChange } = useController<FormValues, "threatToSettlement">({
    name: "threatToSettlement",
  }).field;

  return (
    <>
      {draft.location.hotspotId !== undefined && (
        <Notice
          tone="fire"
          icon={{ material: "satellite-variant" }}
          title={t("compose.fromHotspot")}
          text={formatPosition(draft.location)}
        />
      )}
      <StageTiles />
      <Row gap="compact" style={{ alignItems: "flex-start" }}>
        <Column fills>
          <NumberField name="areaHa" limits={FIRE_LIMITS.areaHa} suffix={t("compose.hectares")} />
        </Column>
        {wind && <WindReading wind={wind} />}
      </Row>
      <ChoiceField
        name="fireType"
        tone="fire"
        options={fireTypeValues.map((value) => ({ value, label: t(`fireType.${value}`) }))}
      />
      <Card
        isFlush
        borderColor={isThreat ? "fire" : "controlBorder"}
        style={isThreat && { backgroundColor: colors.fireTint }}
      >
        <SwitchRow
          icon="home"
          tone="fire"
          label={t("fields.threatToSettlement")}
          badge={
            <AppText variant="captionBold" color={isThreat ? "fire" : "textSecondary"}>
              {t(isThreat ? "common.yes" : "common.no")}
            </AppText>
          }
          isOn={isThreat}
          onChange={onChange}
        />
      </Card>
      <TextField
        name="resources"
        isOptional
        maxLength={FIRE_LIMITS.resources.maxLength}
        placeholder={t("compose.placeholders.resources")}
      />
    </>
  );
}
