import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";

import { AppText } from "@/components/common/AppText";
import { ErrorText } from "@/components/common/ErrorText";
import { IconButton } from "@/components/common/IconButton";
import { Column, Row } from "@/components/common/Layout";
import { useUserServices } from "@/context/SignedInContext";
import type { AttachmentView } from "@/domain/reportView";

import { SPACING } from "@/theme";
import { formatDateTime } from "@/utils/formatDate";
import { formatPosition } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { DarkModal } from "./DarkModal";

interface Props {
  photos: AttachmentView[];
  initialIndex: number;
  onClose(): void;
}

type LoadState = "loaded" | "failed";

export function PhotoViewer({ photos, initialIndex, onClose }: Props) {
  const { t } = useTranslation();
  const { reports } = useUserServices();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [index, setIndex] = useState(initialIndex);
  const [loadStates, setLoadStates] = useState<Record<string, LoadState>>({});
  const photo = photos[index];
  if (!photo) return null;
  const { lat, lng, locationSource } = photo;

  function setLoadState(id: string, state: LoadState): void {
    setLoadStates((states) => (states[id] === state ? states : { ...states, [id]: state }));
  }

  function renderPhoto(item: AttachmentView) {
    return (
      <Image
        source={reports.getAttachmentSource(item, "original")}
        alt=""
        contentFit="contain"
        allowDownscaling={false}
        style={{ width, height }}
        onLoad={() => setLoadState(item.id, "loaded")}
        onError={() => setLoadState(item.id, "failed")}
      />
    );
  }

  return (
    <DarkModal onClose={onClose}>
      <Row isSpread style={styles.bar}>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        <AppText variant="bodyBold">
          {t("common.countOfTotal", { value: index + 1, total: photos.length })}
        </AppText>
      </Row>
      <Column fills onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.loadState]}>
          {!loadStates[photo.id] && <ActivityIndicator color="white" size="large" />}
          {loadStates[photo.id] === "failed" && (
            <ErrorText text={t("attachments.loadFailed")} isCentered />
          )}
        </View>
        {height > 0 && (
          <Gallery
            data={photos}
            keyExtractor={({ id }) => id}
            renderItem={renderPhoto}
            initialIndex={initialIndex}
            windowSize={3}
            onIndexChange={setIndex}
          />
        )}
      </Column>
      <Column style={styles.bar}>
        <AppText variant="captionBold">{formatDateTime(photo.takenAt, t)}</AppText>
        <AppText color="textSecondary">
          {joinParts(
            lat !== undefined && lng !== undefined && formatPosition({ lat, lng }),
            locationSource && t(`attachments.locationSource.${locationSource}`),
          )}
        </AppText>
      </Column>
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.md },
  loadState: { justifyContent: "center", padding: SPACING.xl },
});
