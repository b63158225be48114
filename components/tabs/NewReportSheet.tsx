import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/common/Sheet";
import { ReportTypeTiles } from "@/components/home/ReportTypeTiles";

export function NewReportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("home.newReport")} onClose={onClose}>
      <ReportTypeTiles onStart={onClose} />
    </Sheet>
  );
}
