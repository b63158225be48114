import { Text } from "@mantine/core";
import type { IconType } from "react-icons";
import { IoAlertCircle, IoCheckmarkCircle, IoRemoveCircle, IoTime } from "react-icons/io5";

import type { PushState, SourceState } from "@/api/types";

import { IconDisc } from "../common/IconDisc";
import { RowText } from "../common/RowText";
import { TonePill, type TonePillProps } from "../common/TonePill";

const STATE_PILLS: Record<SourceState | PushState, TonePillProps> = {
  fresh: { label: "Up to date", icon: IoCheckmarkCircle, tone: "brand" },
  stale: { label: "Out of date", icon: IoAlertCircle, tone: "danger" },
  working: { label: "Working", icon: IoCheckmarkCircle, tone: "brand" },
  failing: { label: "Failing", icon: IoAlertCircle, tone: "danger" },
  unused: { label: "Nothing sent yet", icon: IoTime, tone: "neutral" },
  not_configured: { label: "Not set up", icon: IoRemoveCircle, tone: "warning" },
};

interface HealthRowProps {
  icon: IconType;
  title: string;
  caption: string;
  state: SourceState | PushState;
  lastError: string | undefined;
}

export function HealthRow({ icon, title, caption, state, lastError }: HealthRowProps) {
  return (
    <div className="list-row" role="group" aria-label={title}>
      <IconDisc icon={icon} tone="neutral" size={36} />
      <RowText
        title={title}
        caption={
          <>
            {caption}
            {lastError && (
              <Text inherit c="danger">
                {lastError}
              </Text>
            )}
          </>
        }
      />
      <TonePill {...STATE_PILLS[state]} />
    </div>
  );
}
