import { Group, SimpleGrid, Text, Title } from "@mantine/core";

import type { ReportDetail } from "@/api/types";
import { getReportFields, getReportFlags, getReportTitle } from "@/domain/reportSummary";
import { formatReportNumber, joinParts } from "@/utils/text";

import { useSession } from "../auth/sessionContext";
import { FieldGrid } from "../common/FieldGrid";
import { useNow } from "../common/useNow";
import { Wordmark } from "../common/Wordmark";
import { t } from "../i18n";
import { MapCanvas } from "../map/MapCanvas";
import {
  getActivity,
  getActivityLabel,
  getAttachmentSlots,
  getLocationFields,
} from "../reports/reportFacts";
import { ReportPinLayer } from "../reports/ReportPinLayer";
import { LIGHT_SCHEME_STYLE } from "../theme";
import classes from "./Evidence.module.css";
import { EvidenceAttachmentRow } from "./EvidenceAttachmentRow";
import { formatEvidenceTime } from "./formatEvidenceTime";

export function EvidenceSheet({ report }: { report: ReportDetail }) {
  const { user, config } = useSession();
  const now = useNow();
  const formatTime = (time: string | number) => formatEvidenceTime(time, config.timeZone);
  const reportNumber = formatReportNumber(report.id);
  const attachmentSlots = getAttachmentSlots(report);
  const cautions = getReportFlags(report).map(
    (flag) => `${t(`flags.${flag}.label`)}. ${t(`flags.${flag}.description`)}`,
  );

  const reportFields = [
    { label: t(`reportName.${report.type}`), value: getReportTitle(report, t) },
    { label: "Filed by", value: report.authorName },
    { label: "Status", value: t(`status.${report.status}`) },
    ...(report.hotspotId ? [{ label: "Satellite hotspot", value: report.hotspotId }] : []),
    ...getReportFields(report, t),
  ];
  const placeAndTimeFields = [
    ...getLocationFields(report),
    { label: "Captured (phone's clock)", value: formatTime(report.capturedAt) },
    { label: "Received (server's clock)", value: formatTime(report.receivedAt) },
    { label: "Cautions", value: cautions.join("\n") || "None", isWide: true },
  ];

  return (
    <article className={classes.sheet} style={LIGHT_SCHEME_STYLE}>
      <title>{`Evidence sheet ${reportNumber}`}</title>
      <Group justify="space-between" align="flex-start">
        <Wordmark departmentName={config.departmentName} />
        <div>
          <Title order={1} fz="xl" ta="right">
            Evidence sheet {reportNumber}
          </Title>
          <Text ta="right" className={classes.checksum}>
            {report.id}
          </Text>
        </div>
      </Group>

      <h2>Report</h2>
      <FieldGrid fields={reportFields} cols={4} verticalSpacing={6} />

      <h2>Place and time</h2>
      <Group align="flex-start" wrap="nowrap">
        <FieldGrid fields={placeAndTimeFields} flex={1} verticalSpacing={6} />
        <MapCanvas isPrinted w={250} h={170}>
          <ReportPinLayer report={report} />
        </MapCanvas>
      </Group>

      <h2>History and comments</h2>
      <table>
        <thead>
          <tr>
            <th style={{ width: "26%" }}>Time</th>
            <th style={{ width: "15%" }}>Event</th>
            <th style={{ width: "18%" }}>By</th>
            <th>Comment</th>
          </tr>
        </thead>
        <tbody>
          {getActivity(report).map((entry) => (
            <tr key={entry.id}>
              <td>{formatTime(entry.at)}</td>
              <td>{getActivityLabel(entry)}</td>
              <td>{entry.actorName}</td>
              <td className="user-text">{entry.text}</td>
            </tr>
          ))}
        </tbody>
      </table>

      <h2>Attachments</h2>
      {attachmentSlots.length === 0 ? (
        "None"
      ) : (
        <table>
          <tbody>
            {attachmentSlots.map((slot) => (
              <EvidenceAttachmentRow key={slot.id} {...slot} />
            ))}
          </tbody>
        </table>
      )}

      <footer>
        <SimpleGrid cols={2} spacing={64}>
          <div className={classes.signature}>Reporting official: signature and date</div>
          <div className={classes.signature}>Verifying officer: signature, date and seal</div>
        </SimpleGrid>
        <Text fz="8pt" c="dimmed" mt="xs">
          {joinParts(`Report ${reportNumber}`, `Printed by ${user.name}`, formatTime(now))}
        </Text>
      </footer>
    </article>
  );
}
