import { create } from "zustand";
import { persist } from "zustand/middleware";

import { queryClient } from "./queryClient";

export const useTokenStore = create(
  persist<{ token: string | null }>(() => ({ token: null }), { name: "machan-session" }),
);

// The next person at this computer must not see the previous one's data.
useTokenStore.subscribe((state, previousState) => {
  if (state.token !== previousState.token) queryClient.removeQueries();
});

// Signing in or out in one tab applies to all.
window.addEventListener("storage", () => void useTokenStore.persist.rehydrate());
