import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/AppContext";

import { Page } from "./Page";
import { StateMessage } from "./StateMessage";

/** Drafts and the outbox live outside React, so a render error takes none of them with it. */
export function CrashScreen({ error }: Pick<ErrorBoundaryProps, "error">) {
  const { t } = useTranslation();
  const { device, userStore } = useServices();

  function restartApp(): void {
    // A cached reply that caused the crash would cause it again after the restart.
    const cacheCleared = userStore.getState().userServices?.queryCache.persister.removeQueries();
    void Promise.allSettled([cacheCleared]).then(device.lifecycle.restart);
  }

  useEffect(() => device.logError("the app crashed", error), [device, error]);

  return (
    <Page>
      <StateMessage
        icon="construct"
        tone="warning"
        title={t("crash.title")}
        hint={t("crash.hint")}
        action={{ label: t("crash.restart"), icon: "refresh", onPress: restartApp }}
      />
    </Page>
  );
}
