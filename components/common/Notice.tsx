import { StyleSheet } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { RADIUS, SPACING, type Tone, TONES } from "@/theme";

import { AppText } from "./AppText";
import { type ButtonList, ButtonRow } from "./ButtonRow";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  text?: string;
  buttons?: ButtonList;
  isAnnounced?: boolean;
}

export function Notice({ tone, icon, title, text, buttons = [], isAnnounced }: Props) {
  useAnnouncement(isAnnounced ? title : undefined);
  const { foreground, tint } = TONES[tone];
  return (
    <Column gap="compact" style={[styles.notice, { backgroundColor: useColors()[tint] }]}>
      <Row style={styles.message}>
        <Icon name={icon} color={foreground} />
        <Column fills>
          <AppText variant="captionBold" color={foreground}>
            {title}
          </AppText>
          {text !== undefined && <AppText>{text}</AppText>}
        </Column>
      </Row>
      {buttons.some(Boolean) && <ButtonRow isCompact buttons={buttons} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.md, padding: SPACING.compact },
  message: { alignItems: "flex-start" },
});
