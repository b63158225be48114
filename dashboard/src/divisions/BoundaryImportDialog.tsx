import { Skeleton, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";

import { joinParts } from "@/utils/text";

import { api, buildFileBody, callApi } from "../api/client";
import { ErrorNotice } from "../common/ErrorNotice";
import { FilePicker } from "../common/FilePicker";
import { formatAreaKm2, formatCount } from "../common/format";
import { FormDialog } from "../common/FormDialog";
import { Notice } from "../common/Notice";
import { showSuccessToast } from "../common/toasts";
import { GEO_FILE_PICKER_PROPS } from "./geoFile";
import { OutlinePreview } from "./OutlinePreview";

function postImport(file: File, preview: boolean) {
  return callApi(
    api.POST("/boundary-imports", { params: { query: { preview } }, ...buildFileBody(file) }),
  );
}

export function BoundaryImportDialog({ onClose }: { onClose: () => void }) {
  const preview = useMutation({ mutationFn: (file: File) => postImport(file, true) });
  const commit = useMutation({
    mutationFn: (file: File) => postImport(file, false),
    onSuccess: () => {
      showSuccessToast("State boundary imported");
      onClose();
    },
  });
  const result = preview.data;
  const removedHotspotCount = result?.removedHotspotCount ?? 0;

  return (
    <FormDialog
      title="Import the state boundary"
      size={620}
      submitLabel="Import boundary"
      isDestructive={removedHotspotCount > 0}
      disabledReason={result ? undefined : "Choose a file to see a preview."}
      mutation={commit}
      onSubmit={() => preview.isSuccess && commit.mutate(preview.variables)}
      onClose={onClose}
    >
      <FilePicker
        {...GEO_FILE_PICKER_PROPS}
        description="All its shapes are joined into one, so the divisions file will do."
        file={preview.variables}
        onPick={preview.mutate}
      />
      {preview.isPending && <Skeleton role="progressbar" aria-label="Reading the file" h={70} />}
      <ErrorNotice error={preview.error} />
      {result && (
        <>
          <OutlinePreview outlines={[{ name: "New state boundary", boundary: result.boundary }]} />
          <Text>
            {joinParts(
              formatAreaKm2(result.areaKm2),
              `from ${formatCount(result.featureCount, "shape")}`,
              result.isRepaired && "outline repaired",
            )}
          </Text>
        </>
      )}
      {removedHotspotCount > 0 && (
        <Notice tone="warning">
          This deletes {formatCount(removedHotspotCount, "stored hotspot")} outside the new
          boundary.
        </Notice>
      )}
    </FormDialog>
  );
}
