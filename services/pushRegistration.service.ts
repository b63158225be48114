import type { i18n as I18n } from "i18next";

import { ApiError } from "@/api/errors";
import { localeValues } from "@/api/types";
import type { Device, PushToken } from "@/device/types";

import type { ApiService } from "./api.service";

/** Tells the server where, and in which language, to push this login's alerts. */
export function createPushRegistrationService(
  { push, logError }: Device,
  api: ApiService,
  i18n: I18n,
) {
  let isRegistered = false;

  /** A failure is no error for the user: the inbox and the background task still deliver alerts. */
  async function registerToken(rotatedToken?: PushToken): Promise<void> {
    isRegistered = false;
    try {
      const locale = localeValues.find((value) => value === i18n.language);
      const body = { ...(rotatedToken ?? (await push.register())), locale };
      await api.call((client) => client.PUT("/me/push-token", { body }));
      isRegistered = true;
    } catch (error) {
      if (!(error instanceof ApiError)) logError("getting the push token failed", error);
    }
  }

  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerToken();
  }

  return { registerToken, ensureRegistered };
}
