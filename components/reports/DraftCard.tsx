import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/common/IconButton";
import { useUserServices } from "@/context/SignedInContext";
import type { Draft } from "@/domain/draft";
import { getDraftTitle } from "@/domain/reportSummary";
import { useReportItem } from "@/hooks/useOutbox";
import { useReportNavigation } from "@/hooks/useReportNavigation";
import { useToast } from "@/hooks/useToast";
import { formatRecentDateTime } from "@/utils/formatDate";

import { DeleteButton } from "./DeleteButton";
import { ReportCard } from "./ReportCard";
import { StatusPill } from "./StatusPill";

export function DraftCard({ draft, now }: { draft: Draft; now: number }) {
  const { t } = useTranslation();
  const { submission } = useUserServices();
  const { openDraft } = useReportNavigation();
  const { showError } = useToast();
  const isEditInProgress = useReportItem(draft.id) !== undefined;
  const editNote = isEditInProgress ? t("myReports.editInProgress") : undefined;
  const handleEdit = () => openDraft(draft.id, draft.type);

  return (
    <ReportCard
      type={draft.type}
      title={getDraftTitle(draft, t)}
      subtitle={formatRecentDateTime(draft.capturedAt, now, t)}
      pills={<StatusPill status="draft" />}
      note={editNote ?? (draft.isUnsentEdit ? t("compose.editKept") : undefined)}
      sideActions={
        <>
          <IconButton icon="pencil" label={t("common.edit")} onPress={handleEdit} />
          {/* The key closes the dialog if the list recycles this card for another draft. */}
          <DeleteButton
            key={draft.id}
            subject="draft"
            onDelete={() => submission.deleteDraft(draft.id).catch(showError)}
          />
        </>
      }
      onPress={handleEdit}
    />
  );
}
