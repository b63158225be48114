import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Column } from "@/components/common/Layout";
import { Notice } from "@/components/common/Notice";
import { useServices } from "@/context/AppContext";
import { signInSchema } from "@/domain/credentials";
import { type AppErrorCode, getErrorCode, getErrorText } from "@/domain/errors";

import { CredentialField } from "./CredentialField";

export function SignInForm() {
  const { t } = useTranslation();
  const { session } = useServices();
  const previousSession = session.store.getState().session;
  const email =
    previousSession?.status === "deactivated" ? "" : (previousSession?.user.email ?? "");
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: "" },
  });
  const { isSubmitting } = useFormState({ control });
  const [errorCode, setErrorCode] = useState<AppErrorCode>();

  const submitForm = handleSubmit(async (credentials) => {
    setErrorCode(undefined);
    await session.signIn(credentials).catch((error) => setErrorCode(getErrorCode(error)));
  });

  const hints: Partial<Record<AppErrorCode, string>> = {
    invalid_credentials: t("signIn.invalidHint"),
    account_deactivated: t("signIn.deactivatedHint"),
  };

  return (
    <Column gap="md">
      <CredentialField
        control={control}
        name="email"
        label={t("signIn.email")}
        inputMode="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <CredentialField
        control={control}
        name="password"
        label={t("signIn.password")}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorCode && (
        <Notice
          isAnnounced
          tone="danger"
          icon="alert-circle"
          title={getErrorText(errorCode, t)}
          text={hints[errorCode]}
        />
      )}
      <Button label={t("signIn.submit")} isLoading={isSubmitting} onPress={submitForm} />
    </Column>
  );
}
