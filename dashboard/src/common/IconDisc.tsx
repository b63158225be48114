import { ThemeIcon } from "@mantine/core";
import type { IconType } from "react-icons";

import type { Tone } from "@/theme/tones";

interface IconDiscProps {
  icon: IconType;
  tone: Tone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone, size = 44 }: IconDiscProps) {
  return (
    <ThemeIcon variant="light" color={tone} size={size} radius="50%" aria-hidden>
      <Icon size={size / 2} />
    </ThemeIcon>
  );
}
