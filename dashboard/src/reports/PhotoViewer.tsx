import { Button, Group, Modal, Pagination, Text } from "@mantine/core";
import { useHotkeys } from "@mantine/hooks";
import { IoDownloadOutline } from "react-icons/io5";

import type { Attachment } from "@/api/types";
import { formatDateTime } from "@/utils/formatDate";
import { formatPosition } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { t } from "../i18n";
import { useAttachmentDownload } from "./attachmentFiles";
import { AttachmentImage } from "./AttachmentImage";

interface PhotoViewerProps {
  attachment: Attachment;
  label: string;
  index: number;
  imageCount: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({
  attachment,
  label,
  index,
  imageCount,
  onIndexChange,
  onClose,
}: PhotoViewerProps) {
  const download = useAttachmentDownload(attachment, label);
  const { takenAt, lat, lng } = attachment;
  useHotkeys([
    ["ArrowLeft", () => onIndexChange(Math.max(index - 1, 0))],
    ["ArrowRight", () => onIndexChange(Math.min(index + 1, imageCount - 1))],
  ]);

  return (
    <Modal opened title={label} size={960} onClose={onClose}>
      <AttachmentImage attachment={attachment} label={label} size="original" h="64dvh" />
      <Group mt="md">
        <Text flex={1} size="sm" c="dimmed">
          {joinParts(
            formatDateTime(takenAt, t),
            lat !== undefined && lng !== undefined && formatPosition({ lat, lng }),
          )}
        </Text>
        <Pagination
          total={imageCount}
          value={index + 1}
          withControls={false}
          hideWithOnePage
          size="lg"
          onChange={(page) => onIndexChange(page - 1)}
        />
        <Button
          variant="default"
          leftSection={<IoDownloadOutline size={18} />}
          loading={download.isPending}
          onClick={() => download.mutate()}
        >
          Download
        </Button>
      </Group>
    </Modal>
  );
}
