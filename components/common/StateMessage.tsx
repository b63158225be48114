import { StyleSheet } from "react-native";

import { SPACING, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Column } from "./Layout";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonProps;
}

/** An empty, error or denied state. */
export function StateMessage({ icon, tone, title, hint, action }: Props) {
  return (
    <Column gap="sm" style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="subtitle" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {hint}
      </AppText>
      {action && <Button isCompact style={[styles.spaced, styles.action]} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  spaced: { marginTop: SPACING.sm },
  action: { paddingHorizontal: SPACING.lg },
});
