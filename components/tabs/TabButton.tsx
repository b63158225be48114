import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable, type TouchableProps } from "@/components/common/Touchable";
import { TAB_BAR_HEIGHT } from "@/hooks/useTabBarInset";

export function TabButton({
  label,
  style,
  children,
  ...props
}: TouchableProps & { label: string }) {
  const isActive = props["aria-selected"];
  return (
    <Touchable aria-label={label} style={[styles.tab, style]} {...props}>
      {children}
      <AppText
        variant={isActive ? "smallBold" : "small"}
        color={isActive ? "onGradient" : "onGradientMuted"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingBottom: 9,
  },
});
