import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ReportType } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { Touchable } from "@/components/common/Touchable";
import { type ColorToken, SPACING } from "@/theme";

import { REPORT_TYPE_ICONS } from "./icons";

interface Props {
  type: ReportType;
  title: string;
  subtitle: string;
  pills: ReactNode;
  note?: string;
  thumbnail?: ReactNode;
  /** Inside the pressable area. */
  trailing?: ReactNode;
  /** Controls, which a screen reader cannot reach inside the pressable area. */
  sideActions?: ReactNode;
  footerActions?: ReactNode;
  borderColor?: ColorToken;
  onPress(): void;
}

export function ReportCard(props: Props) {
  const { type, title, subtitle, pills, note, trailing, sideActions, footerActions } = props;
  return (
    <Card isFlush borderColor={props.borderColor} style={styles.card}>
      <Row gap="xs">
        <Touchable style={styles.summary} onPress={props.onPress}>
          <IconDisc icon={REPORT_TYPE_ICONS[type]} tone={type} />
          <Column fills>
            <Row>
              <Column fills>
                <AppText variant="rowTitle" numberOfLines={2}>
                  {title}
                </AppText>
                <AppText variant="small" color="textSecondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              </Column>
              {props.thumbnail}
            </Row>
            <Row wraps style={styles.pills}>
              {pills}
            </Row>
            {note !== undefined && (
              <AppText variant="small" color="textSecondary" style={styles.note}>
                {note}
              </AppText>
            )}
          </Column>
          {trailing}
        </Touchable>
        {sideActions && <Row style={styles.sideActions}>{sideActions}</Row>}
      </Row>
      {footerActions && <View style={styles.footerActions}>{footerActions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.compact,
    padding: SPACING.compact,
  },
  pills: { gap: 6, marginTop: 5 },
  note: { marginTop: SPACING.xs },
  sideActions: { marginLeft: -SPACING.compact, paddingRight: SPACING.compact },
  footerActions: { padding: SPACING.compact, paddingTop: 0 },
});
