import { zodResolver } from "@hookform/resolvers/zod";
import { Button, PasswordInput, Stack, TextInput } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { IoLockClosedOutline, IoMailOutline } from "react-icons/io5";

import type { LoginInput } from "@/api/types";
import { signInSchema } from "@/domain/credentials";

import { api, callApi } from "../api/client";
import { useTokenStore } from "../api/tokenStore";
import { ErrorNotice } from "../common/ErrorNotice";
import { t } from "../i18n";
import { AuthLayout } from "./AuthLayout";
import { getCredentialsError } from "./credentialsError";

export function SignInPage() {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(signInSchema) });
  const signIn = useMutation({
    mutationFn: (body: LoginInput) => callApi(api.POST("/auth/login", { body })),
    onSuccess: ({ token }) => useTokenStore.setState({ token }),
  });

  return (
    <AuthLayout title="Sign in to the dashboard" description="For supervisors and administrators.">
      <form noValidate onSubmit={handleSubmit((values) => signIn.mutate(values))}>
        <Stack>
          <TextInput
            {...register("email")}
            label={t("signIn.email")}
            type="email"
            autoComplete="username"
            autoFocus
            leftSection={<IoMailOutline size={18} />}
            error={getCredentialsError(formState.errors.email)}
          />
          <PasswordInput
            {...register("password")}
            label={t("signIn.password")}
            autoComplete="current-password"
            leftSection={<IoLockClosedOutline size={18} />}
            error={getCredentialsError(formState.errors.password)}
          />
          <ErrorNotice error={signIn.error} />
          <Button type="submit" size="lg" mt={4} loading={signIn.isPending}>
            {t("signIn.submit")}
          </Button>
        </Stack>
      </form>
    </AuthLayout>
  );
}
