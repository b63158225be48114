import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReportStatus } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ErrorText } from "@/components/common/ErrorText";
import { STATUS_ICONS } from "@/components/reports/icons";
import { useUserServices } from "@/context/SignedInContext";
import { useCommentText } from "@/hooks/useCommentText";
import { useIsOnline } from "@/hooks/useConnectivity";
import { useToast } from "@/hooks/useToast";

const BUTTON_ORDER = ["rejected", "acknowledged", "action_taken", "closed"] as const;

interface Props {
  reportId: string;
  transitions: ReportStatus[];
  onCommentNeeded(): void;
}

/** The text in the comment box is sent with the change. */
export function StatusActions({ reportId, transitions, onCommentNeeded }: Props) {
  const { t } = useTranslation();
  const { reports } = useUserServices();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const [text, setText] = useCommentText(reportId);
  const [rejection, setRejection] = useState<"idle" | "needsComment" | "confirming">("idle");
  const comment = text.trim();

  const change = useMutation({
    mutationFn: (to: ReportStatus) =>
      reports.changeStatus(reportId, { to, comment: comment || undefined }),
    onSuccess(_, to) {
      setText("");
      showToast(t("detail.statusChanged", { status: t(`status.${to}`) }));
    },
    onError: showError,
  });

  function startRejection(): void {
    setRejection(comment ? "confirming" : "needsComment");
    if (!comment) onCommentNeeded();
  }

  return (
    <>
      {rejection === "needsComment" && !comment && (
        <ErrorText text={t("errors.comment_required")} isCentered />
      )}
      {!isOnline && (
        <AppText variant="captionBold" color="textSecondary" isCentered>
          {t("detail.needsConnection")}
        </AppText>
      )}
      <ButtonRow
        buttons={BUTTON_ORDER.filter((to) => transitions.includes(to)).map((to) => ({
          label: t(`statusAction.${to}`),
          icon: STATUS_ICONS[to],
          variant: to === "rejected" ? "destructive" : "primary",
          isLoading: change.isPending && change.variables === to,
          isDisabled: !isOnline || (change.isPending && change.variables !== to),
          onPress: to === "rejected" ? startRejection : () => change.mutate(to),
        }))}
      />
      {rejection === "confirming" && (
        <ConfirmDialog
          icon={STATUS_ICONS.rejected}
          tone="danger"
          title={t("detail.rejectTitle")}
          text={t("detail.rejectText")}
          confirmLabel={t("detail.rejectConfirm")}
          onConfirm={() => change.mutate("rejected")}
          onClose={() => setRejection("idle")}
        />
      )}
    </>
  );
}
