import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { useServices } from "@/context/AppContext";
import { useUserServices } from "@/context/SignedInContext";
import type { ReportItem } from "@/domain/outbox";
import { buildShareText } from "@/domain/shareText";
import { useIsWaitingForWifi } from "@/hooks/useConnectivity";

/** An SMS often gets through where mobile data does not. */
export function UnsentFireNotice({ items }: { items: ReportItem[] }) {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const { sync } = useUserServices();
  const isWaitingForWifi = useIsWaitingForWifi();
  if (items.length === 0) return null;

  const shareFires = () =>
    sharing.shareText(items.map(({ record }) => buildShareText(record, t)).join("\n\n"));

  return (
    <Notice
      tone="fire"
      icon="warning"
      title={t("unsentFire.title")}
      text={t(isWaitingForWifi ? "unsentFire.held" : "unsentFire.waiting", { count: items.length })}
      buttons={[
        isWaitingForWifi && {
          label: t("sync.sendNow"),
          tone: "fire",
          icon: "paper-plane",
          onPress: () => sync.sendAll({ overridesWifiOnly: true }),
        },
        {
          label: t("unsentFire.share"),
          variant: "secondary",
          icon: "chatbox-outline",
          onPress: shareFires,
        },
      ]}
    />
  );
}
