import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Column, Row } from "@/components/common/Layout";
import type { ReportField } from "@/domain/reportSummary";

export function FieldGrid({ fields }: { fields: ReportField[] }) {
  return (
    <Row wraps gap="compact" style={styles.grid}>
      {fields.map(({ label, value, isWide, isUrgent }) => (
        <Column key={label} accessible style={isWide ? styles.wide : styles.half}>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
          <Row gap="xs">
            {isUrgent && <Icon name="warning" size={17} color="fire" />}
            <AppText
              selectable
              variant={isWide ? "caption" : "captionBold"}
              color={isUrgent ? "fire" : "text"}
            >
              {value}
            </AppText>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  half: { width: "47%" },
  wide: { width: "100%" },
});
