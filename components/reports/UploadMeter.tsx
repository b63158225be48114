import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { SegmentMeter } from "@/components/common/SegmentMeter";
import { useUserServices } from "@/context/SignedInContext";
import type { ReportItem } from "@/domain/outbox";

export function UploadMeter({ item }: { item: ReportItem }) {
  const fraction = useStore(useUserServices().sync.store, (activity) =>
    activity.uploadItemId === item.id ? activity.uploadFraction : null,
  );
  if (fraction === null) return null;
  return (
    <SegmentMeter
      segmentCount={item.record.attachmentIds.length}
      filledCount={item.uploadedAttachmentIds.length + fraction}
      color="info"
      style={styles.meter}
    />
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minWidth: 72 },
});
