import { Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";

import type { Tone } from "@/theme/tones";

import { IconDisc } from "./IconDisc";

interface StateMessageProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ReactNode;
}

/** An empty, no-match or error state. */
export function StateMessage({ icon, tone = "brand", title, hint, action }: StateMessageProps) {
  return (
    <Stack flex={1} align="center" justify="center" gap="xs" p="xl" ta="center">
      <IconDisc icon={icon} tone={tone} size={64} />
      <Title order={3} fz="lg" mt={4}>
        {title}
      </Title>
      <Text c="dimmed" maw={420} mb={4}>
        {hint}
      </Text>
      {action}
    </Stack>
  );
}
