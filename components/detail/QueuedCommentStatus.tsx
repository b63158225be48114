import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Layout";
import { SyncPill } from "@/components/reports/SyncPill";
import { useUserServices } from "@/context/SignedInContext";
import type { CommentItem } from "@/domain/outbox";
import { getFailureText } from "@/domain/syncText";
import { useSyncState } from "@/hooks/useOutbox";

export function QueuedCommentStatus({ item }: { item: CommentItem }) {
  const { t } = useTranslation();
  const { submission } = useUserServices();
  const syncState = useSyncState(item);
  if (syncState === "synced") return null;
  return (
    <Row wraps>
      <SyncPill item={item} />
      {syncState === "failed" && (
        <>
          <AppText variant="small" color="textSecondary">
            {getFailureText(item, t)}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            label={t("common.retry")}
            onPress={() => submission.retryItem(item.id)}
          />
        </>
      )}
    </Row>
  );
}
