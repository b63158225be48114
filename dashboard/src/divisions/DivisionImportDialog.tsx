import { Select, Skeleton } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";

import type { FeatureProperty } from "@/api/types";

import { api, buildFileBody, callApi } from "../api/client";
import { ErrorNotice } from "../common/ErrorNotice";
import { FilePicker } from "../common/FilePicker";
import { formatCount } from "../common/format";
import { FormDialog } from "../common/FormDialog";
import { showSuccessToast } from "../common/toasts";
import { DivisionImportPreview } from "./DivisionImportPreview";
import { GEO_FILE_PICKER_PROPS } from "./geoFile";

interface ImportRequest {
  file: File;
  nameProperty?: string;
  preview: boolean;
}

function postImport({ file, ...query }: ImportRequest) {
  return callApi(api.POST("/division-imports", { params: { query }, ...buildFileBody(file) }));
}

function toPropertyOption({ name, distinctValueCount, sampleValues }: FeatureProperty) {
  return {
    value: name,
    label: `${name} (${formatCount(distinctValueCount, "value")}, such as ${sampleValues.slice(0, 3).join(", ")})`,
  };
}

export function DivisionImportDialog({ onClose }: { onClose: () => void }) {
  const inspection = useMutation({ mutationFn: postImport });
  const preview = useMutation({ mutationFn: postImport });
  const commit = useMutation({
    mutationFn: postImport,
    onSuccess: ({ divisions }) => {
      showSuccessToast(`Imported ${formatCount(divisions.length, "division")}`);
      onClose();
    },
  });

  function inspectFile(file: File) {
    preview.reset();
    commit.reset();
    inspection.mutate({ file, preview: true });
  }

  return (
    <FormDialog
      title="Import divisions"
      size={860}
      submitLabel={
        preview.isSuccess
          ? `Import ${formatCount(preview.data.divisions.length, "division")}`
          : "Import"
      }
      disabledReason={
        preview.isSuccess ? undefined : "Choose a file and its name property to see a preview."
      }
      mutation={commit}
      onSubmit={() => preview.isSuccess && commit.mutate({ ...preview.variables, preview: false })}
      onClose={onClose}
    >
      <FilePicker
        {...GEO_FILE_PICKER_PROPS}
        description="In longitude and latitude (WGS 84). A division with the same name keeps its staff and reports."
        file={inspection.variables?.file}
        onPick={inspectFile}
      />
      {inspection.isSuccess && (
        <Select
          label="Name property"
          placeholder="Which property holds the division's name?"
          nothingFoundMessage="The file's shapes have no properties"
          allowDeselect={false}
          data={inspection.data.properties.map(toPropertyOption)}
          value={preview.variables?.nameProperty ?? null}
          onOptionSubmit={(nameProperty) =>
            preview.mutate({ ...inspection.variables, nameProperty })
          }
        />
      )}
      {(inspection.isPending || preview.isPending) && (
        <Skeleton role="progressbar" aria-label="Reading the file" h={70} />
      )}
      <ErrorNotice error={inspection.error ?? preview.error} />
      {preview.isSuccess && <DivisionImportPreview {...preview.data} />}
    </FormDialog>
  );
}
