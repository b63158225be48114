import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconButton } from "@/components/common/IconButton";

interface Props {
  subject: "draft" | "report";
  onDelete(): void;
}

export function DeleteButton({ subject, onDelete }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t(`myReports.delete.${subject}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash"
          tone="danger"
          title={t(`myReports.delete.${subject}.title`)}
          text={t("myReports.delete.text")}
          confirmLabel={t("common.delete")}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
