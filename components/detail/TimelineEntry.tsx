import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { IconName } from "@/components/common/Icon";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { useColors } from "@/context/ThemeContext";
import { RADIUS, SPACING, type Tone } from "@/theme";

export interface TimelineContent {
  icon: IconName;
  tone: Tone;
  title: string;
  byline?: string;
  comment?: string;
  footer?: ReactNode;
}

export function TimelineEntry(props: TimelineContent & { timeLabel: string; isLast: boolean }) {
  const { icon, tone, title, byline, comment, footer, timeLabel, isLast } = props;
  const colors = useColors();
  return (
    <Row gap="compact" style={styles.entry}>
      <View style={styles.rail}>
        <IconDisc icon={icon} tone={tone} size={32} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Column fills style={!isLast && styles.spaced}>
        <Row isSpread>
          <AppText variant="captionBold">{title}</AppText>
          <AppText variant="small" color="textSecondary" style={styles.time}>
            {timeLabel}
          </AppText>
        </Row>
        {byline !== undefined && (
          <AppText variant="small" color="textSecondary">
            {byline}
          </AppText>
        )}
        {comment ? (
          <View style={[styles.comment, { backgroundColor: colors.surface }]}>
            <AppText selectable>{comment}</AppText>
          </View>
        ) : null}
        {footer}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: "stretch" },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: 14 },
  time: { flexShrink: 0 },
  comment: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.compact,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
