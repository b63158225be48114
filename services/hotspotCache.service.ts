import { z } from "zod";

import type { Hotspot, SensorStatus } from "@/api/types";
import type { Device } from "@/device/types";
import { HOTSPOT_CACHE_HOURS, isWithinPeriod } from "@/domain/hotspot";

import { createStoredValue, createTable } from "./storage.service";

// The items are not validated one by one: 20,000 of them would delay the map on a slow phone.
const pageSchema = z.object({ index: z.number(), items: z.custom<Hotspot[]>(Array.isArray) });

const feedSchema = z.object({
  /** When the last complete refresh ended. Absent until the first one. */
  fetchedAt: z.number().optional(),
  changeCursor: z.string().optional(),
  sensorStatuses: z.custom<SensorStatus[]>(Array.isArray),
  utcOffsetMinutes: z.number(),
});

const manifestSchema = z.object({ feed: feedSchema, pageIndexes: z.array(z.number()) });

export type HotspotFeed = z.infer<typeof feedSchema>;

export const EMPTY_FEED: HotspotFeed = { sensorStatuses: [], utcOffsetMinutes: 0 };

/**
 * Stores each fetched page as its own value, which stays far below Android's 2 MB read limit and is
 * never rewritten. A later page overrides an earlier one. The manifest lists the pages that its
 * cursor presumes; if one is missing, the cache is discarded rather than shown with a gap.
 */
export function createHotspotCacheService(device: Device, userId: string) {
  const pageTable = createTable(device, {
    name: `users/${userId}/hotspotPages`,
    schema: pageSchema,
  });
  const manifest = createStoredValue(device, {
    name: `users/${userId}/hotspotManifest`,
    schema: manifestSchema,
  });
  let pages: z.infer<typeof pageSchema>[] = [];
  let feed = EMPTY_FEED;
  let nextPageIndex = 0;

  const logFailure = (error: unknown) => device.logError("saving the hotspot cache failed", error);

  async function keepPages(isKept: (page: (typeof pages)[number]) => boolean): Promise<void> {
    const removedPages = pages.filter((page) => !isKept(page));
    pages = pages.filter((page) => !removedPages.includes(page));
    await manifest.write({ feed, pageIndexes: pages.map(({ index }) => index) }).catch(logFailure);
    for (const { index } of removedPages) await pageTable.remove(String(index)).catch(logFailure);
  }

  async function loadCache(): Promise<void> {
    const stored = await manifest.read();
    pages = (await pageTable.readAll()).values.sort((first, second) => first.index - second.index);
    nextPageIndex = (pages.at(-1)?.index ?? -1) + 1;
    const isComplete = stored?.pageIndexes.every((index) =>
      pages.some((page) => page.index === index),
    );
    const pageIndexes = stored && isComplete ? stored.pageIndexes : [];
    if (stored && isComplete) feed = stored.feed;
    await keepPages(({ index }) => pageIndexes.includes(index));
  }

  /** Adds a page, and drops the pages whose hotspots are all older than the cached period. */
  async function addPage(items: Hotspot[], feedChanges: Partial<HotspotFeed>): Promise<void> {
    feed = { ...feed, ...feedChanges };
    if (items.length > 0) {
      const page = { index: nextPageIndex++, items };
      pages.push(page);
      await pageTable.write(String(page.index), page).catch(logFailure);
    }
    // The period ends at the newest hotspot, so that a wrong clock on the phone drops nothing.
    const periodEnd = Math.max(...items.map(({ acquiredAt }) => Date.parse(acquiredAt)));
    await keepPages((page) =>
      page.items.some(({ acquiredAt }) =>
        isWithinPeriod(acquiredAt, HOTSPOT_CACHE_HOURS, periodEnd),
      ),
    );
  }

  function clearCache(): Promise<void> {
    feed = EMPTY_FEED;
    return keepPages(() => false);
  }

  function getHotspots(): Hotspot[] {
    const hotspots = pages.flatMap((page) => page.items);
    return [...new Map(hotspots.map((hotspot) => [hotspot.id, hotspot])).values()];
  }

  return { loadCache, addPage, clearCache, getHotspots, getFeed: () => feed };
}
