import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Column } from "@/components/common/Layout";
import { SectionLabel } from "@/components/common/SectionLabel";
import { STATUS_ICONS } from "@/components/reports/icons";
import { useSession } from "@/context/SignedInContext";
import type { ReportView } from "@/domain/reportView";
import { STATUS_TONES } from "@/domain/tones";
import { useNow } from "@/hooks/useNow";
import { useOutboxItems } from "@/hooks/useOutbox";
import { formatShortDateTime } from "@/utils/formatDate";

import { QueuedCommentStatus } from "./QueuedCommentStatus";
import { type TimelineContent, TimelineEntry } from "./TimelineEntry";

type Entry = TimelineContent & { id: string; at?: string };

const COMMENT_APPEARANCE = { icon: "chatbubble", tone: "neutral" } as const;

/** Status changes and comments in time order, followed by the comments still on this phone. */
export function ReportTimeline({ report }: { report: ReportView }) {
  const { t } = useTranslation();
  const now = useNow();
  const { user } = useSession();
  const localComments = useOutboxItems()
    .filter((item) => item.kind === "comment")
    .filter(
      ({ id, reportId }) =>
        reportId === report.id && !report.comments.some((comment) => comment.id === id),
    )
    .sort((first, second) => first.sequence - second.sequence);

  const serverEntries = [
    ...report.statusEvents.map(({ id, to, byUserName, comment, at }) => ({
      id,
      at,
      comment,
      icon: STATUS_ICONS[to],
      tone: STATUS_TONES[to],
      title: t(`status.${to}`),
      byline: t("detail.by", { name: byUserName }),
    })),
    ...report.comments.map(({ id, authorName, text, createdAt }) => ({
      ...COMMENT_APPEARANCE,
      id,
      at: createdAt,
      title: authorName,
      comment: text,
    })),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  const entries: Entry[] = [
    {
      id: "captured",
      at: report.capturedAt,
      icon: "location",
      tone: "brand",
      title: t("detail.captured"),
      byline: t("detail.by", { name: report.authorName }),
    },
    ...serverEntries,
    ...localComments.map((item) => ({
      ...COMMENT_APPEARANCE,
      id: item.id,
      at: item.createdAt,
      title: user.name,
      comment: item.text,
      footer: <QueuedCommentStatus item={item} />,
    })),
  ];
  if (report.status === "submitted") {
    const title = t(
      report.allowedTransitions.length > 0 ? "detail.waitingForYou" : "detail.waiting",
    );
    entries.push({
      id: "waiting",
      icon: "hourglass",
      tone: "warning",
      title,
      byline: t("detail.waitingHint"),
    });
  }

  return (
    <Column gap="compact">
      <SectionLabel label={t("detail.history")} />
      <View>
        {entries.map(({ id, at, ...entry }, index) => (
          <TimelineEntry
            key={id}
            {...entry}
            timeLabel={at ? formatShortDateTime(at, now, t) : t("detail.now")}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </Column>
  );
}
