import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DraftAttachments } from "@/components/attachments/DraftAttachments";
import { useIsAttaching } from "@/components/attachments/useIsAttaching";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ErrorText } from "@/components/common/ErrorText";
import { Notice } from "@/components/common/Notice";
import { PageBody } from "@/components/common/PageBody";
import { useUserServices } from "@/context/SignedInContext";
import { buildReportRecord, type Draft, isPhotoMissing } from "@/domain/draft";
import { getErrorCode, getErrorText } from "@/domain/errors";
import { useToast } from "@/hooks/useToast";

import type { FlowStep } from "./FlowProgress";
import { RecordSummary } from "./RecordSummary";

export const SUBMIT_MUTATION_KEY = ["submit"];

interface Props {
  draft: Draft;
  onSaveDraft(): void;
  onEdit(step: FlowStep): void;
}

export function ReviewStep({ draft, onSaveDraft, onEdit }: Props) {
  const { t } = useTranslation();
  const { submission } = useUserServices();
  const { showToast } = useToast();
  const isAttaching = useIsAttaching();
  const needsPhoto = isPhotoMissing(draft);

  const submit = useMutation({
    mutationKey: SUBMIT_MUTATION_KEY,
    async mutationFn() {
      if ((await submission.submitDraft(draft.id)) === "edit_kept") {
        showToast(t("compose.editKept"), "info");
      } else if (await submission.waitUntilAccepted(draft.id)) {
        showToast(t("compose.sent"));
      } else {
        showToast(t("compose.queued"), "pending");
      }
      router.dismissTo("/");
    },
  });

  const submitError = submit.isError ? getErrorText(getErrorCode(submit.error), t) : undefined;
  const footer = (
    <>
      <ErrorText text={needsPhoto ? t("compose.photoRequired") : submitError} isCentered />
      <ButtonRow
        buttons={[
          { label: t("compose.saveDraft"), variant: "secondary", onPress: onSaveDraft },
          {
            label: t("compose.submit"),
            icon: needsPhoto ? "lock-closed" : "paper-plane",
            isDisabled: needsPhoto,
            isLoading: isAttaching || submit.isPending || submit.isSuccess,
            onPress: submit.mutate,
          },
        ]}
      />
    </>
  );

  return (
    <PageBody footer={footer}>
      {draft.isUnsentEdit && (
        <Notice
          tone="warning"
          icon="copy"
          title={t("compose.secondReportTitle")}
          text={t("compose.secondReportText")}
        />
      )}
      <RecordSummary record={buildReportRecord(draft)} onEdit={onEdit} />
      <DraftAttachments draft={draft} highlightsMissingPhoto />
    </PageBody>
  );
}
