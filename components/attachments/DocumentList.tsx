import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Layout";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { useUserServices } from "@/context/SignedInContext";
import { useColors } from "@/context/ThemeContext";
import { PDF_MIME } from "@/domain/attachment";
import type { AttachmentView } from "@/domain/reportView";
import { useToast } from "@/hooks/useToast";
import { formatBytes } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { PhotoViewer } from "./PhotoViewer";

interface Props {
  documents: AttachmentView[];
  onRemove?(document: AttachmentView): void;
}

export function DocumentList({ documents, onRemove }: Props) {
  const { t } = useTranslation();
  const { reports } = useUserServices();
  const { seizure } = useColors();
  const { showError } = useToast();
  const [viewedImage, setViewedImage] = useState<AttachmentView | null>(null);
  const opening = useMutation({ mutationFn: reports.openPdf, onError: showError });
  if (documents.length === 0) return null;

  return (
    <>
      <RowGroup>
        {documents.map((document, index) => {
          const isPdf = document.mime === PDF_MIME;
          const isOpening = opening.isPending && opening.variables.id === document.id;
          return (
            <Row key={document.id} gap="xs">
              <ListRow
                icon={isPdf ? "document-text" : "image"}
                tone="seizure"
                label={document.fileName ?? t("attachments.document", { number: index + 1 })}
                description={joinParts(
                  t(isPdf ? "attachments.pdf" : "attachments.image"),
                  formatBytes(document.bytes),
                )}
                badge={isOpening && <ActivityIndicator color={seizure} />}
                trailing={onRemove ? false : undefined}
                disabled={opening.isPending}
                style={styles.row}
                onPress={() => (isPdf ? opening.mutate(document) : setViewedImage(document))}
              />
              {onRemove && (
                <IconButton
                  isPlain
                  icon="trash-outline"
                  label={t("attachments.removeDocument", { number: index + 1 })}
                  onPress={() => onRemove(document)}
                />
              )}
            </Row>
          );
        })}
      </RowGroup>
      {viewedImage && (
        <PhotoViewer photos={[viewedImage]} initialIndex={0} onClose={() => setViewedImage(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
