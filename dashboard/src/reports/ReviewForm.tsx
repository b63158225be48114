import { Button, Group, Stack, Textarea } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { MAX_COMMENT_LENGTH } from "@/api/limits";
import type { ReportDetail, ReportStatus } from "@/api/types";

import { api, callApi } from "../api/client";
import { ErrorNotice } from "../common/ErrorNotice";
import { FormDialog } from "../common/FormDialog";
import { t } from "../i18n";

/** A comment box whose text is sent alone, or with a status change. */
export function ReviewForm({ report }: { report: ReportDetail }) {
  const [typedText, setTypedText] = useState("");
  const [isRejecting, setIsRejecting] = useState(false);
  const text = typedText.trim();
  const params = { path: { id: report.id } };
  const review = useMutation({
    mutationFn: async (action: ReportStatus | "comment") => {
      if (action === "comment")
        await callApi(api.POST("/reports/{id}/comments", { params, body: { text } }));
      else
        await callApi(
          api.POST("/reports/{id}/status", {
            params,
            body: { to: action, comment: text || undefined },
          }),
        );
    },
    onSuccess: () => {
      setTypedText("");
      setIsRejecting(false);
    },
  });
  const nextStatus = report.allowedTransitions.find(
    (status) => status === "acknowledged" || status === "action_taken" || status === "closed",
  );
  const commentProps = {
    autosize: true,
    minRows: 2,
    maxRows: 8,
    maxLength: MAX_COMMENT_LENGTH,
    value: typedText,
    onChange: ({ target }: { target: { value: string } }) => setTypedText(target.value),
  };

  return (
    <Stack gap="sm">
      <Textarea {...commentProps} aria-label="Comment" placeholder="Add a comment" />
      {!isRejecting && <ErrorNotice error={review.error} />}
      <Group gap={8} justify="flex-end">
        {text !== "" && (
          <Button
            variant="default"
            disabled={review.isPending}
            onClick={() => review.mutate("comment")}
          >
            Send comment
          </Button>
        )}
        {report.allowedTransitions.includes("rejected") && (
          <Button
            variant="outline"
            color="danger"
            disabled={review.isPending}
            onClick={() => setIsRejecting(true)}
          >
            {t("statusAction.rejected")}
          </Button>
        )}
        {nextStatus && (
          <Button loading={review.isPending} onClick={() => review.mutate(nextStatus)}>
            {t(`statusAction.${nextStatus}`)}
          </Button>
        )}
      </Group>
      {isRejecting && (
        <FormDialog
          title="Reject this report?"
          submitLabel={t("statusAction.rejected")}
          isDestructive
          mutation={review}
          disabledReason={text === "" ? "A reason is required." : undefined}
          onSubmit={() => review.mutate("rejected")}
          onClose={() => setIsRejecting(false)}
        >
          <Textarea
            {...commentProps}
            data-autofocus
            label="Reason"
            description={`${report.authorName} will see it. A rejection cannot be undone.`}
          />
        </FormDialog>
      )}
    </Stack>
  );
}
