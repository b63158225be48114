import { useTranslation } from "react-i18next";

import { getErrorCode, getErrorText } from "@/domain/errors";
import { useIsOnline } from "@/hooks/useConnectivity";

import { StateMessage } from "./StateMessage";

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <StateMessage
      icon="alert-circle"
      tone="danger"
      title={t("loadFailure.title")}
      hint={getErrorText(getErrorCode(error), t)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  ) : (
    <StateMessage
      icon="cloud-offline"
      tone="warning"
      title={t("loadFailure.offlineTitle")}
      hint={t("loadFailure.offlineHint")}
    />
  );
}
