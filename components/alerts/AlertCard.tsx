import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { Alert, AlertKind } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import type { IconName } from "@/components/common/Icon";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { Pill } from "@/components/common/Pill";
import { Touchable } from "@/components/common/Touchable";
import { getAlertTarget, getAlertText } from "@/domain/alert";
import { useAlertNavigation } from "@/hooks/useAlertNavigation";
import { SPACING, type Tone, TONES } from "@/theme";

const APPEARANCES: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  fire_report: { icon: { material: "fire" }, tone: "fire" },
  human_injury_report: { icon: "medkit", tone: "danger" },
  carcass_report: { icon: "paw", tone: "wildlife" },
  status_changed: { icon: "shield-checkmark", tone: "brand" },
  comment_added: { icon: "chatbubble", tone: "info" },
  satellite_hotspots: { icon: { material: "satellite-variant" }, tone: "fire" },
};

interface Props {
  alert: Alert;
  isUnread: boolean;
  timeLabel?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function AlertCard({ alert, isUnread, timeLabel, action, style }: Props) {
  const { t } = useTranslation();
  const openAlert = useAlertNavigation();
  const { icon, tone } = APPEARANCES[alert.kind];
  const { title, body } = getAlertText(alert, t);

  return (
    <Card
      isFlush
      borderColor={isUnread ? TONES[tone].foreground : undefined}
      style={[styles.card, style]}
    >
      <Touchable style={styles.content} onPress={() => openAlert(getAlertTarget(alert))}>
        <IconDisc icon={icon} tone={tone} />
        <Column fills>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText color="textSecondary">{body}</AppText>
          {timeLabel !== undefined && (
            <Row isSpread>
              <AppText variant="small" color="textTertiary">
                {timeLabel}
              </AppText>
              {isUnread && <Pill tone={tone} label={t("alerts.new")} />}
            </Row>
          )}
        </Column>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.compact,
    padding: SPACING.compact,
  },
});
