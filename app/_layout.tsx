import { Stack } from "expo-router";

import { ToastHost } from "@/components/common/ToastHost";
import { useSignedInState } from "@/hooks/useSignedInState";
import { useStackOptions } from "@/hooks/useStackOptions";

export { CrashScreen as ErrorBoundary } from "@/components/common/CrashScreen";

export default function RootLayout() {
  const signedInState = useSignedInState();
  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={signedInState !== null}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        {/* An expired or deactivated session keeps its screens and may also sign in. */}
        <Stack.Protected guard={signedInState?.session.status !== "active"}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
