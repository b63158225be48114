import { Mutex } from "async-mutex";

import type { Device } from "@/device/types";
import { isRetryable } from "@/domain/retry";

import { createApiService } from "./api.service";

const TOKENS_KEY = "tokensToRevoke";

/** Ends sessions on the server, also after an offline sign-out, so that their pushes stop. */
export function createRevocationService(device: Device, apiUrl: string) {
  const mutex = new Mutex();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await device.secureStore.getItem(TOKENS_KEY)) ?? "[]");
  }

  function updateTokens(getUpdatedTokens: (tokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () =>
      device.secureStore.setItem(TOKENS_KEY, JSON.stringify(getUpdatedTokens(await readTokens()))),
    );
  }

  function queueToken(token: string): Promise<void> {
    return updateTokens((tokens) => [...tokens, token]);
  }

  async function revokeToken(token: string): Promise<void> {
    const api = createApiService({ device, apiUrl, getToken: () => token });
    try {
      await api.call((client) => client.POST("/auth/logout"));
    } catch (error) {
      if (isRetryable(error)) return;
    }
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  async function revokeQueuedTokens(): Promise<void> {
    try {
      await Promise.all((await readTokens()).map(revokeToken));
    } catch (error) {
      device.logError("revoking the queued tokens failed", error);
    }
  }

  return { queueToken, revokeQueuedTokens };
}
