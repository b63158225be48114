import { Button } from "@mantine/core";

import { AuthLayout } from "./AuthLayout";
import { useSignOut } from "./useSignOut";

export function FieldStaffPage() {
  const signOut = useSignOut();
  return (
    <AuthLayout
      title="Use the Machan app"
      description="The dashboard is for supervisors and administrators. To file reports and see the fire map, sign in to the Machan app on your phone with the same email and password."
    >
      <Button variant="default" onClick={signOut}>
        Sign out
      </Button>
    </AuthLayout>
  );
}
