import { StyleSheet } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { type ColorToken, MIN_TOUCH_SIZE, RADIUS, SHADOWS } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isFloating?: boolean;
  /** Without the disc, inside another control. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isFloating,
  isPlain,
  style,
  children,
  ...props
}: Props) {
  const { border, cardBackground } = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !isPlain && { borderWidth: 1, borderColor: border, backgroundColor: cardBackground },
        isFloating && SHADOWS.floating,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
