import { Badge } from "@mantine/core";
import type { IconType } from "react-icons";

import type { Tone } from "@/theme/tones";

export interface TonePillProps {
  label: string;
  icon: IconType;
  tone: Tone;
  variant?: "light" | "outline";
}

export function TonePill({ label, icon: Icon, tone, variant = "light" }: TonePillProps) {
  return (
    <Badge
      variant={variant}
      color={tone}
      leftSection={<Icon size={14} aria-hidden />}
      h={24}
      px={9}
      miw="max-content"
      fz="xs"
      fw={600}
      lts={0}
      tt="none"
      style={{ cursor: "inherit" }}
    >
      {label}
    </Badge>
  );
}
