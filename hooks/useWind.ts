import { useEffect } from "react";

import type { Wind } from "@/api/types";
import { useUserServices } from "@/context/SignedInContext";
import type { Draft } from "@/domain/draft";
import { HOUR_MS } from "@/utils/duration";

import { useIsOnline } from "./useConnectivity";
import { useNow } from "./useNow";

// The current wind does not describe the fire in an older draft.
const MAX_DRAFT_AGE_MS = HOUR_MS;

/** Adds a wind reading to the draft when one can be fetched. Nothing waits for it. */
export function useWind({ id, wind, capturedAt, location: { lat, lng } }: Draft): Wind | undefined {
  const { mapData, drafts } = useUserServices();
  const isRecent = useNow() - Date.parse(capturedAt) < MAX_DRAFT_AGE_MS;
  const needsWind = useIsOnline() && isRecent && !wind;

  useEffect(() => {
    if (!needsWind) return;
    const controller = new AbortController();
    void mapData.fetchWind({ lat, lng }, controller.signal).then((reading) => {
      if (reading && !controller.signal.aborted) void drafts.updateDraft(id, { wind: reading });
    });
    return () => controller.abort();
  }, [needsWind, id, lat, lng, mapData, drafts]);

  return wind;
}
