import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Layout";

export function ErrorText({ text, isCentered }: { text?: string; isCentered?: boolean }) {
  useAnnouncement(text);

  if (!text) return null;
  return (
    <Row role="alert" style={isCentered && { justifyContent: "center" }}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="captionBold" color="danger">
        {text}
      </AppText>
    </Row>
  );
}
