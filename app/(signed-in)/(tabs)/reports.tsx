import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type ReportStatus, reportStatusValues, type ReportType } from "@/api/types";
import { FilterChips } from "@/components/common/FilterChips";
import { Column } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { StateMessage } from "@/components/common/StateMessage";
import { TabHeader } from "@/components/common/TabHeader";
import { DraftCard } from "@/components/reports/DraftCard";
import { QueueNotice } from "@/components/reports/QueueNotice";
import { ReportList } from "@/components/reports/ReportList";
import { SubmittedCard } from "@/components/reports/SubmittedCard";
import { useTypeOptions } from "@/components/reports/useTypeOptions";
import { NewReportSheet } from "@/components/tabs/NewReportSheet";
import { useSession } from "@/context/SignedInContext";
import { buildMyReportRows } from "@/domain/myReports";
import { isReportItem } from "@/domain/outbox";
import { useAsOfLabel } from "@/hooks/useAsOfLabel";
import { useNow } from "@/hooks/useNow";
import { useDrafts, useOutboxItems } from "@/hooks/useOutbox";
import { useReportList } from "@/hooks/useReportList";
import { SPACING } from "@/theme";

const SCREEN_ROW_COUNT = 10;

export default function MyReportsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const typeOptions = useTypeOptions();
  const [type, setType] = useState<ReportType | "all">("all");
  const [status, setStatus] = useState<ReportStatus | "all">("all");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const drafts = useDrafts();
  const outboxItems = useOutboxItems();
  // One unfiltered list is fetched and filtered here, so that every filter works offline.
  const { query, items } = useReportList({ authorId: useSession().user.id });
  const asOfLabel = useAsOfLabel(query);

  const allRows = useMemo(
    () => buildMyReportRows(drafts, outboxItems.filter(isReportItem), items),
    [drafts, outboxItems, items],
  );
  const rows = allRows.filter(
    (row) => ["all", row.type].includes(type) && ["all", row.status].includes(status),
  );

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsMoreRows = rows.length < SCREEN_ROW_COUNT && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMoreRows) void fetchNextPage();
  }, [needsMoreRows, fetchNextPage]);

  function clearFilters(): void {
    setType("all");
    setStatus("all");
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      <FilterChips options={typeOptions} selection={type} onSelect={setType} />
      <FilterChips
        options={[
          { value: "all" as const, label: t("myReports.anyStatus") },
          ...reportStatusValues.map((value) => ({ value, label: t(`status.${value}`) })),
        ]}
        selection={status}
        onSelect={setStatus}
      />
      <QueueNotice />
    </Column>
  );

  const emptyState =
    allRows.length > 0 ? (
      <StateMessage
        icon="funnel"
        tone="neutral"
        title={t("myReports.noMatchTitle")}
        hint={t("myReports.noMatchHint")}
        action={{ label: t("myReports.clearFilters"), variant: "secondary", onPress: clearFilters }}
      />
    ) : (
      <StateMessage
        icon="document-text"
        title={t("myReports.emptyTitle")}
        hint={t("myReports.emptyHint")}
        action={{ label: t("home.newReport"), icon: "add", onPress: () => setIsSheetOpen(true) }}
      />
    );

  const countLabel = t(hasNextPage ? "myReports.countAtLeast" : "myReports.count", {
    count: rows.length,
  });

  return (
    <Page>
      <TabHeader
        title={t("myReports.title")}
        note={asOfLabel ?? (rows.length > 0 ? countLabel : undefined)}
      />
      <ReportList
        query={query}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === "draft" ? (
            <DraftCard draft={row.draft} now={now} />
          ) : (
            <SubmittedCard row={row} now={now} />
          )
        }
        ListHeaderComponent={header}
        emptyState={emptyState}
      />
      {isSheetOpen && <NewReportSheet onClose={() => setIsSheetOpen(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.compact },
});
