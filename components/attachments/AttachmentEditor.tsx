import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AttachmentKind } from "@/api/types";
import type { ButtonProps } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Column } from "@/components/common/Layout";
import { SectionLabel } from "@/components/common/SectionLabel";
import { SettingsNotice } from "@/components/common/SettingsNotice";
import { useUserServices } from "@/context/SignedInContext";
import { filterByKind, getMaxAttachmentCount } from "@/domain/attachment";
import { type Draft, isPhotoMissing } from "@/domain/draft";
import { type AttachmentView, toAttachmentViews } from "@/domain/reportView";
import { useIsStorageLow } from "@/hooks/useIsStorageLow";
import type { PermissionState } from "@/hooks/usePermission";
import { useToast } from "@/hooks/useToast";

import { CameraModal } from "./CameraModal";
import { DocumentList } from "./DocumentList";
import { LowStorageNotice } from "./LowStorageNotice";
import { MissingPhotoCard } from "./MissingPhotoCard";
import { PhotoGrid } from "./PhotoGrid";

interface Props {
  draft: Draft;
  kind: AttachmentKind;
  cameraPermission: PermissionState;
  /** The source other than the camera. */
  pickerButton: ButtonProps;
  highlightsMissingPhoto?: boolean;
  /** A question that replaces the buttons until it is answered. */
  prompt?: ReactNode;
}

/** A draft's photos or its documents, with the buttons that add and remove them. */
export function AttachmentEditor(props: Props) {
  const { draft, kind, cameraPermission, pickerButton, highlightsMissingPhoto } = props;
  const { t } = useTranslation();
  const { attachments } = useUserServices();
  const { showError } = useToast();
  const isStorageLow = useIsStorageLow();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [itemToRemove, setItemToRemove] = useState<AttachmentView | null>(null);

  const items = toAttachmentViews(draft.id, filterByKind(draft.attachments, kind));
  const maxCount = getMaxAttachmentCount(draft.type, kind);
  const isPhoto = kind === "photo";
  const isHighlighted = highlightsMissingPhoto && isPhotoMissing(draft);

  async function openCamera(): Promise<void> {
    setIsCameraOpen(
      cameraPermission.status === "granted" || (await cameraPermission.requestPermission()),
    );
  }

  const cameraButton: ButtonProps = {
    label: t(isPhoto ? "attachments.takePhoto" : "attachments.scanPage"),
    icon: "camera",
    variant: isHighlighted ? "primary" : "secondary",
    isDisabled: cameraPermission.isDenied || isStorageLow,
    onPress: openCamera,
  };
  const buttons =
    props.prompt ??
    (items.length < maxCount && <ButtonRow isCompact buttons={[cameraButton, pickerButton]} />);

  return (
    <Column gap="sm">
      <SectionLabel
        label={t(`attachments.heading.${kind}`)}
        hint={t("common.countOfTotal", { value: items.length, total: maxCount })}
      />
      {isPhoto ? (
        <PhotoGrid photos={items} onRemove={setItemToRemove} />
      ) : (
        <DocumentList documents={items} onRemove={setItemToRemove} />
      )}
      {isHighlighted ? <MissingPhotoCard maxCount={maxCount}>{buttons}</MissingPhotoCard> : buttons}
      {isPhoto && cameraPermission.isDenied && (
        <SettingsNotice
          icon={{ material: "camera-off" }}
          title={t("camera.deniedTitle")}
          text={t("camera.deniedText")}
        />
      )}
      {isPhoto && isStorageLow && <LowStorageNotice />}
      {isCameraOpen && (
        <CameraModal draft={draft} kind={kind} onClose={() => setIsCameraOpen(false)} />
      )}
      {itemToRemove && (
        <ConfirmDialog
          icon="trash"
          tone="danger"
          title={t(`attachments.removeTitle.${kind}`)}
          text={t("attachments.removeText")}
          confirmLabel={t("attachments.remove")}
          onConfirm={() => attachments.removeAttachment(draft.id, itemToRemove.id).catch(showError)}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </Column>
  );
}
