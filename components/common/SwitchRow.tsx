import { StyleSheet, View } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { type AccentTone, RADIUS } from "@/theme";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface Props extends Omit<ListRowProps, "onPress" | "trailing"> {
  tone?: AccentTone;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so it can be hit with a thumb or a glove. */
export function SwitchRow({ isOn, onChange, tone = "brand", ...props }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      tone={tone}
      role="switch"
      aria-label={props.label}
      accessibilityHint={props.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: colors[isOn ? tone : "controlBorder"] },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.cardBackground }]}>
            {isOn && <Icon name="checkmark" size={18} color={tone} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
