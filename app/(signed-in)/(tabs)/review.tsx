import { Redirect, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { reportStatusValues, type StatusCounts } from "@/api/types";
import { FilterChips } from "@/components/common/FilterChips";
import { IconButton } from "@/components/common/IconButton";
import { Column } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { PageHeader } from "@/components/common/PageHeader";
import { SectionLabel } from "@/components/common/SectionLabel";
import { StateMessage } from "@/components/common/StateMessage";
import { ReportList } from "@/components/reports/ReportList";
import { CountTiles } from "@/components/review/CountTiles";
import { ReviewCard } from "@/components/review/ReviewCard";
import { type ReviewFilter, ReviewFilterSheet } from "@/components/review/ReviewFilterSheet";
import { useSession } from "@/context/SignedInContext";
import { canReview, getScopeLabel } from "@/domain/session";
import { useAsOfLabel } from "@/hooks/useAsOfLabel";
import { useNow } from "@/hooks/useNow";
import { REVIEW_REFETCH_INTERVAL_MS, useReportCounts } from "@/hooks/useReportCounts";
import { useReportList } from "@/hooks/useReportList";
import { SPACING } from "@/theme";
import { formatAge } from "@/utils/formatDate";
import { formatNumber } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

const STATUSES = reportStatusValues.filter((status) => status !== "draft");

export default function ReviewScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const session = useSession();
  const [status, setStatus] = useState<keyof StatusCounts | "all">("submitted");
  const [filter, setFilter] = useState<ReviewFilter>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { type, division } = filter;
  const counts = useReportCounts(division?.id).data;
  const { query, items } = useReportList(
    { type, divisionId: division?.id, status: status === "all" ? undefined : status },
    REVIEW_REFETCH_INTERVAL_MS,
  );
  const asOfLabel = useAsOfLabel(query);
  if (!canReview(session)) return <Redirect href="/" />;

  function showAllReports(): void {
    setStatus("all");
    setFilter({});
  }

  // The server's counts cover all three types.
  const statusOptions = STATUSES.map((value) => ({
    value,
    label: joinParts(t(`status.${value}`), counts && !type && formatNumber(counts.byStatus[value])),
  }));
  const updatedLabel =
    query.data && t("common.updated", { time: formatAge(query.dataUpdatedAt, now, t) });
  const scopeLabel = division
    ? t("session.division", { name: division.name })
    : getScopeLabel(session.user, t);
  const isFiltered = status !== "all" || type !== undefined || division !== undefined;

  const header = (
    <Column gap="compact" style={styles.header}>
      <CountTiles counts={counts} />
      <FilterChips
        options={[...statusOptions, { value: "all" as const, label: t("myReports.anyStatus") }]}
        selection={status}
        onSelect={setStatus}
      />
      <Column style={styles.gutter}>
        <SectionLabel label={t("review.newestFirst")} hint={asOfLabel ?? updatedLabel} />
      </Column>
    </Column>
  );

  return (
    <Page hasTintedTop>
      <PageHeader
        title={t("review.title")}
        subtitle={joinParts(scopeLabel, type && t(`reportType.${type}`))}
        action={
          <IconButton
            icon={type || division ? "funnel" : "funnel-outline"}
            label={t("review.filter")}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        onBack={() => router.navigate("/")}
      />
      <ReportList
        query={query}
        data={items}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => <ReviewCard report={item} now={now} />}
        ListHeaderComponent={header}
        emptyState={
          <StateMessage
            icon="checkmark-done"
            title={t(status === "submitted" ? "review.caughtUpTitle" : "myReports.noMatchTitle")}
            hint={t("review.emptyHint")}
            action={
              isFiltered
                ? { label: t("review.showAll"), variant: "secondary", onPress: showAllReports }
                : undefined
            }
          />
        }
      />
      {isSheetOpen && (
        <ReviewFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  gutter: { paddingHorizontal: SPACING.md },
});
