import { StyleSheet } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { RADIUS, SHADOWS, SPACING, type Tone, TONES } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  isOutlined?: boolean;
  isFloating?: boolean;
}

export function Pill({ label, tone, icon, isOutlined, isFloating }: Props) {
  const colors = useColors();
  const { foreground, tint } = TONES[tone];
  const fill = isOutlined
    ? { borderColor: colors[foreground] }
    : { borderColor: colors[tint], backgroundColor: colors[tint] };
  return (
    <Row gap="xs" style={[styles.pill, fill, isFloating && styles.floating]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="smallBold" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  floating: { paddingHorizontal: SPACING.compact, paddingVertical: SPACING.xs, ...SHADOWS.button },
});
