import type { i18n as I18n } from "i18next";
import { createStore } from "zustand/vanilla";

import type { Device } from "@/device/types";
import { canCallApi } from "@/domain/session";

import { createAlertsService } from "./alerts.service";
import { createAttachmentFilesService } from "./attachmentFiles.service";
import { createAttachmentsService } from "./attachments.service";
import type { ConnectivityService } from "./connectivity.service";
import { createDeliveryService } from "./delivery.service";
import { createDraftsService } from "./drafts.service";
import { createHotspotsService } from "./hotspots.service";
import { createMapDataService } from "./mapData.service";
import { createOutboxService } from "./outbox.service";
import { createPushRegistrationService } from "./pushRegistration.service";
import { createQueryCacheService } from "./queryCache.service";
import { createReportsService } from "./reports.service";
import { createRetentionService } from "./retention.service";
import type { SessionService } from "./session.service";
import type { SettingsService } from "./settings.service";
import { createSubmissionService } from "./submission.service";
import { createSyncService } from "./sync.service";

export interface SharedServices {
  device: Device;
  i18n: I18n;
  settings: SettingsService;
  connectivity: ConnectivityService;
  session: SessionService;
}

export type UserServices = Awaited<ReturnType<typeof loadUserServices>>;

/** Builds the services that hold one user's data, and loads that data. Phones are shared. */
export async function loadUserServices(shared: SharedServices, userId: string) {
  const { device, i18n, settings, connectivity, session } = shared;

  function isSessionUsable(): boolean {
    const current = session.store.getState().session;
    return current?.user.id === userId && canCallApi(current);
  }
  const canReachServer = () => connectivity.isOnline() && isSessionUsable();

  const api = session.createUserApi(userId);
  const queryCache = createQueryCacheService(device, userId, connectivity);
  const reports = createReportsService(device, api, queryCache);
  const hotspots = createHotspotsService({ device, userId, api, canReachServer });
  const mapData = createMapDataService(api);
  const outbox = createOutboxService(device, userId);
  const drafts = createDraftsService(device, userId, outbox);
  const attachmentFiles = createAttachmentFilesService({ device, userId, drafts, outbox });
  const sync = createSyncService({
    device,
    connectivity,
    settings,
    outbox,
    delivery: createDeliveryService({ device, api, drafts, outbox }),
    isSessionUsable,
    onDelivered: reports.invalidateReports,
  });
  const alerts = createAlertsService({
    device,
    userId,
    api,
    i18n,
    onNewAlerts(newAlerts) {
      reports.invalidateReports();
      if (newAlerts.some(({ kind }) => kind === "status_changed")) prefetchOfflineData();
      if (newAlerts.some(({ kind }) => kind === "satellite_hotspots")) {
        void hotspots.refreshHotspots({ isForced: true });
      }
    },
  });

  /** Stores what the screens show offline, even if the user has not opened them while online. */
  function prefetchOfflineData(): void {
    const { queryClient } = queryCache;
    void queryClient.prefetchInfiniteQuery(reports.getListQuery({ authorId: userId }));
    void queryClient.prefetchQuery(mapData.boundariesQuery);
    void queryClient.prefetchQuery(mapData.fireReportsQuery);
  }

  const loadResults = [await outbox.loadItems(), await drafts.loadDrafts()];
  await alerts.loadInbox();

  return {
    userId,
    unreadableCount: loadResults.reduce((sum, result) => sum + result.unreadableCount, 0),
    canReachServer,
    queryCache,
    reports,
    hotspots,
    outbox,
    drafts,
    attachmentFiles,
    sync,
    alerts,
    /** Typed comments by report id, kept while the user visits other screens. */
    commentTextStore: createStore<Record<string, string>>(() => ({})),
    mapData,
    prefetchOfflineData,
    attachments: createAttachmentsService({ device, userId, settings, drafts, attachmentFiles }),
    submission: createSubmissionService({ device, drafts, outbox, attachmentFiles, sync }),
    retention: createRetentionService({ device, api, outbox, attachmentFiles, sync }),
    pushRegistration: createPushRegistrationService(device, api, i18n),
  };
}
