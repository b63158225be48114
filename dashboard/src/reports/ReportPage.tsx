import { Button, Group, Stack } from "@mantine/core";
import { IoPrintOutline } from "react-icons/io5";
import { Link } from "react-router";

import { getReportFields, getReportFlags, getReportTitle } from "@/domain/reportSummary";
import { formatDateTime } from "@/utils/formatDate";
import { formatReportNumber, joinParts } from "@/utils/text";

import { BackButton } from "../common/BackButton";
import { FieldGrid } from "../common/FieldGrid";
import { IconDisc } from "../common/IconDisc";
import { REPORT_TYPE_ICONS } from "../common/icons";
import { Notice } from "../common/Notice";
import { Panel } from "../common/Panel";
import { StatusPill } from "../common/StatusPill";
import { t } from "../i18n";
import { MapCanvas } from "../map/MapCanvas";
import { PageHeader } from "../shell/PageHeader";
import { AttachmentsPanel } from "./AttachmentsPanel";
import { HistoryPanel } from "./HistoryPanel";
import { getLocationFields } from "./reportFacts";
import { ReportLoader } from "./ReportLoader";
import { ReportPinLayer } from "./ReportPinLayer";

export function ReportPage() {
  return (
    <ReportLoader>
      {(report) => (
        <>
          <PageHeader
            title={getReportTitle(report, t)}
            subtitle={joinParts(
              report.authorName,
              formatDateTime(report.capturedAt, t),
              formatReportNumber(report.id),
            )}
            leading={
              <Group gap="sm">
                <BackButton fallbackPath="/reports" />
                <IconDisc icon={REPORT_TYPE_ICONS[report.type]} tone={report.type} size={48} />
              </Group>
            }
          >
            <Button
              component={Link}
              to="evidence"
              variant="default"
              leftSection={<IoPrintOutline size={20} />}
            >
              Evidence sheet
            </Button>
          </PageHeader>
          {getReportFlags(report).map((flag) => (
            <Notice key={flag} tone="warning">
              <b>{t(`flags.${flag}.label`)}.</b> {t(`flags.${flag}.description`)}
            </Notice>
          ))}
          <div className="split-layout">
            <Stack>
              <Panel
                title={t(`reportName.${report.type}`)}
                actions={<StatusPill status={report.status} />}
              >
                <FieldGrid fields={getReportFields(report, t)} cols={3} p={20} />
              </Panel>
              <AttachmentsPanel report={report} />
              <Panel title={t("fields.location")}>
                <FieldGrid fields={getLocationFields(report)} p={20} />
              </Panel>
            </Stack>
            <Stack>
              <Panel>
                <MapCanvas h={280}>
                  <ReportPinLayer report={report} />
                </MapCanvas>
              </Panel>
              <HistoryPanel report={report} />
            </Stack>
          </div>
        </>
      )}
    </ReportLoader>
  );
}
