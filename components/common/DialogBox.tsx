import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { type ButtonList, ButtonRow } from "./ButtonRow";
import { Card } from "./Card";
import { FullScreenModal } from "./FullScreenModal";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";

export interface DialogBoxProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  buttons: ButtonList;
  onClose(): void;
}

export function DialogBox({ icon, tone, title, text, buttons, onClose }: DialogBoxProps) {
  return (
    <FullScreenModal onClose={onClose}>
      <View style={styles.container} onAccessibilityEscape={onClose}>
        <Backdrop onPress={onClose} />
        <Card style={styles.dialog}>
          <IconDisc icon={icon} tone={tone} size={56} />
          <AppText role="heading" variant="subtitle" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.text}>
            {text}
          </AppText>
          <ButtonRow isCompact buttons={buttons} />
        </Card>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center", padding: SPACING.lg },
  dialog: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    alignItems: "center",
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
  },
  text: { marginBottom: SPACING.sm },
});
