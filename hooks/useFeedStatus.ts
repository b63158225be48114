import { useTranslation } from "react-i18next";

import { useSession } from "@/context/SignedInContext";
import { canCallApi } from "@/domain/session";
import type { HotspotsState } from "@/services/hotspots.service";
import { formatShortDateTime } from "@/utils/formatDate";

import { useIsOnline } from "./useConnectivity";
import { useNow } from "./useNow";

export type FeedStatus =
  { kind: "loading" } | { kind: "neverLoaded" } | { kind: "current" | "outdated"; time: string };

export function useFeedStatus({ feed: { fetchedAt }, activity }: HotspotsState): FeedStatus {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const session = useSession();
  if (fetchedAt === undefined) return { kind: activity === "loading" ? "loading" : "neverLoaded" };
  const isCurrent = isOnline && canCallApi(session) && activity !== "failed";
  return { kind: isCurrent ? "current" : "outdated", time: formatShortDateTime(fetchedAt, now, t) };
}
