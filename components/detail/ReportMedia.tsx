import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { attachmentKindValues } from "@/api/types";
import { DocumentList } from "@/components/attachments/DocumentList";
import { PhotoGrid } from "@/components/attachments/PhotoGrid";
import { Column, Row } from "@/components/common/Layout";
import { Pill } from "@/components/common/Pill";
import { Sheet } from "@/components/common/Sheet";
import { Touchable } from "@/components/common/Touchable";
import { PinMap } from "@/components/map/PinMap";
import { filterByKind } from "@/domain/attachment";
import { getIncompleteCount, type ReportView } from "@/domain/reportView";
import { RADIUS } from "@/theme";

/** A report's photos, map pin and documents, and how many of its files the server has received. */
export function ReportMedia({ report }: { report: ReportView }) {
  const { t } = useTranslation();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const pin = { reportType: report.type, lat: report.lat, lng: report.lng };

  const mapThumbnail = (
    <Touchable
      aria-label={t("detail.openMap")}
      style={styles.map}
      onPress={() => setIsMapOpen(true)}
    >
      <PinMap {...pin} isStatic />
    </Touchable>
  );

  return (
    <Column gap="sm">
      <PhotoGrid photos={filterByKind(report.attachments, "photo")} lastCell={mapThumbnail} />
      {attachmentKindValues.map((kind) => {
        const count = getIncompleteCount(report, kind);
        return (
          count && (
            <Row key={kind}>
              <Pill tone="info" icon="cloud-upload" label={t(`detail.received.${kind}`, count)} />
            </Row>
          )
        );
      })}
      <DocumentList documents={filterByKind(report.attachments, "document")} />
      {isMapOpen && (
        <Sheet title={t("fields.location")} isFullHeight onClose={() => setIsMapOpen(false)}>
          <View style={styles.map}>
            <PinMap {...pin} />
          </View>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: RADIUS.md, overflow: "hidden" },
});
