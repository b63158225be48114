import { createStore } from "zustand/vanilla";

import { ApiError } from "@/api/errors";
import type { LoginInput, PasswordInput, User } from "@/api/types";
import type { Device } from "@/device/types";
import { isOfflinePeriodOver, type Session, sessionSchema } from "@/domain/session";

import { createApiService } from "./api.service";
import { createRevocationService } from "./revocation.service";
import { createStoredValue } from "./storage.service";

export interface SessionState {
  session: Session | null;
  token: string | null;
  /** The offline period is over: the screens need a sign-in, while the outbox may still send. */
  isLocked: boolean;
}

export type SessionService = ReturnType<typeof createSessionService>;

// The key names the user, so an interrupted sign-in cannot pair one user's data with another's token.
function getTokenKey(userId: string): string {
  return `token.${userId}`;
}

export function createSessionService(device: Device, apiUrl: string) {
  const { clock, secureStore, logError } = device;
  const store = createStore<SessionState>(() => ({ session: null, token: null, isLocked: false }));
  const storedSession = createStoredValue(device, {
    name: "session",
    schema: sessionSchema,
    hasFileCopies: true,
  });
  const revocation = createRevocationService(device, apiUrl);
  const anonymousApi = createApiService({ device, apiUrl, getToken: () => null });
  const api = createApiService({
    device,
    apiUrl,
    getToken: () => store.getState().token,
    onError: handleApiError,
  });

  /** Ignores the outcome of a request that an earlier session's `token` made. */
  function updateSession(token: string | null, getChanges: (session: Session) => Partial<Session>) {
    const state = store.getState();
    if (!state.session || state.token !== token) return;
    const session = { ...state.session, ...getChanges(state.session) };
    store.setState({ session, isLocked: isOfflinePeriodOver(session, clock.getTime()) });
    storedSession.write(session).catch((error) => logError("saving the session failed", error));
  }

  function handleApiError({ code }: ApiError, token: string | null): void {
    if (code === "unauthorized") updateSession(token, () => ({ status: "expired" }));
    if (code === "account_deactivated") updateSession(token, () => ({ status: "deactivated" }));
    if (code === "password_change_required") {
      updateSession(token, ({ user }) => ({ user: { ...user, mustChangePassword: true } }));
    }
  }

  function createActiveSession(user: User): Session {
    return sessionSchema.parse({ user, status: "active", lastContactAt: clock.getTime() });
  }

  /** Its requests carry a token only while `userId` is signed in. */
  function createUserApi(userId: string) {
    function getToken(): string | null {
      const { session, token } = store.getState();
      return session?.user.id === userId ? token : null;
    }
    return createApiService({ device, apiUrl, getToken, onError: handleApiError });
  }

  async function loadSession(): Promise<void> {
    const session = await storedSession.read();
    if (!session) return;
    // Android can lose or corrupt its Keystore key.
    const token = await secureStore.getItem(getTokenKey(session.user.id)).catch(() => null);
    store.setState({
      session: token ? session : { ...session, status: "expired" },
      token,
      isLocked: isOfflinePeriodOver(session, clock.getTime()),
    });
  }

  async function discardToken({ session, token }: SessionState): Promise<void> {
    if (!session || !token) return;
    await revocation.queueToken(token).catch((error) => logError("queueing a token failed", error));
    await secureStore.removeItem(getTokenKey(session.user.id));
  }

  async function signIn(body: LoginInput): Promise<void> {
    const { token, user } = await anonymousApi.call((client) =>
      client.POST("/auth/login", { body }),
    );
    const session = createActiveSession(user);
    try {
      await discardToken(store.getState());
      await secureStore.setItem(getTokenKey(user.id), token);
      await storedSession.write(session);
    } catch (error) {
      // A full phone must still be able to sign in and send its reports.
      logError("saving the session failed", error);
    }
    store.setState({ session, token, isLocked: false });
  }

  async function signOut(): Promise<void> {
    await discardToken(store.getState());
    store.setState({ session: null, token: null, isLocked: false });
    await storedSession.remove();
    void revocation.revokeQueuedTokens();
  }

  /** Renews the offline period and picks up a changed role, division or reactivation. */
  async function refreshSession(): Promise<void> {
    const { token } = store.getState();
    void revocation.revokeQueuedTokens();
    if (!token) return;
    try {
      const { user } = await api.call((client) => client.GET("/me"));
      updateSession(token, () => createActiveSession(user));
    } catch (error) {
      // An unreachable server leaves the cached session in use.
      if (!(error instanceof ApiError)) logError("refreshing the session failed", error);
    }
  }

  function updateLock(): void {
    const { session } = store.getState();
    store.setState({ isLocked: session !== null && isOfflinePeriodOver(session, clock.getTime()) });
  }

  async function changePassword(body: PasswordInput): Promise<void> {
    const { token } = store.getState();
    await api.call((client) => client.PUT("/me/password", { body }));
    updateSession(token, ({ user }) => ({ user: { ...user, mustChangePassword: false } }));
  }

  async function setSatelliteAlertsMuted(satelliteAlertsMuted: boolean): Promise<void> {
    const { token } = store.getState();
    const { user } = await api.call((client) =>
      client.PATCH("/me", { body: { satelliteAlertsMuted } }),
    );
    updateSession(token, () => createActiveSession(user));
  }

  return {
    store,
    createUserApi,
    loadSession,
    signIn,
    signOut,
    refreshSession,
    updateLock,
    changePassword,
    setSatelliteAlertsMuted,
  };
}
