import { createContext } from "react";

import type { Session } from "@/domain/session";
import type { UserServices } from "@/services/userServices";

import { useRequiredContext } from "./useRequiredContext";

export interface SignedInState {
  session: Session;
  userServices: UserServices;
}

export const SignedInContext = createContext<SignedInState | null>(null);

export function useSession(): Session {
  return useRequiredContext(SignedInContext, "SignedInContext").session;
}

export function useUserServices(): UserServices {
  return useRequiredContext(SignedInContext, "SignedInContext").userServices;
}
