import { useMutation } from "@tanstack/react-query";

import type { Attachment, AttachmentSize } from "@/api/types";

import { api, callApi } from "../api/client";
import { saveFile } from "../common/saveFile";
import { showErrorToast } from "../common/toasts";
import { getAttachmentFileName } from "./reportFacts";

/** Attachments need the bearer token, so an element cannot load them by URL. */
export function fetchAttachment({ id, reportId }: Attachment, size: AttachmentSize): Promise<Blob> {
  return callApi(
    api.GET("/reports/{id}/attachments/{attId}", {
      params: { path: { id: reportId, attId: id }, query: { size } },
      parseAs: "blob",
    }),
  );
}

export function useAttachmentDownload(attachment: Attachment, label: string) {
  return useMutation({
    mutationFn: () => fetchAttachment(attachment, "original"),
    onSuccess: (file) => saveFile(file, getAttachmentFileName(attachment, label)),
    onError: showErrorToast,
  });
}
