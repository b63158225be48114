import { PASSWORD_LIMITS } from "@/api/limits";

import { AuthLayout } from "./AuthLayout";
import { PasswordForm } from "./PasswordForm";
import { useSignOut } from "./useSignOut";

export function FirstPasswordPage() {
  const signOut = useSignOut();
  return (
    <AuthLayout
      title="Choose your password"
      description={`Replace the temporary password with one of at least ${PASSWORD_LIMITS.minLength} characters that only you know.`}
    >
      <PasswordForm
        currentPasswordLabel="Temporary password"
        cancelLabel="Sign out"
        onCancel={signOut}
      />
    </AuthLayout>
  );
}
