import { Image, type ImageProps } from "expo-image";

import { useUserServices } from "@/context/SignedInContext";
import { useColors } from "@/context/ThemeContext";
import type { AttachmentReference } from "@/domain/reportView";

interface Props {
  attachment: AttachmentReference;
  style: ImageProps["style"];
}

export function AttachmentThumbnail({ attachment, style }: Props) {
  const { reports } = useUserServices();
  const backgroundColor = useColors().disabled;
  return (
    <Image
      source={reports.getAttachmentSource(attachment, "thumbnail")}
      alt=""
      recyclingKey={attachment.id}
      contentFit="cover"
      style={[{ backgroundColor }, style]}
    />
  );
}
