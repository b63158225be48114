import { useMutation } from "@tanstack/react-query";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { MAX_COMMENT_LENGTH } from "@/api/limits";
import { IconButton } from "@/components/common/IconButton";
import { TextBox } from "@/components/common/TextBox";
import { useUserServices } from "@/context/SignedInContext";
import { useCommentText } from "@/hooks/useCommentText";
import { useToast } from "@/hooks/useToast";

interface Props {
  ref: Ref<TextInput>;
  reportId: string;
  isNeededToReject: boolean;
}

export function CommentBox({ ref, reportId, isNeededToReject }: Props) {
  const { t } = useTranslation();
  const { submission } = useUserServices();
  const { showError } = useToast();
  const [text, setText] = useCommentText(reportId);
  const sending = useMutation({
    mutationFn: () => submission.submitComment(reportId, text),
    onSuccess: () => setText(""),
    onError: showError,
  });

  return (
    <TextBox
      ref={ref}

      label={t("detail.comment")}
      placeholder={t(isNeededToReject ? "detail.commentToReject" : "detail.commentPlaceholder")}
      value={text}
      onChangeText={setText}
      multiline
      maxLength={MAX_COMMENT_LENGTH}
      trailing={
        text.trim() !== "" && (
          <IconButton
            isPlain
            icon="send"
            color="brand"
            label={t("detail.sendComment")}
            disabled={sending.isPending}
            onPress={sending.mutate}
          />
        )
      }
    />
  );
}
