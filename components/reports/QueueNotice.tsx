import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/common/Notice";
import { SessionNotice } from "@/components/home/SessionNotice";
import { useSession, useUserServices } from "@/context/SignedInContext";
import { countPendingItems } from "@/domain/outbox";
import { useIsWaitingForWifi } from "@/hooks/useConnectivity";
import { useOutboxItems } from "@/hooks/useOutbox";
import { SPACING } from "@/theme";

/** Says what holds the whole queue, if anything does. */
export function QueueNotice() {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const isPaused = useSession().status !== "active";
  const hasUnsyncedItems = countPendingItems(useOutboxItems()) > 0;
  const isHeld = useIsWaitingForWifi() && hasUnsyncedItems;
  if (!isPaused && !isHeld) return null;

  return (
    <View style={styles.container}>
      {isPaused ? (
        <SessionNotice />
      ) : (
        <Notice
          tone="warning"
          icon="wifi"
          title={t("sync.waitingForWifi")}
          text={t("sync.wifiOnlyText")}
          buttons={[
            {
              label: t("sync.sendNow"),
              variant: "secondary",
              onPress: () => sync.sendAll({ overridesWifiOnly: true }),
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
