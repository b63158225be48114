import { Mutex } from "async-mutex";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Tagged } from "@/api/client";
import { type Alert, alertKindValues, type AlertList } from "@/api/types";
import type { Device, Unsubscribe } from "@/device/types";
import { getAlertTarget, getAlertText, isUrgentAlert } from "@/domain/alert";
import { DAY_MS, SECOND_MS } from "@/utils/duration";

import { type ApiService, REQUEST_TIMEOUT_MS } from "./api.service";
import { createStoredValue } from "./storage.service";

// Below the idle timeouts of carrier NATs and reverse proxies.
const POLL_TIMEOUT_SECONDS = 25;
const POLL_RETRY_DELAY_MS = 5 * SECOND_MS;

const inboxSchema = z.object({
  /** Absent until the first reply. */
  alerts: z.custom<Alert[]>(Array.isArray).optional(),
  etag: z.string().optional(),
  readIds: z.array(z.string()),
});

type Inbox = z.infer<typeof inboxSchema>;

export interface AlertsState extends Inbox {
  /** The alert that the in-app banner shows. */
  bannerAlert: Alert | null;
  fetchError: unknown;
}

interface Dependencies {
  device: Device;
  userId: string;
  api: ApiService;
  i18n: I18n;
  onNewAlerts(alerts: Alert[]): void;
}

export type AlertsService = ReturnType<typeof createAlertsService>;

export function createAlertsService({ device, userId, api, i18n, onNewAlerts }: Dependencies) {
  const { clock, lifecycle, push, logError } = device;
  const store = createStore<AlertsState>(() => ({
    readIds: [],
    bannerAlert: null,
    fetchError: null,
  }));
  const storedInbox = createStoredValue(device, {
    name: `users/${userId}/alerts`,
    schema: inboxSchema,
  });
  const mutex = new Mutex();

  async function loadInbox(): Promise<void> {
    store.setState((await storedInbox.read()) ?? {});
  }

  function updateInbox(changes: Partial<Inbox>): Promise<void> {
    store.setState(changes);
    const { alerts, etag, readIds } = store.getState();
    return storedInbox
      .write({ alerts, etag, readIds })
      .catch((error) => logError("saving the alerts failed", error));
  }

  /** Skips the alerts that a push has already shown. */
  async function announceAlerts(alerts: Alert[]): Promise<void> {
    const shownIds = [...(await push.listPresentedAlertIds()), ...store.getState().readIds];
    const unshownAlerts = alerts.filter(({ id }) => !shownIds.includes(id));
    if (lifecycle.isForeground()) {
      const candidates = unshownAlerts.concat(store.getState().bannerAlert ?? []);
      store.setState({ bannerAlert: candidates.find(isUrgentAlert) ?? candidates[0] ?? null });
      return;
    }
    for (const alert of unshownAlerts) {
      await push.show({
        ...getAlertText(alert, i18n.t),
        alertId: alert.id,
        channelId: isUrgentAlert(alert) ? "fire-alerts" : "report-updates",
        data: getAlertTarget(alert),
      });
    }
  }

  async function applyReply({ data, etag }: Tagged<AlertList>): Promise<void> {
    const { alerts: knownAlerts, etag: knownEtag, readIds } = store.getState();
    if (knownAlerts && etag === knownEtag) return;
    // A newer server can send kinds that this release cannot word.
    const alerts = data.items.filter(({ kind }) => alertKindValues.includes(kind));
    if (!knownAlerts) {
      const oldAlerts = alerts.filter(
        ({ createdAt }) => clock.getTime() - Date.parse(createdAt) > DAY_MS,
      );
      return updateInbox({ alerts, etag, readIds: [...readIds, ...oldAlerts.map(({ id }) => id)] });
    }
    const newAlerts = alerts.filter(({ id }) => !knownAlerts.some((known) => known.id === id));
    await updateInbox({
      alerts,
      etag,
      readIds: readIds.filter((id) => alerts.some((alert) => alert.id === id)),
    });
    if (newAlerts.length === 0) return;
    onNewAlerts(newAlerts);
    await announceAlerts(newAlerts);
  }

  /** Waits up to `timeoutSeconds` for a change. Resolves to whether the server answered. */
  async function fetchAlerts(timeoutSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const { alerts, etag } = store.getState();
    const params = { query: { timeoutSeconds }, header: { "If-None-Match": etag } };
    try {
      const reply = await api.callConditionally(
        (client) => client.GET("/alerts", { params }),
        alerts && { data: { items: alerts }, etag },
        { signal, timeoutMs: timeoutSeconds * SECOND_MS + REQUEST_TIMEOUT_MS },
      );
      await mutex.runExclusive(() => applyReply(reply));
      store.setState({ fetchError: null });
      return true;
    } catch (fetchError) {
      if (!signal?.aborted) store.setState({ fetchError });
      return false;
    }
  }

  /** Long-polls until the returned function is called. */
  function startPolling(): Unsubscribe {
    const controller = new AbortController();
    let cancelRetry: Unsubscribe | undefined;

    async function pollOnce(): Promise<void> {
      const hasAnswered = await fetchAlerts(POLL_TIMEOUT_SECONDS, controller.signal);
      if (controller.signal.aborted) return;
      // Without an ETag, as behind a proxy that strips it, the server would answer at once forever.
      if (hasAnswered && store.getState().etag) void pollOnce();
      else cancelRetry = clock.startTimer(pollOnce, POLL_RETRY_DELAY_MS);
    }

    void pollOnce();
    return () => {
      controller.abort();
      cancelRetry?.();
    };
  }

  function markRead(alertIds: string[]): Promise<void> {
    return updateInbox({ readIds: [...new Set([...store.getState().readIds, ...alertIds])] });
  }

  const dismissBanner = () => store.setState({ bannerAlert: null });

  return { store, loadInbox, fetchAlerts, startPolling, markRead, dismissBanner };
}
