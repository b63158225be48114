import { useTranslation } from "react-i18next";

import { LowStorageNotice } from "@/components/attachments/LowStorageNotice";
import { Notice } from "@/components/common/Notice";
import { useUserServices } from "@/context/SignedInContext";
import { useIsStorageLow } from "@/hooks/useIsStorageLow";

export function StorageNotices() {
  const { t } = useTranslation();
  const { unreadableCount } = useUserServices();
  const isStorageLow = useIsStorageLow();
  return (
    <>
      {isStorageLow && <LowStorageNotice />}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("home.unreadableTitle", { count: unreadableCount })}
          text={t("home.unreadableText")}
        />
      )}
    </>
  );
}
