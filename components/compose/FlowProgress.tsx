import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Column, Row } from "@/components/common/Layout";
import { SegmentMeter } from "@/components/common/SegmentMeter";
import { SPACING } from "@/theme";

const FLOW_STEPS = ["location", "details", "review"] as const;

export type FlowStep = (typeof FLOW_STEPS)[number];

export function FlowProgress({ step }: { step: FlowStep }) {
  const { t } = useTranslation();
  const currentIndex = FLOW_STEPS.indexOf(step);
  const description = t("compose.stepDescription", {
    number: currentIndex + 1,
    name: t(`compose.steps.${step}`),
  });

  return (
    <Row gap="xs" accessible role="progressbar" aria-label={description} style={styles.steps}>
      {FLOW_STEPS.map((name, index) => {
        const isDone = index < currentIndex;
        const label = t(`compose.steps.${name}`);
        const pendingColor = name === step ? "text" : "textTertiary";
        return (
          <Column key={name} gap="xs" style={{ flexGrow: name === step ? 6 : 1, flexShrink: 1 }}>
            <SegmentMeter
              segmentCount={1}
              filledCount={index <= currentIndex ? 1 : 0}
              color="brand"
            />
            <Row gap="xs">
              {isDone && <Icon name="checkmark-circle" size={16} color="brand" />}
              <AppText variant="smallBold" color={isDone ? "brand" : pendingColor}>
                {isDone ? label : `${index + 1}. ${label}`}
              </AppText>
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: {
    alignItems: "flex-start",
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
