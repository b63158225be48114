import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { PageBody } from "@/components/common/PageBody";
import { navigateBack, PageHeader } from "@/components/common/PageHeader";
import { Skeleton } from "@/components/common/Skeleton";
import { StateMessage } from "@/components/common/StateMessage";
import { ReportDetailBody } from "@/components/detail/ReportDetailBody";
import { useAsOfLabel } from "@/hooks/useAsOfLabel";
import { useReportView } from "@/hooks/useReportView";

export default function ReportViewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { report, item, query, isNotFound } = useReportView(id);
  const asOfLabel = useAsOfLabel(query);

  function renderPlaceholder() {
    if (!isNotFound) {
      return query.isError ? (
        <LoadFailure error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton />
      );
    }
    return (
      <StateMessage
        icon="eye-off"
        tone="neutral"
        title={t("detail.notFoundTitle")}
        hint={t("detail.notFoundHint")}
        action={{ label: t("detail.goBack"), variant: "secondary", onPress: navigateBack }}
      />
    );
  }

  return (
    <Page>
      <PageHeader title={t("detail.title")} subtitle={report && asOfLabel} />
      {report ? (
        <ReportDetailBody
          key={id}
          report={report}
          item={item}
          isPartial={query.isError && !query.data}
        />
      ) : (
        <PageBody>{renderPlaceholder()}</PageBody>
      )}
    </Page>
  );
}
