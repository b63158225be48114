import { PASSWORD_LIMITS } from "@/api/limits";

import { t } from "../i18n";
import { AuthLayout } from "./AuthLayout";
import { PasswordForm } from "./PasswordForm";
import { useSignOut } from "./useSignOut";

export function FirstPasswordPage() {
  const signOut = useSignOut();
  return (
    <AuthLayout
      title={t("password.requiredTitle")}
      description={t("password.requiredHint", { minLength: PASSWORD_LIMITS.minLength })}
    >
      <PasswordForm
        currentPasswordLabel={t("password.temporary")}
        cancelLabel="Sign out"
        onCancel={signOut}
      />
    </AuthLayout>
  );
}
