import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DialogBox } from "@/components/common/DialogBox";
import { useSession, useUserServices } from "@/context/SignedInContext";
import { useIsOnline } from "@/hooks/useConnectivity";

interface Props {
  unsyncedCount: number;
  onClose(): void;
}

export function SignOutBlockedDialog({ unsyncedCount, onClose }: Props) {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { status } = useSession();
  const isOnline = useIsOnline();
  const syncMutation = useMutation({ mutationFn: () => sync.sendAll({ overridesWifiOnly: true }) });

  function getExplanation(): string {
    if (status !== "active") return t(`session.${status}.text`);
    if (!isOnline) return t("signOut.blockedOffline");
    return t(syncMutation.isSuccess ? "signOut.stillBlocked" : "signOut.blockedText");
  }

  function openMyReports(): void {
    onClose();
    router.navigate("/reports");
  }

  return (
    <DialogBox
      icon="cloud-upload"
      tone="warning"
      title={t("signOut.blockedTitle", { count: unsyncedCount })}
      text={getExplanation()}
      buttons={[
        { label: t("signOut.viewReports"), variant: "secondary", onPress: openMyReports },
        {
          label: t("sync.syncNow"),
          isDisabled: !isOnline || status !== "active",
          isLoading: syncMutation.isPending,
          onPress: syncMutation.mutate,
        },
      ]}
      onClose={onClose}
    />
  );
}
