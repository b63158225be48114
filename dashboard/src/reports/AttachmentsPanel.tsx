import { Box, SimpleGrid, Text, UnstyledButton } from "@mantine/core";
import { useState } from "react";

import type { ReportDetail } from "@/api/types";
import { PDF_MIME } from "@/domain/attachment";

import { formatCount } from "../common/format";
import { Notice } from "../common/Notice";
import { Panel } from "../common/Panel";
import { AttachmentImage } from "./AttachmentImage";
import { PdfRow } from "./PdfRow";
import { PhotoViewer } from "./PhotoViewer";
import { getAttachmentSlots } from "./reportFacts";

export function AttachmentsPanel({ report }: { report: ReportDetail }) {
  const [viewedIndex, setViewedIndex] = useState(-1);
  const slots = getAttachmentSlots(report);
  const received = slots.flatMap(({ label, attachment }) =>
    attachment ? { label, attachment } : [],
  );
  const images = received.filter(({ attachment }) => attachment.mime !== PDF_MIME);
  const pdfs = received.filter(({ attachment }) => attachment.mime === PDF_MIME);
  const missingCount = slots.length - received.length;
  const viewedImage = images[viewedIndex];

  return (
    <Panel title="Photos and documents">
      {slots.length === 0 && (
        <Text c="dimmed" p={20}>
          This report has no photos or documents.
        </Text>
      )}
      {images.length > 0 && (
        <Box className="list-row" py="md">
          <SimpleGrid cols={3} spacing="sm" flex={1}>
            {images.map((image, index) => (
              <UnstyledButton
                key={image.attachment.id}
                aria-label={`Open ${image.label}`}
                bdrs="md"
                onClick={() => setViewedIndex(index)}
              >
                <AttachmentImage {...image} size="thumbnail" h={145} />
                <Text size="xs" c="dimmed" mt={4}>
                  {image.label}
                </Text>
              </UnstyledButton>
            ))}
          </SimpleGrid>
        </Box>
      )}
      {pdfs.map((pdf) => (
        <PdfRow key={pdf.attachment.id} {...pdf} />
      ))}
      {missingCount > 0 && (
        <Box p="md">
          <Notice tone="warning">
            The phone has yet to send {formatCount(missingCount, "file")}.
          </Notice>
        </Box>
      )}
      {viewedImage && (
        <PhotoViewer
          {...viewedImage}
          index={viewedIndex}
          imageCount={images.length}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(-1)}
        />
      )}
    </Panel>
  );
}
