import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";
import { useSession } from "@/context/SignedInContext";

export function SessionNotice() {
  const { t } = useTranslation();
  const { status } = useSession();
  if (status === "active") return null;
  const isExpired = status === "expired";
  return (
    <Notice
      isAnnounced
      tone={isExpired ? "warning" : "danger"}
      icon="lock-closed"
      title={t(`session.${status}.title`)}
      text={t(`session.${status}.text`)}
      buttons={[
        {
          label: t(`session.${status}.action`),
          variant: isExpired ? "primary" : "secondary",
          onPress: () => router.navigate("/sign-in"),
        },
      ]}
    />
  );
}
