import { zodResolver } from "@hookform/resolvers/zod";
import { Button, Group, PasswordInput, Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";

import { PASSWORD_LIMITS } from "@/api/limits";
import type { PasswordInput as PasswordChange } from "@/api/types";
import { passwordChangeSchema } from "@/domain/credentials";

import { api, callApi } from "../api/client";
import { ErrorNotice } from "../common/ErrorNotice";
import { showSuccessToast } from "../common/toasts";
import { t } from "../i18n";
import { getCredentialsError } from "./credentialsError";

interface PasswordFormProps {
  currentPasswordLabel: string;
  cancelLabel: string;
  onCancel: () => void;
  onSaved?: () => void;
}

export function PasswordForm({
  currentPasswordLabel,
  cancelLabel,
  onCancel,
  onSaved,
}: PasswordFormProps) {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
  });
  const changePassword = useMutation({
    mutationFn: ({ currentPassword, newPassword }: PasswordChange) =>
      callApi(api.PUT("/me/password", { body: { currentPassword, newPassword } })),
    onSuccess: () => {
      showSuccessToast(t("password.changed"));
      onSaved?.();
    },
  });
  const fields = [
    { name: "currentPassword", label: currentPasswordLabel, autoComplete: "current-password" },
    { name: "newPassword", label: t("password.new"), autoComplete: "new-password" },
    { name: "repeatedPassword", label: t("password.repeat"), autoComplete: "new-password" },
  ] as const;

  return (
    <form noValidate onSubmit={handleSubmit((values) => changePassword.mutate(values))}>
      <Stack>
        {fields.map(({ name, ...inputProps }) => (
          <PasswordInput
            key={name}
            {...register(name)}
            {...inputProps}
            maxLength={PASSWORD_LIMITS.maxLength}
            error={getCredentialsError(formState.errors[name])}
          />
        ))}
        <ErrorNotice error={changePassword.error} />
        <Group grow gap="sm" mt={4}>
          <Button variant="default" onClick={onCancel}>
            {cancelLabel}
          </Button>
          <Button type="submit" loading={changePassword.isPending}>
            {t("password.save")}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
