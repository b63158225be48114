import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Column } from "@/components/common/Layout";
import { TextBox } from "@/components/common/TextBox";
import { useColors } from "@/context/ThemeContext";
import { parseNumberInput } from "@/domain/numberInput";
import type { FormValues, NumberLimits } from "@/domain/reportForm";
import { type AccentTone, FONTS, RADIUS, SPACING } from "@/theme";

import { FieldFrame } from "./FieldFrame";
import { MAX_NUMBER_LENGTH } from "./NumberField";
import { useReportField } from "./useReportField";

interface Props {
  name: "count" | "accusedCount";
  label: string;
  limits: NumberLimits;
  tone: AccentTone;
}

/** An integer that can be typed or stepped. It validates at every keystroke. */
export function StepperField({ name, label, limits, tone }: Props) {
  const { t } = useTranslation();
  const accent = useColors()[tone];
  const { trigger } = useFormContext<FormValues>();
  const { containerRef, value, onChange, onBlur, range, errorText } = useReportField(name, limits);

  function changeText(text: string): void {
    onChange(text);
    void trigger(name);
  }

  function stepValue(delta: number): void {
    const result = parseNumberInput(value);
    const stepped = "value" in result ? Math.round(result.value) + delta : limits.minimum;
    changeText(String(Math.min(limits.maximum, Math.max(limits.minimum, stepped))));
  }

  return (
    <FieldFrame ref={containerRef} errorText={errorText}>
      <Card style={styles.card}>
        <Column fills>
          <AppText variant="rowTitle">{label}</AppText>
          <AppText variant="small" color="textSecondary">
            {t("compose.range", range)}
          </AppText>
        </Column>
        <IconButton
          icon="remove"
          color={tone}
          label={t("compose.decrease")}
          style={[styles.button, { borderColor: accent }]}
          onPress={() => stepValue(-1)}
        />
        <View style={styles.box}>
          <TextBox
            label={t(`fields.${name}`)}
            value={value}
            onChangeText={changeText}
            onBlur={onBlur}
            isInvalid={errorText !== undefined}
            inputMode="numeric"
            maxLength={MAX_NUMBER_LENGTH}
            maxFontSizeMultiplier={1}
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <IconButton
          icon="add"
          color="onAccent"
          label={t("compose.increase")}
          style={[styles.button, { borderColor: accent, backgroundColor: accent }]}
          onPress={() => stepValue(1)}
        />
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  button: { width: 52, height: 54, borderRadius: RADIUS.md },
  box: { width: 88 },
  input: { textAlign: "center", fontFamily: FONTS.bold, fontSize: 20 },
});
