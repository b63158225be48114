import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AlertBell } from "@/components/alerts/AlertBell";
import { Column, Row } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { RowGroup } from "@/components/common/RowGroup";
import { SectionLabel } from "@/components/common/SectionLabel";
import { SettingsNotice } from "@/components/common/SettingsNotice";
import { TabScrollView } from "@/components/common/TabScrollView";
import { Wordmark } from "@/components/common/Wordmark";
import { FireMapCard } from "@/components/home/FireMapCard";
import { MyReportsLink } from "@/components/home/MyReportsLink";
import { ReportTypeTiles } from "@/components/home/ReportTypeTiles";
import { ReviewLink } from "@/components/home/ReviewLink";
import { SessionNotice } from "@/components/home/SessionNotice";
import { StatusStrip } from "@/components/home/StatusStrip";
import { StorageNotices } from "@/components/home/StorageNotices";
import { UserGreeting } from "@/components/home/UserGreeting";
import { UnsentFireNotice } from "@/components/reports/UnsentFireNotice";
import { useSession } from "@/context/SignedInContext";
import { getUnsyncedReports, isUnsentFire } from "@/domain/outbox";
import { canReview } from "@/domain/session";
import { useIsOnline } from "@/hooks/useConnectivity";
import { useOutboxItems } from "@/hooks/useOutbox";
import { usePermissionPrompts } from "@/hooks/usePermissionPrompts";
import { SPACING } from "@/theme";

export default function HomeScreen() {
  const { t } = useTranslation();
  const isReviewer = canReview(useSession());
  const isOnline = useIsOnline();
  const notificationPermission = usePermissionPrompts();
  const unsentFires = getUnsyncedReports(useOutboxItems()).filter(isUnsentFire);

  return (
    <Page>
      <Column gap="compact" style={styles.header}>
        <Row>
          <Wordmark />
          <AlertBell />
        </Row>
        <StatusStrip />
      </Column>
      <TabScrollView>
        <SessionNotice />
        <UnsentFireNotice items={unsentFires} />
        <UserGreeting />
        <Column gap="sm">
          <SectionLabel
            label={t("home.newReport")}
            hint={isOnline ? undefined : t("home.offlineHint")}
          />
          <ReportTypeTiles />
        </Column>
        <StorageNotices />
        {isReviewer && notificationPermission.isDenied && (
          <SettingsNotice
            icon="notifications-off"
            title={t("alerts.deniedTitle")}
            text={t("alerts.deniedText")}
          />
        )}
        <FireMapCard />
        <RowGroup>
          <MyReportsLink />
          {isReviewer && <ReviewLink />}
        </RowGroup>
      </TabScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.compact },
});
