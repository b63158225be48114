import { useTranslation } from "react-i18next";

import type { Wind } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { SectionLabel } from "@/components/common/SectionLabel";
import { formatWindDirection, formatWindSpeed } from "@/domain/reportSummary";

export function WindReading({ wind }: { wind: Wind }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" fills accessible>
      <SectionLabel label={t("fields.wind")} />
      <Row style={{ minHeight: 54 }}>
        <IconDisc icon={{ material: "weather-windy" }} tone="neutral" />
        <Column fills>
          <AppText variant="cardTitle">{formatWindSpeed(wind.windSpeedMs, t)}</AppText>
          <AppText variant="small" color="textSecondary">
            {formatWindDirection(wind.windDirDeg, t)}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}
