import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { AttachmentKind } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { IconButton } from "@/components/common/IconButton";
import { Column, Row } from "@/components/common/Layout";
import { Pill } from "@/components/common/Pill";
import { Touchable } from "@/components/common/Touchable";
import { useGpsIndicator } from "@/components/home/useGpsIndicator";
import { useDeviceViews, useServices } from "@/context/AppContext";
import { useUserServices } from "@/context/SignedInContext";
import type { CameraHandle } from "@/device/types";
import { filterByKind, getMaxAttachmentCount, JPEG_MIME } from "@/domain/attachment";
import type { Draft } from "@/domain/draft";
import { getErrorCode, getErrorText } from "@/domain/errors";
import { RADIUS, SPACING } from "@/theme";

import { AttachmentThumbnail } from "./AttachmentThumbnail";
import { DarkModal } from "./DarkModal";
import { ATTACH_MUTATION_KEY } from "./useIsAttaching";

interface Props {
  draft: Draft;
  kind: AttachmentKind;
  onClose(): void;
}

/** Each photo joins the draft at once, so closing or a crash loses none. */
export function CameraModal({ draft, kind, onClose }: Props) {
  const { t } = useTranslation();
  const { Camera } = useDeviceViews();
  const { location } = useServices();
  const { attachments } = useUserServices();
  const gpsIndicator = useGpsIndicator();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isFlashOn, setIsFlashOn] = useState(false);

  const attached = filterByKind(draft.attachments, kind);
  const maxCount = getMaxAttachmentCount(draft.type, kind);
  const lastImage = attached.filter(({ mime }) => mime === JPEG_MIME).at(-1);

  const capture = useMutation({
    mutationKey: ATTACH_MUTATION_KEY,
    async mutationFn() {
      const uri = await cameraRef.current?.takePhoto();
      if (uri) await attachments.addCameraImage(draft.id, kind, uri, location.store.getState().fix);
    },
  });
  const canCapture = cameraState === "ready" && !capture.isPending && attached.length < maxCount;
  const captureError = capture.isError ? getErrorText(getErrorCode(capture.error), t) : undefined;

  // On Android, a capture never settles once its camera is unmounted.
  const closeWhenIdle = () => capture.isPending || onClose();

  return (
    <DarkModal onClose={closeWhenIdle}>
      <Row isSpread style={styles.bar}>
        <IconButton icon="close" label={t("common.close")} onPress={closeWhenIdle} />
        <Pill {...gpsIndicator} />
        <IconButton
          role="switch"
          aria-checked={isFlashOn}
          icon={isFlashOn ? "flash" : "flash-off"}
          color={isFlashOn ? "warning" : "text"}
          label={t("camera.flash")}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </Row>
      <View style={styles.preview}>
        <Camera
          ref={cameraRef}
          isFlashOn={isFlashOn}
          onReady={() => setCameraState("ready")}
          onError={() => setCameraState("failed")}
        />
      </View>
      <Column gap="sm" style={styles.bar}>
        <ErrorText text={cameraState === "failed" ? t("camera.failed") : captureError} isCentered />
        <AppText variant="captionBold" isCentered aria-live="polite">
          {t(`camera.count.${kind}`, { value: attached.length, total: maxCount })}
        </AppText>
        <Row>
          <Column fills>
            {lastImage && (
              <AttachmentThumbnail
                attachment={{ ...lastImage, reportId: draft.id }}
                style={styles.thumbnail}
              />
            )}
          </Column>
          <Touchable
            aria-label={t("camera.shutter")}
            disabled={!canCapture}
            style={styles.shutterRing}
            onPress={capture.mutate}
          >
            <View style={[styles.shutter, !canCapture && styles.shutterDisabled]}>
              {capture.isPending && <ActivityIndicator color="black" />}
            </View>
          </Touchable>
          <Column fills>
            <Button
              isCompact
              label={t("common.done")}
              isLoading={capture.isPending}
              onPress={onClose}
              style={styles.doneButton}
            />
          </Column>
        </Row>
      </Column>
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.md },
  preview: { flex: 1, overflow: "hidden" },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.md },
  shutterRing: {
    width: 84,
    height: 84,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: "white",
    borderRadius: RADIUS.pill,
  },
  shutter: {
    flex: 1,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: "white",
  },
  shutterDisabled: { opacity: 0.5 },
  doneButton: { alignSelf: "flex-end", minWidth: 88 },
});
