import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { Notice } from "@/components/common/Notice";
import { PageBody } from "@/components/common/PageBody";
import { FieldGrid } from "@/components/reports/FieldGrid";
import { FLAG_ICONS, REPORT_TYPE_ICONS } from "@/components/reports/icons";
import { StatusPill } from "@/components/reports/StatusPill";
import { UnsentFireNotice } from "@/components/reports/UnsentFireNotice";
import { useServices } from "@/context/AppContext";
import { isSynced, isUnsentFire, type ReportItem } from "@/domain/outbox";
import { getReportFields, getReportFlags, getReportTitle } from "@/domain/reportSummary";
import { getCaptureFields, type ReportView } from "@/domain/reportView";
import { buildShareText } from "@/domain/shareText";
import { formatReportNumber, joinParts } from "@/utils/text";

import { CommentBox } from "./CommentBox";
import { DeliveryCard } from "./DeliveryCard";
import { ReportMedia } from "./ReportMedia";
import { ReportTimeline } from "./ReportTimeline";
import { StatusActions } from "./StatusActions";

interface Props {
  report: ReportView;
  item: ReportItem | undefined;
  /** The server's attachments and history could not be loaded. */
  isPartial: boolean;
}

export function ReportDetailBody({ report, item, isPartial }: Props) {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const commentInputRef = useRef<TextInput>(null);
  const { id, type, status, allowedTransitions } = report;

  const footer = allowedTransitions.length > 0 && (
    <StatusActions
      key={status}
      reportId={id}
      transitions={allowedTransitions}
      onCommentNeeded={() => commentInputRef.current?.focus()}
    />
  );

  return (
    <PageBody footer={footer}>
      <Row gap="compact">
        <IconDisc icon={REPORT_TYPE_ICONS[type]} tone={type} size={48} />
        <Column fills>
          <Row gap="xs" wraps isSpread>
            <AppText role="heading" variant="heading">
              {getReportTitle(report, t)}
            </AppText>
            {status && <StatusPill status={status} />}
          </Row>
          <AppText variant="small" color="textSecondary">
            {joinParts(report.authorName, report.divisionName, formatReportNumber(id))}
          </AppText>
        </Column>
      </Row>
      {item && isUnsentFire(item) && <UnsentFireNotice items={[item]} />}
      {item && !isSynced(item) && <DeliveryCard item={item} />}
      {isPartial && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t("detail.partialTitle")}
          text={t("detail.partialText")}
        />
      )}
      <ReportMedia report={report} />
      <Card>
        <FieldGrid fields={getReportFields(report, t)} />
        <Divider />
        <FieldGrid fields={getCaptureFields(report, t)} />
        {type === "fire" && (
          <Button
            isCompact
            variant="secondary"
            icon="share-social-outline"
            label={t("detail.shareLocation")}
            onPress={() => sharing.shareText(buildShareText(report, t))}
          />
        )}
      </Card>
      {getReportFlags(report).map((flag) => (
        <Notice
          key={flag}
          tone="warning"
          icon={FLAG_ICONS[flag]}
          title={t(`flags.${flag}.label`)}
          text={t(`flags.${flag}.description`)}
        />
      ))}
      <ReportTimeline report={report} />
      {status && (
        <CommentBox
          ref={commentInputRef}
          reportId={id}
          isNeededToReject={allowedTransitions.includes("rejected")}
        />
      )}
    </PageBody>
  );
}
