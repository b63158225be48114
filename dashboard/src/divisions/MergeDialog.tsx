import { Select, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { Division } from "@/api/types";

import { api, callApi } from "../api/client";
import { FormDialog } from "../common/FormDialog";
import { showSuccessToast } from "../common/toasts";
import { useDivisionOptions } from "../common/useDivisionOptions";

export function MergeDialog({ division, onClose }: { division: Division; onClose: () => void }) {
  const options = useDivisionOptions().filter(({ value }) => value !== division.id);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const merge = useMutation({
    mutationFn: (targetId: string) =>
      callApi(
        api.POST("/divisions/{id}/merge", {
          params: { path: { id: division.id } },
          body: { targetId },
        }),
      ),
    onSuccess: (target) => {
      showSuccessToast(`Merged ${division.name} into ${target.name}`);
      onClose();
    },
  });
  return (
    <FormDialog
      title={`Merge ${division.name}`}
      submitLabel="Merge"
      isDestructive
      disabledReason={chosenId ? undefined : "Choose a division."}
      mutation={merge}
      onSubmit={() => chosenId && merge.mutate(chosenId)}
      onClose={onClose}
    >
      <Text>
        The area, staff, reports and hotspots of {division.name} move to the division that you
        choose, and {division.name} is deleted. This cannot be undone.
      </Text>
      <Select
        label="Merge into"
        placeholder="Choose a division"
        searchable
        nothingFoundMessage="No match"
        data={options}
        value={chosenId}
        onChange={setChosenId}
      />
    </FormDialog>
  );
}
