import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { Alert } from "@/api/types";
import { AlertCard } from "@/components/alerts/AlertCard";
import { IconButton } from "@/components/common/IconButton";
import { Column } from "@/components/common/Layout";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { PageBody } from "@/components/common/PageBody";
import { PageHeader } from "@/components/common/PageHeader";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Skeleton } from "@/components/common/Skeleton";
import { StateMessage } from "@/components/common/StateMessage";
import { SessionNotice } from "@/components/home/SessionNotice";
import { useSession, useUserServices } from "@/context/SignedInContext";
import { useIsOnline } from "@/hooks/useConnectivity";
import { useNow } from "@/hooks/useNow";
import { formatAge, formatRecentDateTime } from "@/utils/formatDate";

export default function AlertsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const isSessionActive = useSession().status === "active";
  const service = useUserServices().alerts;
  const { alerts, readIds, fetchError } = useStore(service.store);
  const unreadIds = (alerts ?? []).map(({ id }) => id).filter((id) => !readIds.includes(id));
  const isToday = ({ createdAt }: Alert) => dayjs(createdAt).isSame(now, "day");

  function renderGroup(label: string, group: Alert[], formatTime: typeof formatAge) {
    if (group.length === 0) return null;
    return (
      <Column gap="sm">
        <SectionLabel label={label} />
        {group.map((alert) => (
          <AlertCard
            key={alert.id}
            alert={alert}
            isUnread={unreadIds.includes(alert.id)}
            timeLabel={formatTime(alert.createdAt, now, t)}
          />
        ))}
      </Column>
    );
  }

  function renderContent() {
    if (!alerts) {
      if (!isSessionActive) return null;
      return isOnline && !fetchError ? (
        <Skeleton />
      ) : (
        <LoadFailure error={fetchError} onRetry={service.fetchAlerts} />
      );
    }
    if (alerts.length === 0) {
      return (
        <StateMessage
          icon="notifications"
          title={t("alerts.emptyTitle")}
          hint={t("alerts.emptyHint")}
        />
      );
    }
    return (
      <>
        {renderGroup(t("date.today"), alerts.filter(isToday), formatAge)}
        {renderGroup(
          t("alerts.earlier"),
          alerts.filter((alert) => !isToday(alert)),
          formatRecentDateTime,
        )}
      </>
    );
  }

  return (
    <Page>
      <PageHeader
        title={t("alerts.title")}
        subtitle={alerts && (!isOnline || fetchError) ? t("alerts.notLive") : undefined}
        action={
          unreadIds.length > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t("alerts.markAllRead")}
              onPress={() => service.markRead(unreadIds)}
            />
          )
        }
      />
      <PageBody>
        <SessionNotice />
        {renderContent()}
      </PageBody>
    </Page>
  );
}
