import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/AppContext";

import { Page } from "./Page";
import { StateMessage } from "./StateMessage";

/** Drafts and the outbox live outside React, so a render error takes none of them with it. */
export function CrashScreen({ error }: Pick<ErrorBoundaryProps, "error">) {
  const { t } = useTranslation();
  const { device } = useServices();

  useEffect(() => device.logError("the app crashed", error), [device, error]);

  return (
    <Page>
      <StateMessage
        icon="construct"
        tone="warning"
        title={t("crash.title")}
        hint={t("crash.hint")}
        action={{ label: t("crash.restart"), icon: "refresh", onPress: device.lifecycle.restart }}
      />
    </Page>
  );
}
