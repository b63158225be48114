import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { ListRow } from "@/components/common/ListRow";
import { PinMap } from "@/components/map/PinMap";
import { FieldGrid } from "@/components/reports/FieldGrid";
import { REPORT_TYPE_ICONS } from "@/components/reports/icons";
import type { ReportRecord } from "@/domain/draft";
import { getReportFields, getReportFlags, getReportTitle } from "@/domain/reportSummary";
import { RADIUS, SPACING } from "@/theme";
import { formatDateTime } from "@/utils/formatDate";
import { formatAccuracy, formatPosition } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import type { FlowStep } from "./FlowProgress";

interface Props {
  record: ReportRecord;
  onEdit(step: FlowStep): void;
}

export function RecordSummary({ record, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Row gap="compact">
          <IconDisc icon={REPORT_TYPE_ICONS[record.type]} tone={record.type} />
          <Column fills>
            <AppText variant="cardTitle">{getReportTitle(record, t)}</AppText>
            <AppText variant="small" color="textSecondary">
              {formatDateTime(record.capturedAt, t)}
            </AppText>
          </Column>
          <Button
            isCompact
            variant="secondary"
            icon="pencil"
            label={t("common.edit")}
            onPress={() => onEdit("details")}
          />
        </Row>
        <Divider />
        <FieldGrid fields={getReportFields(record, t)} />
      </Card>
      <Card isFlush style={styles.locationCard}>
        <View style={styles.map}>
          <PinMap isStatic reportType={record.type} lat={record.lat} lng={record.lng} />
        </View>
        <ListRow
          label={formatPosition(record)}
          description={joinParts(
            record.accuracyM !== undefined &&
              `${t("fields.accuracy")} ${formatAccuracy(record.accuracyM, t)}`,
            ...getReportFlags(record).map((flag) => t(`flags.${flag}.label`)),
          )}
          accessibilityHint={t("compose.changeLocation")}
          style={styles.locationRow}
          onPress={() => onEdit("location")}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  locationCard: { flexDirection: "row", alignItems: "center" },
  map: {
    width: 68,
    height: 72,
    margin: SPACING.sm,
    marginRight: 0,
    borderRadius: RADIUS.md,
    overflow: "hidden",
  },
  locationRow: { flex: 1, gap: 0 },
});
