import { TextInput } from "@mantine/core";
import { useInputState } from "@mantine/hooks";
import { useMutation } from "@tanstack/react-query";

import schemas from "@/api/schemas.generated.json";
import type { Division } from "@/api/types";

import { api, callApi } from "../api/client";
import { FormDialog } from "../common/FormDialog";

export function RenameDialog({ division, onClose }: { division: Division; onClose: () => void }) {
  const [typedName, setTypedName] = useInputState(division.name);
  const name = typedName.trim();
  const rename = useMutation({
    mutationFn: () =>
      callApi(
        api.PATCH("/divisions/{id}", { params: { path: { id: division.id } }, body: { name } }),
      ),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={`Rename ${division.name}`}
      submitLabel="Rename"
      disabledReason={name ? undefined : "Enter a name."}
      mutation={rename}
      onSubmit={rename.mutate}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label="Name"
        description="Imports match divisions by name, so use this one in later files."
        maxLength={schemas.DivisionUpdate.properties.name.maxLength}
        value={typedName}
        onChange={setTypedName}
      />
    </FormDialog>
  );
}
