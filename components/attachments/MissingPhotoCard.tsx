import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";

interface Props {
  maxCount: number;
  children: ReactNode;
}

export function MissingPhotoCard({ maxCount, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card borderColor="danger" style={{ borderStyle: "dashed" }}>
      <Row gap="compact">
        <IconDisc icon="camera" tone="danger" />
        <Column fills>
          <AppText variant="cardTitle" color="danger">
            {t("attachments.missingTitle")}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t("attachments.missingHint", { maxCount })}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
