import { Stack, Text, Timeline } from "@mantine/core";
import { IoChatbubble, IoLocation } from "react-icons/io5";

import type { ReportDetail } from "@/api/types";
import { STATUS_TONES } from "@/domain/tones";
import { formatDateTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { IconDisc } from "../common/IconDisc";
import { STATUS_ICONS } from "../common/icons";
import { Panel } from "../common/Panel";
import { RowText } from "../common/RowText";
import { t } from "../i18n";
import { getActivity, getActivityLabel } from "./reportFacts";
import { ReviewForm } from "./ReviewForm";

const BULLET_SIZE = 32;

export function HistoryPanel({ report }: { report: ReportDetail }) {
  const capture = {
    id: "capture",
    label: t("fields.capturedAt"),
    icon: IoLocation,
    tone: "brand",
    actorName: report.authorName,
    at: report.capturedAt,
    text: undefined,
  } as const;
  const activity = getActivity(report).map((entry) => ({
    ...entry,
    label: getActivityLabel(entry),
    icon: entry.status ? STATUS_ICONS[entry.status] : IoChatbubble,
    tone: entry.status ? STATUS_TONES[entry.status] : ("neutral" as const),
  }));

  return (
    <Panel title="History">
      <Stack p={20}>
        <Timeline bulletSize={BULLET_SIZE} lineWidth={2} styles={{ itemBullet: { border: 0 } }}>
          {[capture, ...activity].map(({ id, label, icon, tone, actorName, at, text }) => (
            <Timeline.Item
              key={id}
              bullet={<IconDisc icon={icon} tone={tone} size={BULLET_SIZE} />}
            >
              <RowText title={label} caption={joinParts(actorName, formatDateTime(at, t))} />
              {text && (
                <Text mt={4} className="user-text">
                  {text}
                </Text>
              )}
            </Timeline.Item>
          ))}
        </Timeline>
        <ReviewForm key={report.id} report={report} />
      </Stack>
    </Panel>
  );
}
