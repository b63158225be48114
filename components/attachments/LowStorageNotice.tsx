import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common/Notice";

export function LowStorageNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={{ material: "sd" }}
      title={t("attachments.lowStorageTitle")}
      text={t("errors.storage_low")}
    />
  );
}
