import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";

import type { Device } from "@/device/types";
import { isRetryable } from "@/domain/retry";
import { OFFLINE_SESSION_DAYS } from "@/domain/session";
import { DAY_MS, SECOND_MS } from "@/utils/duration";

import type { ConnectivityService } from "./connectivity.service";

/** Change this when a cached response's shape changes; older entries are then fetched again. */
const CACHE_VERSION = "1";

export type QueryCacheService = ReturnType<typeof createQueryCacheService>;

/** A query client whose results are stored per user and query, so that they read offline. */
export function createQueryCacheService(
  { keyValueStore }: Device,
  userId: string,
  connectivity: ConnectivityService,
) {
  const prefix = `users/${userId}/queries`;

  async function readEntries(): Promise<[string, string][]> {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await keyValueStore.multiGet(keys)).map(([key, value]) => [key, value ?? ""]);
  }

  const persister = experimental_createQueryPersister({
    storage: { ...keyValueStore, entries: readEntries },
    prefix,
    buster: CACHE_VERSION,
    maxAge: OFFLINE_SESSION_DAYS * DAY_MS,
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      // React Query's own online state follows browser events. `connectivity` drives refetching here.
      queries: {
        networkMode: "always",
        persister: persister.persisterFn,
        staleTime: 10 * SECOND_MS,
        // A hidden screen holds no subscription, and must still have its data when it returns.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && connectivity.isOnline() && isRetryable(error),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

  return { queryClient, persister };
}
