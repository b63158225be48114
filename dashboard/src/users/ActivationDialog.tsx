import { Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";

import type { User } from "@/api/types";

import { api, callApi } from "../api/client";
import { FormDialog } from "../common/FormDialog";

/** Deactivates an active account, or reactivates a deactivated one. */
export function ActivationDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const actionLabel = user.active ? "Deactivate" : "Reactivate";
  const update = useMutation({
    mutationFn: () =>
      callApi(
        api.PATCH("/users/{id}", {
          params: { path: { id: user.id } },
          body: { active: !user.active },
        }),
      ),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={`${actionLabel} ${user.name}?`}
      submitLabel={actionLabel}
      isDestructive={user.active}
      mutation={update}
      onSubmit={update.mutate}
      onClose={onClose}
    >
      <Text>
        {user.active
          ? "They can no longer sign in, and their phone stops sending reports and receiving alerts. Their reports are kept, and you can reactivate the account."
          : "They can sign in again with their password, and send the reports that are still on their phone."}
      </Text>
    </FormDialog>
  );
}
