import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useColors, useTheme } from "@/context/ThemeContext";
import { RADIUS, SPACING, TEXT_STYLES } from "@/theme";

import { AppText, MAX_FONT_SCALE } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  icon?: IconName;
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function TextBox({
  label,
  icon,
  suffix,
  trailing,
  isInvalid,
  onBlur,
  style,
  ...props
}: TextBoxProps) {
  const colors = useColors();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusedBorder = isFocused ? colors.brand : colors.controlBorder;
  const borderColor = isInvalid ? colors.danger : focusedBorder;

  return (
    <Row
      style={[
        styles.box,
        { borderColor, backgroundColor: isFocused ? colors.cardBackground : colors.surface },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        trailing !== undefined && styles.withTrailing,
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? "brand" : "textSecondary"} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.brand}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {suffix !== undefined && (
        <AppText color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.md, paddingHorizontal: 14 },
  withTrailing: { paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 76, maxHeight: 160, paddingVertical: 14, textAlignVertical: "top" },
  suffix: { flexShrink: 0 },
});
