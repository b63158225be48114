import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PASSWORD_LIMITS } from "@/api/limits";
import { CredentialField } from "@/components/auth/CredentialField";
import { AppText } from "@/components/common/AppText";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ErrorText } from "@/components/common/ErrorText";
import { Page } from "@/components/common/Page";
import { PageBody } from "@/components/common/PageBody";
import { navigateBack, PageHeader } from "@/components/common/PageHeader";
import { TabHeader } from "@/components/common/TabHeader";
import { useServices } from "@/context/AppContext";
import { useSession } from "@/context/SignedInContext";
import { passwordChangeSchema } from "@/domain/credentials";
import { getErrorCode, getErrorText } from "@/domain/errors";
import { getUnsyncedReports } from "@/domain/outbox";
import { isPasswordChangeRequired } from "@/domain/session";
import { useOutboxItems } from "@/hooks/useOutbox";
import { useToast } from "@/hooks/useToast";

export default function PasswordScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showToast } = useToast();
  const isRequired = isPasswordChangeRequired(useSession());
  const [wasRequired] = useState(isRequired);
  const canSignOut = getUnsyncedReports(useOutboxItems()).length === 0;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" },
  });
  const { isSubmitting } = useFormState({ control });
  const [errorText, setErrorText] = useState<string>();

  // Home becomes a route only after the render in which the requirement ends.
  useEffect(() => {
    if (wasRequired && !isRequired) router.replace("/");
  }, [wasRequired, isRequired]);

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    setErrorText(undefined);
    try {
      await session.changePassword({ currentPassword, newPassword });
    } catch (error) {
      return setErrorText(getErrorText(getErrorCode(error), t));
    }
    showToast(t("password.changed"));
    if (!wasRequired) navigateBack();
  });

  const footer = (
    <>
      <ErrorText text={errorText} isCentered />
      <ButtonRow
        buttons={[
          isRequired &&
            canSignOut && {
              label: t("signOut.action"),
              variant: "secondary",
              onPress: session.signOut,
            },
          { label: t("password.save"), isLoading: isSubmitting, onPress: submitForm },
        ]}
      />
    </>
  );

  return (
    <Page>
      {isRequired ? (
        <TabHeader title={t("password.requiredTitle")} />
      ) : (
        <PageHeader title={t("password.title")} />
      )}
      <PageBody footer={footer}>
        <AppText color="textSecondary">
          {t(isRequired ? "password.requiredHint" : "password.hint", {
            minLength: PASSWORD_LIMITS.minLength,
          })}
        </AppText>
        <CredentialField
          control={control}
          name="currentPassword"
          label={t(isRequired ? "password.temporary" : "password.current")}
          isPassword
          autoComplete="current-password"
        />
        <CredentialField
          control={control}
          name="newPassword"
          label={t("password.new")}
          isPassword
          autoComplete="new-password"
        />
        <CredentialField
          control={control}
          name="repeatedPassword"
          label={t("password.repeat")}
          isPassword
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
      </PageBody>
    </Page>
  );
}
