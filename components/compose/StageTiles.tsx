import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fireStageValues } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { GradientFill } from "@/components/common/GradientFill";
import { Icon } from "@/components/common/Icon";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Touchable } from "@/components/common/Touchable";
import { useColors } from "@/context/ThemeContext";
import type { FormValues } from "@/domain/reportForm";
import { RADIUS, SPACING } from "@/theme";

const STAGE_ICONS = { active: "fire", smouldering: "heat-wave", extinguished: "fire-off" } as const;

export function StageTiles() {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange } = useController<FormValues, "stage">({ name: "stage" }).field;

  return (
    <Column gap="sm">
      <SectionLabel label={t("fields.stage")} />
      <Row role="radiogroup" wraps>
        {fireStageValues.map((stage) => {
          const isSelected = stage === value;
          const label = t(`fireStage.${stage}`);
          const borderColor = isSelected ? colors.fireGradientEnd : colors.controlBorder;
          return (
            <Touchable
              key={stage}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              style={[styles.tile, { borderColor }]}
              onPress={() => onChange(stage)}
            >
              {isSelected && <GradientFill tone="fire" radius={RADIUS.md - 1} />}
              <IconDisc
                icon={{ material: STAGE_ICONS[stage] }}
                tone={isSelected ? "onGradient" : "fire"}
                size={38}
              />
              <AppText variant="captionBold" color={isSelected ? "onGradient" : "text"}>
                {label}
              </AppText>
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" color="onGradient" />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  checkmark: { position: "absolute", top: 5, right: 5 },
});
