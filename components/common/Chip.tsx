import { StyleSheet } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { type AccentTone, type ColorToken, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorToken;
}

interface Props extends TouchableProps {
  option: ChipOption<unknown>;
  isSelected: boolean;
  tone?: AccentTone;
}

export function Chip({
  option,
  isSelected,
  tone = "brand",
  role = "radio",
  style,
  ...props
}: Props) {
  const colors = useColors();
  const { label, iconColor = "textSecondary" } = option;
  const icon = isSelected ? "checkmark" : option.icon;
  const fill = isSelected
    ? { backgroundColor: colors[tone], borderColor: colors[tone] }
    : { backgroundColor: colors.cardBackground, borderColor: colors.controlBorder };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, fill, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? "onAccent" : iconColor} />}
      <AppText variant="captionBold" color={isSelected ? "onAccent" : "text"} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.compact,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
