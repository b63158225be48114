import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { Pill } from "@/components/common/Pill";
import { SegmentMeter } from "@/components/common/SegmentMeter";
import { useColors } from "@/context/ThemeContext";
import {
  ACCURACY_LEVELS_M,
  GOOD_ACCURACY_M,
  isAccuracyGood,
  type LocationFix,
} from "@/domain/location";
import { formatAccuracy } from "@/utils/formatNumber";

interface Props {
  fix: LocationFix | null;
  hasTimedOut: boolean;
}

function getAdviceKey({ fix, hasTimedOut }: Props) {
  if (isAccuracyGood(fix?.accuracyM)) return "good";
  if (!hasTimedOut) return "improving";
  return fix ? "lowAccuracy" : "noFix";
}

export function AccuracyCard(props: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fix } = props;
  const accuracyM = fix?.accuracyM;
  const isGood = isAccuracyGood(accuracyM);
  const tone = isGood ? "brand" : "warning";
  const filledCount = accuracyM
    ? ACCURACY_LEVELS_M.filter((limit) => accuracyM <= limit).length
    : 0;

  return (
    <Card>
      <Row gap="compact">
        <IconDisc icon={{ material: "crosshairs-gps" }} tone={tone} size={52} />
        <Row fills wraps isSpread>
          <Column accessible>
            <AppText variant="small" color="textSecondary">
              {t("location.liveAccuracy")}
            </AppText>
            <AppText variant={accuracyM ? "title" : "subtitle"}>
              {accuracyM
                ? formatAccuracy(accuracyM, t)
                : t(fix ? "fields.accuracyUnknown" : "location.searching")}
            </AppText>
          </Column>
          {fix ? (
            <Pill
              tone={tone}
              icon={isGood ? "checkmark-circle" : "warning"}
              label={t(isGood ? "location.goodFix" : "location.weakFix")}
            />
          ) : (
            <ActivityIndicator color={colors.warning} />
          )}
        </Row>
      </Row>
      <SegmentMeter
        segmentCount={ACCURACY_LEVELS_M.length}
        filledCount={filledCount}
        color={tone}
      />
      <AppText color="textSecondary">
        {t(`location.advice.${getAdviceKey(props)}`, { metres: GOOD_ACCURACY_M })}
      </AppText>
    </Card>
  );
}
