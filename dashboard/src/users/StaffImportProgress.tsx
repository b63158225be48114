import { Button, Progress } from "@mantine/core";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { IoDownloadOutline } from "react-icons/io5";

import type { UserImport } from "@/api/types";
import { formatNumber } from "@/utils/formatNumber";

import { api, callApi } from "../api/client";
import { formatCount } from "../common/format";
import { Notice } from "../common/Notice";
import { saveFile } from "../common/saveFile";
import { showErrorToast } from "../common/toasts";
import { getColorVariable } from "../theme";
import { PASSWORDS_FILE_NAME } from "./saveCsv";

export function StaffImportProgress({
  id,
  state,
  validCount,
  processedCount,
  createdCount,
}: UserImport) {
  const queryClient = useQueryClient();
  const download = useMutation({
    mutationFn: () =>
      callApi(
        api.POST("/user-imports/{id}/passwords", { params: { path: { id } }, parseAs: "blob" }),
      ),
    onSuccess: (file) => saveFile(file, PASSWORDS_FILE_NAME),
    onError: showErrorToast,
    gcTime: 0,
  });

  useEffect(() => {
    if (state === "completed") void queryClient.invalidateQueries({ queryKey: ["users"] });
  }, [queryClient, state]);

  if (state === "running") {
    return (
      <Notice
        tone="info"
        action={
          <Progress
            aria-label="Import progress"
            color="info"
            bg={getColorVariable("cardBackground")}
            w="40%"
            value={(100 * processedCount) / validCount}
          />
        }
      >
        Creating accounts: {formatNumber(processedCount)} of {formatNumber(validCount)}. You can
        leave this page.
      </Notice>
    );
  }
  return (
    <Notice
      tone="info"
      action={
        <Button
          color="info"
          size="sm"
          leftSection={<IoDownloadOutline size={18} />}
          loading={download.isPending}
          onClick={() => download.mutate()}
        >
          Download passwords
        </Button>
      }
    >
      Imported {formatCount(createdCount, "account")}. The temporary passwords can be downloaded
      once only.
    </Notice>
  );
}
