import { useTranslation } from "react-i18next";

import { formatShortDateTime } from "@/utils/formatDate";

import { useIsOnline } from "./useConnectivity";
import { useNow } from "./useNow";

/** "As of 11:05" while a query shows cached data that it cannot refresh. */
export function useAsOfLabel(query: {
  dataUpdatedAt: number;
  isError: boolean;
}): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const isCurrent = useIsOnline() && !query.isError;
  if (isCurrent || query.dataUpdatedAt === 0) return undefined;
  return t("common.asOf", { time: formatShortDateTime(query.dataUpdatedAt, now, t) });
}
