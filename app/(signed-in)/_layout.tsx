import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";

import { AlertBanner } from "@/components/alerts/AlertBanner";
import { NotificationTapHandler } from "@/components/alerts/NotificationTapHandler";
import { SignedInContext } from "@/context/SignedInContext";
import { isPasswordChangeRequired } from "@/domain/session";
import { useSignedInState } from "@/hooks/useSignedInState";
import { useStackOptions } from "@/hooks/useStackOptions";

export default function SignedInLayout() {
  const state = useSignedInState();
  const screenOptions = useStackOptions();
  if (!state) return null;
  const { userId, queryCache } = state.userServices;
  const hasAccess = !isPasswordChangeRequired(state.session);

  return (
    <SignedInContext key={userId} value={state}>
      <QueryClientProvider client={queryCache.queryClient}>
        <Stack screenOptions={screenOptions}>
          <Stack.Protected guard={hasAccess}>
            <Stack.Screen name="(tabs)" />
            {/* The iOS back swipe would leave all three steps, and competes with dragging the pin. */}
            <Stack.Screen name="compose" options={{ gestureEnabled: false }} />
            <Stack.Screen name="report/[id]" />
            <Stack.Screen name="alerts" />
          </Stack.Protected>
          <Stack.Screen name="change-password" />
        </Stack>
        {hasAccess && <NotificationTapHandler />}
        <AlertBanner />
      </QueryClientProvider>
    </SignedInContext>
  );
}
