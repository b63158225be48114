import { createContext, use } from "react";

import type { Config, User } from "@/api/types";

export const SessionContext = createContext<{ user: User; config: Config } | null>(null);

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession must be called below SessionGate");
  const isAdmin = session.user.role === "admin";
  return {
    ...session,
    isAdmin,
    // Both are undefined for an administrator, whose scope is the state.
    scopeDivisionId: isAdmin ? undefined : session.user.divisionId,
    scopeName: isAdmin ? undefined : `${session.user.divisionName} Division`,
  };
}
