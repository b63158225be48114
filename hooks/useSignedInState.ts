import { useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/AppContext";
import type { SignedInState } from "@/context/SignedInContext";

/** Null while nobody is signed in, the session is locked, or the user's data is still loading. */
export function useSignedInState(): SignedInState | null {
  const services = useServices();
  const { session, isLocked } = useStore(services.session.store);
  const { userServices } = useStore(services.userStore);
  return useMemo(
    () =>
      session && !isLocked && userServices?.userId === session.user.id
        ? { session, userServices }
        : null,
    [session, isLocked, userServices],
  );
}
