import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import type { AttachmentView } from "@/domain/reportView";
import { COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme";

import { AttachmentThumbnail } from "./AttachmentThumbnail";
import { PhotoViewer } from "./PhotoViewer";

interface Props {
  photos: AttachmentView[];
  /** Fills the rest of the last row. */
  lastCell?: ReactNode;
  onRemove?(photo: AttachmentView): void;
}

export function PhotoGrid({ photos, lastCell, onRemove }: Props) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0 && !lastCell) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, styles.square]}>
          <Touchable
            aria-label={t("attachments.photo", { number: index + 1 })}
            style={styles.photo}
            onPress={() => setViewedIndex(index)}
          >
            <AttachmentThumbnail attachment={photo} style={styles.photo} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t("attachments.removePhoto", { number: index + 1 })}
              style={styles.removeButton}
              onPress={() => onRemove(photo)}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={18} color="onGradient" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {lastCell && <View style={[styles.cell, styles.lastCell]}>{lastCell}</View>}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "33.3%", padding: SPACING.xs },
  square: { aspectRatio: 1 },
  lastCell: { flexGrow: 1, minHeight: 108 },
  photo: { flex: 1, borderRadius: RADIUS.md },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  removeDisc: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.light.text,
  },
});
