import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useColors } from "@/context/ThemeContext";
import {
  type AccentTone,
  type ColorToken,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from "@/theme";

import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ButtonProps {
  label: string;
  onPress?(): void;
  variant?: "primary" | "secondary" | "destructive";
  tone?: AccentTone;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const APPEARANCES = {
  primary: { label: "onGradient", background: "brandGradientEnd", border: "brandGradientEnd" },
  secondary: { label: "text", background: "cardBackground", border: "controlBorder" },
  destructive: { label: "danger", background: "cardBackground", border: "danger" },
  disabled: { label: "textSecondary", background: "disabled", border: "disabled" },
} satisfies Record<string, Record<string, ColorToken>>;

export function Button(props: ButtonProps) {
  const { label, onPress, variant = "primary", tone = "brand", icon, trailingIcon } = props;
  const { isCompact, isLoading = false, isDisabled = false, style } = props;
  const colors = useColors();
  const appearance = APPEARANCES[isDisabled ? "disabled" : variant];
  const hasGradient = variant === "primary" && !isDisabled;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[appearance.background] },
        hasGradient ? SHADOWS.button : { borderWidth: 1, borderColor: colors[appearance.border] },
        style,
      ]}
    >
      {hasGradient && <GradientFill tone={tone} radius={RADIUS.md} />}
      {isLoading ? (
        <ActivityIndicator color={colors[appearance.label]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={isCompact ? 18 : 22} color={appearance.label} />}
          <AppText
            variant={isCompact ? "captionBold" : "bodyBold"}
            color={appearance.label}
            isCentered
          >
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} color={appearance.label} />}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.compact },
});
