import { Anchor, Skeleton } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";

import { api, buildFileBody, callApi } from "../api/client";
import { ErrorNotice } from "../common/ErrorNotice";
import { FilePicker } from "../common/FilePicker";
import { formatCount } from "../common/format";
import { FormDialog } from "../common/FormDialog";
import { useDivisionOptions } from "../common/useDivisionOptions";
import { saveCsv } from "./saveCsv";
import { StaffImportPreview } from "./StaffImportPreview";

export function StaffImportDialog({ onClose }: { onClose: () => void }) {
  const [firstDivision] = useDivisionOptions();
  const preview = useMutation({
    mutationFn: (file: File) => callApi(api.POST("/user-imports", buildFileBody(file))),
  });
  const start = useMutation({
    mutationFn: (id: string) =>
      callApi(api.POST("/user-imports/{id}/start", { params: { path: { id } } })),
    onSuccess: onClose,
  });
  const validCount = preview.data?.validCount ?? 0;
  const emptyReason = preview.isSuccess
    ? "This file adds no account."
    : "Choose a file to see a preview.";

  function downloadTemplate() {
    const row = {
      Name: "Full name",
      Email: "name@example.org",
      Role: "field",
      Division: firstDivision?.label,
    };
    saveCsv([row], "machan-staff-template.csv");
  }

  return (
    <FormDialog
      title="Import staff"
      size={760}
      submitLabel={
        validCount > 0 ? `Create ${formatCount(validCount, "account")}` : "Create accounts"
      }
      disabledReason={validCount > 0 ? undefined : emptyReason}
      mutation={start}
      onSubmit={() => preview.isSuccess && start.mutate(preview.data.id)}
      onClose={onClose}
    >
      <FilePicker
        label="Staff list (CSV)"
        description="Up to 10,000 rows with the columns Name, Email, Role (field, supervisor or admin) and Division."
        accept=".csv,.tsv,.txt"
        file={preview.variables}
        onPick={preview.mutate}
      />
      {preview.isPending && <Skeleton role="progressbar" aria-label="Reading the file" h={70} />}
      <ErrorNotice error={preview.error} />
      {preview.isSuccess ? (
        <StaffImportPreview {...preview.data} />
      ) : (
        <Anchor
          component="button"
          type="button"
          size="sm"
          fw={600}
          w="fit-content"
          onClick={downloadTemplate}
        >
          Download a template
        </Anchor>
      )}
    </FormDialog>
  );
}
