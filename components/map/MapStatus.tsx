import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column } from "@/components/common/Layout";
import { Notice } from "@/components/common/Notice";
import { Pill } from "@/components/common/Pill";
import { useUserServices } from "@/context/SignedInContext";
import { useIsOnline } from "@/hooks/useConnectivity";
import type { FeedStatus } from "@/hooks/useFeedStatus";

interface Props {
  status: FeedStatus;
  sourceWarning: string | undefined;
  isEmpty: boolean;
}

/** Says how current and how complete the hotspots are. */
export function MapStatus({ status, sourceWarning, isEmpty }: Props) {
  const { t } = useTranslation();
  const { hotspots } = useUserServices();
  const isOnline = useIsOnline();

  if (status.kind === "neverLoaded") {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t("map.neverLoadedTitle")}
        text={t("map.neverLoadedHint")}
        buttons={[
          isOnline && {
            label: t("common.retry"),
            variant: "secondary",
            onPress: hotspots.refreshHotspots,
          },
        ]}
      />
    );
  }
  return (
    <Column gap="xs" style={styles.pills}>
      {status.kind === "loading" && (
        <Pill isFloating tone="info" icon="cloud-download" label={t("map.loading")} />
      )}
      {status.kind === "current" && (
        <Pill
          isFloating
          tone="brand"
          icon="checkmark-circle"
          label={t("common.updated", { time: status.time })}
        />
      )}
      {status.kind === "outdated" && (
        <Pill
          isFloating
          tone="warning"
          icon="cloud-offline"
          label={t(isOnline ? "map.notUpdated" : "map.offline", { time: status.time })}
        />
      )}
      {sourceWarning && <Pill isFloating tone="warning" icon="warning" label={sourceWarning} />}
      {isEmpty && !sourceWarning && status.kind !== "loading" && (
        <Pill isFloating tone="brand" icon="leaf" label={t("map.noHotspots")} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pills: { alignSelf: "flex-start", alignItems: "flex-start", maxWidth: "100%" },
});
