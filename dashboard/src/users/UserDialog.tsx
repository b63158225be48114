import { zodResolver } from "@hookform/resolvers/zod";
import { Select, TextInput } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";

import type { TemporaryPassword, User, UserInput } from "@/api/types";

import { api, callApi } from "../api/client";
import { FormDialog } from "../common/FormDialog";
import { useDivisionOptions } from "../common/useDivisionOptions";
import { TemporaryPasswordsDialog } from "./TemporaryPasswordsDialog";
import { ROLE_OPTIONS, USER_LIMITS, userSchema } from "./userForm";

async function createUser(body: UserInput): Promise<TemporaryPassword> {
  const { user, temporaryPassword } = await callApi(api.POST("/users", { body }));
  return { ...user, userId: user.id, temporaryPassword };
}

/** Edits `user`, or creates an account when it is absent. */
export function UserDialog({ user, onClose }: { user?: User; onClose: () => void }) {
  const divisionOptions = useDivisionOptions();
  const { control, register, handleSubmit, formState } = useForm({
    resolver: zodResolver(userSchema),
    defaultValues: user ?? { role: "field" },
  });
  // Registered in the order on screen, which decides the invalid field that gets the focus.
  const nameField = register("name");
  const emailField = register("email");
  const { field: roleField } = useController({ control, name: "role" });
  const { field: divisionField } = useController({ control, name: "divisionId" });
  const { errors } = formState;
  const create = useMutation({ mutationFn: createUser, gcTime: 0 });
  const update = useMutation({
    mutationFn: ({ id, body }: { id: string; body: UserInput }) =>
      callApi(api.PATCH("/users/{id}", { params: { path: { id } }, body })),
    onSuccess: onClose,
  });

  if (create.isSuccess)
    return (
      <TemporaryPasswordsDialog
        title="Account created"
        passwords={[create.data]}
        onClose={onClose}
      />
    );
  return (
    <FormDialog
      title={user ? `Edit ${user.name}` : "New account"}
      submitLabel={user ? "Save" : "Create account"}
      mutation={user ? update : create}
      onSubmit={handleSubmit((body) =>
        user ? update.mutate({ id: user.id, body }) : create.mutate(body),
      )}
      onClose={onClose}
    >
      <TextInput
        {...nameField}
        data-autofocus
        label="Name"
        autoComplete="off"
        maxLength={USER_LIMITS.name.maxLength}
        error={errors.name?.message}
      />
      <TextInput
        {...emailField}
        label="Email"
        type="email"
        autoComplete="off"
        maxLength={USER_LIMITS.email.maxLength}
        error={errors.email?.message}
      />
      <Select {...roleField} label="Role" allowDeselect={false} data={ROLE_OPTIONS} />
      <Select
        {...divisionField}
        value={divisionField.value ?? null}
        label="Division"
        placeholder={
          roleField.value === "admin" ? "Optional for an administrator" : "Choose a division"
        }
        searchable
        allowDeselect={false}
        nothingFoundMessage={divisionOptions.length === 0 ? "Import divisions first" : "No match"}
        data={divisionOptions}
        error={errors.divisionId?.message}
      />
    </FormDialog>
  );
}
