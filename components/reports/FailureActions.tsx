import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/common/ButtonRow";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconButton } from "@/components/common/IconButton";
import { Column, Row } from "@/components/common/Layout";
import { useUserServices } from "@/context/SignedInContext";
import { canDeleteReport, canEditReport, type ReportItem } from "@/domain/outbox";
import { useReportNavigation } from "@/hooks/useReportNavigation";
import { useToast } from "@/hooks/useToast";

import { DeleteButton } from "./DeleteButton";

export function FailureActions({ item, onDeleted }: { item: ReportItem; onDeleted?(): void }) {
  const { t } = useTranslation();
  const { submission } = useUserServices();
  const { openDraft } = useReportNavigation();
  const { showToast, showError } = useToast();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const { id, record } = item;
  const failedAttachmentId = item.syncError?.attachmentId;

  function skipAttachment(attachmentId: string): void {
    const position = {
      value: record.attachmentIds.indexOf(attachmentId) + 1,
      total: record.attachmentIds.length,
    };
    submission.skipFailedAttachment(id, t("sync.skipComment", position)).catch(showError);
  }

  async function deleteReport(): Promise<void> {
    if (await submission.deleteFailedReport(id)) onDeleted?.();
    else showToast(t("myReports.delete.tooLate"), "error");
  }

  return (
    <Row>
      <Column fills>
        <ButtonRow
          isCompact
          buttons={[
            { label: t("common.retry"), icon: "refresh", onPress: () => submission.retryItem(id) },
            failedAttachmentId !== undefined && {
              label: t("sync.skipFile"),
              variant: "secondary",
              onPress: () => setIsConfirmingSkip(true),
            },
          ]}
        />
      </Column>
      {canEditReport(item) && (
        <IconButton
          icon="pencil"
          label={t("common.edit")}
          onPress={() => openDraft(id, record.type)}
        />
      )}
      {canDeleteReport(item) && (
        <DeleteButton subject="report" onDelete={() => deleteReport().catch(showError)} />
      )}
      {isConfirmingSkip && failedAttachmentId !== undefined && (
        <ConfirmDialog
          icon="document-attach"
          tone="danger"
          title={t("sync.skipTitle")}
          text={t("sync.skipText")}
          confirmLabel={t("sync.skipConfirm")}
          onConfirm={() => skipAttachment(failedAttachmentId)}
          onClose={() => setIsConfirmingSkip(false)}
        />
      )}
    </Row>
  );
}
