import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { useServices } from "@/context/AppContext";
import { useUserServices } from "@/context/SignedInContext";
import type { PickedImage } from "@/device/types";
import { getMaxAttachmentCount } from "@/domain/attachment";
import type { Draft } from "@/domain/draft";
import { getExifPosition } from "@/domain/exif";
import { useIsStorageLow } from "@/hooks/useIsStorageLow";
import { usePermission } from "@/hooks/usePermission";
import { useToast } from "@/hooks/useToast";

import { AttachmentEditor } from "./AttachmentEditor";
import { ATTACH_MUTATION_KEY } from "./useIsAttaching";

interface Props {
  draft: Draft;
  highlightsMissingPhoto?: boolean;
}

function countImagesWithoutPosition(images: PickedImage[]): number {
  return images.filter(({ exif }) => !getExifPosition(exif)).length;
}

export function DraftAttachments({ draft, highlightsMissingPhoto }: Props) {
  const { t } = useTranslation();
  const { attachments } = useUserServices();
  const { showError } = useToast();
  const cameraPermission = usePermission(useServices().device.camera);
  const isStorageLow = useIsStorageLow();
  const [imagesToConfirm, setImagesToConfirm] = useState<PickedImage[]>([]);
  const options = { mutationKey: ATTACH_MUTATION_KEY, onError: showError };
  const addImages = useMutation({
    ...options,
    mutationFn: (images: PickedImage[]) => attachments.addGalleryImages(draft.id, images),
  });
  const addPdf = useMutation({ ...options, mutationFn: () => attachments.addPickedPdf(draft.id) });

  async function pickFromGallery(): Promise<void> {
    const images = await attachments.pickGalleryImages(draft.id);
    if (countImagesWithoutPosition(images) > 0) setImagesToConfirm(images);
    else addImages.mutate(images);
  }

  function confirmImages(): void {
    addImages.mutate(imagesToConfirm);
    setImagesToConfirm([]);
  }

  // Not a dialog: iOS cannot present one while its picker is still closing.
  const positionWarning = (
    <Notice
      isAnnounced
      icon={{ material: "map-marker-question" }}
      tone="warning"
      title={t("attachments.noLocationTitle", {
        count: countImagesWithoutPosition(imagesToConfirm),
      })}
      text={t("attachments.noLocationText")}
      buttons={[
        { label: t("common.cancel"), variant: "secondary", onPress: () => setImagesToConfirm([]) },
        { label: t("attachments.noLocationConfirm"), onPress: confirmImages },
      ]}
    />
  );

  return (
    <>
      <AttachmentEditor
        kind="photo"
        draft={draft}
        cameraPermission={cameraPermission}
        highlightsMissingPhoto={highlightsMissingPhoto}
        prompt={imagesToConfirm.length > 0 ? positionWarning : undefined}
        pickerButton={{
          label: t("attachments.gallery"),
          icon: "images-outline",
          variant: "secondary",
          isLoading: addImages.isPending,
          isDisabled: isStorageLow,
          onPress: () => pickFromGallery().catch(showError),
        }}
      />
      {getMaxAttachmentCount(draft.type, "document") > 0 && (
        <AttachmentEditor
          kind="document"
          draft={draft}
          cameraPermission={cameraPermission}
          pickerButton={{
            label: t("attachments.choosePdf"),
            icon: "document-attach-outline",
            variant: "secondary",
            isLoading: addPdf.isPending,
            onPress: addPdf.mutate,
          }}
        />
      )}
    </>
  );
}
