import { Box, Center, Skeleton, Text, type BoxProps } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import type { Attachment, AttachmentSize } from "@/api/types";

import { getColorVariable } from "../theme";
import { fetchAttachment } from "./attachmentFiles";

interface AttachmentImageProps extends BoxProps {
  attachment: Attachment;
  label: string;
  size: AttachmentSize;
}

export function AttachmentImage({ attachment, label, size, ...boxProps }: AttachmentImageProps) {
  const { data: file, isPending } = useQuery({
    queryKey: ["attachment", attachment, size],
    queryFn: () => fetchAttachment(attachment, size),
    staleTime: "static",
  });

  const attachFile = useCallback(
    (image: HTMLImageElement) => {
      if (!file) return;
      const url = URL.createObjectURL(file);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [file],
  );

  return (
    <Box bg={getColorVariable("surface")} bdrs="md" style={{ overflow: "hidden" }} {...boxProps}>
      {isPending && <Skeleton role="progressbar" aria-label={label} h="100%" radius={0} />}
      {file && (
        <img
          ref={attachFile}
          alt={label}
          width="100%"
          height="100%"
          style={{ objectFit: size === "thumbnail" ? "cover" : "contain" }}
        />
      )}
      {!isPending && !file && (
        <Center h="100%" p="xs">
          <Text size="xs" c="dimmed" ta="center">
            Could not load the image
          </Text>
        </Center>
      )}
    </Box>
  );
}
