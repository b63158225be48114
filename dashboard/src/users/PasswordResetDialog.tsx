import { Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";

import schemas from "@/api/schemas.generated.json";
import type { User } from "@/api/types";

import { api, callApi } from "../api/client";
import { formatCount } from "../common/format";
import { FormDialog } from "../common/FormDialog";
import { TemporaryPasswordsDialog } from "./TemporaryPasswordsDialog";

const MAX_RESET_COUNT = schemas.PasswordResetInput.properties.userIds.maxItems;

export function PasswordResetDialog({ users, onClose }: { users: User[]; onClose: () => void }) {
  const reset = useMutation({
    mutationFn: () =>
      callApi(api.POST("/password-resets", { body: { userIds: users.map(({ id }) => id) } })),
    gcTime: 0,
  });

  if (reset.isSuccess)
    return (
      <TemporaryPasswordsDialog
        title={`${formatCount(users.length, "password")} reset`}
        passwords={reset.data.items}
        onClose={onClose}
      />
    );
  return (
    <FormDialog
      title={
        users.length === 1
          ? `Reset the password of ${users[0]?.name}?`
          : `Reset ${formatCount(users.length, "password")}?`
      }
      submitLabel="Reset"
      isDestructive
      disabledReason={
        users.length > MAX_RESET_COUNT
          ? `Select at most ${formatCount(MAX_RESET_COUNT, "account")}.`
          : undefined
      }
      mutation={reset}
      onSubmit={reset.mutate}
      onClose={onClose}
    >
      <Text>
        They are signed out everywhere, and you get a temporary password to pass on. Unsent reports
        stay on the phone.
      </Text>
    </FormDialog>
  );
}
