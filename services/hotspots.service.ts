import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Hotspot } from "@/api/types";
import type { Device } from "@/device/types";
import { HOTSPOT_CACHE_HOURS, isRefreshDue } from "@/domain/hotspot";

import type { ApiService } from "./api.service";
import { createHotspotCacheService, EMPTY_FEED, type HotspotFeed } from "./hotspotCache.service";

// About 25 KB compressed, which arrives within the request timeout on 2G.
const PAGE_SIZE = 1000;

export interface HotspotsState {
  hotspots: Hotspot[];
  feed: HotspotFeed;
  activity: "loading" | "idle" | "failed";
}

interface Dependencies {
  device: Device;
  userId: string;
  api: ApiService;
  canReachServer(): boolean;
}

export type HotspotsService = ReturnType<typeof createHotspotsService>;

export function createHotspotsService({ device, userId, api, canReachServer }: Dependencies) {
  const store = createStore<HotspotsState>(() => ({
    hotspots: [],
    feed: EMPTY_FEED,
    activity: "loading",
  }));
  const cache = createHotspotCacheService(device, userId);
  const mutex = new Mutex();
  let isCacheLoaded = false;
  let isRefreshRequested = false;

  function publishCache(): void {
    store.setState({ hotspots: cache.getHotspots(), feed: cache.getFeed() });
  }

  /** Each page is stored with its cursor, so an interrupted refresh resumes. */
  async function fetchChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const query = {
        hours: HOTSPOT_CACHE_HOURS,
        limit: PAGE_SIZE,
        changeCursor: cache.getFeed().changeCursor,
      };
      const page = await api.call((client) => client.GET("/hotspots", { params: { query } }));
      const { items, changeCursor, sensorStatuses, utcOffsetMinutes } = page;
      hasMore = page.hasMore;
      if (page.isReset) await cache.clearCache();
      const completion = hasMore ? {} : { fetchedAt: device.clock.getTime() };
      await cache.addPage(items, { changeCursor, sensorStatuses, utcOffsetMinutes, ...completion });
    }
  }

  /** Fetches at most once in 15 minutes unless `isForced`, which holds until a fetch succeeds. */
  function refreshHotspots({ isForced = false } = {}): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isCacheLoaded) {
        await cache.loadCache();
        isCacheLoaded = true;
        publishCache();
      }
      isRefreshRequested ||= isForced;
      const isDue =
        isRefreshRequested || isRefreshDue(cache.getFeed().fetchedAt, device.clock.getTime());
      if (!isDue || !canReachServer()) return store.setState({ activity: "idle" });

      store.setState({ activity: "loading" });
      try {
        await fetchChanges();
        isRefreshRequested = false;
        publishCache();
        store.setState({ activity: "idle" });
      } catch {
        store.setState({ activity: "failed" });
      }
    });
  }

  return { store, refreshHotspots };
}
