import { Box, Group, Skeleton, Text } from "@mantine/core";
import type { IconType } from "react-icons";
import { Link } from "react-router";

import type { Tone } from "@/theme/tones";
import { formatNumber } from "@/utils/formatNumber";

import { IconDisc } from "../common/IconDisc";
import { Panel } from "../common/Panel";

interface StatCardProps {
  label: string;
  icon: IconType;
  tone: Tone;
  /** The page that lists what is counted. */
  to: string;
  /** Undefined while loading. */
  figure: { count: number; caption: string } | undefined;
}

export function StatCard({ label, icon, tone, to, figure }: StatCardProps) {
  return (
    <Panel flex="1 1 165px">
      <Box component={Link} to={to} className="list-row" display="block" h="100%" px="md" py={14}>
        <Text fz={12.5} fw={700} c="dimmed" tt="uppercase" lts="0.02em">
          {label}
        </Text>
        <Group justify="space-between" gap={0} wrap="nowrap" h={48}>
          {figure ? (
            <Text ff="heading" fz={32} fw={700}>
              {formatNumber(figure.count)}
            </Text>
          ) : (
            <Skeleton role="progressbar" aria-label={label} w={64} h={36} />
          )}
          <IconDisc icon={icon} tone={tone} size={42} />
        </Group>
        <Text size="sm" c="dimmed" mih={21}>
          {figure?.caption}
        </Text>
      </Box>
    </Panel>
  );
}
