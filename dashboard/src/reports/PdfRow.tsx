import { Button } from "@mantine/core";
import { IoDocumentText, IoDownloadOutline } from "react-icons/io5";

import type { Attachment } from "@/api/types";
import { formatBytes } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { IconDisc } from "../common/IconDisc";
import { RowText } from "../common/RowText";
import { useAttachmentDownload } from "./attachmentFiles";

export function PdfRow({ attachment, label }: { attachment: Attachment; label: string }) {
  const download = useAttachmentDownload(attachment, label);
  return (
    <div className="list-row">
      <IconDisc icon={IoDocumentText} tone="seizure" size={40} />
      <RowText title={label} caption={joinParts("PDF", formatBytes(attachment.bytes))} />
      <Button
        variant="default"
        size="sm"
        aria-label={`Download ${label}`}
        leftSection={<IoDownloadOutline size={18} />}
        loading={download.isPending}
        onClick={() => download.mutate()}
      >
        Download
      </Button>
    </div>
  );
}
