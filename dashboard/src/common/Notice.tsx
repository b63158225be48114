import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAlertCircle, IoInformationCircle, IoWarning } from "react-icons/io5";

import { TONES } from "@/theme/tones";

import { getColorVariable } from "../theme";

const ICONS = { danger: IoAlertCircle, warning: IoWarning, info: IoInformationCircle };

interface NoticeProps {
  tone: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, action, children }: NoticeProps) {
  const Icon = ICONS[tone];
  return (
    <Group
      role={tone === "danger" ? "alert" : "status"}
      bg={getColorVariable(TONES[tone].tint)}
      c={tone}
      gap="sm"
      px="md"
      py="sm"
      bdrs="md"
      wrap="nowrap"
    >
      <Icon size={20} aria-hidden />
      <Text flex={1} size="sm" fw={500} className="user-text">
        {children}
      </Text>
      {action}
    </Group>
  );
}
