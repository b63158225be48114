import { Group, Text, type GroupProps } from "@mantine/core";
import type { ReactNode } from "react";

interface LegendProps extends GroupProps {
  items: { label: string; symbol: ReactNode }[];
}

export function Legend({ items, ...groupProps }: LegendProps) {
  return (
    <Group justify="center" gap="4px 14px" p="sm" {...groupProps}>
      {items.map(({ label, symbol }) => (
        <Group key={label} gap={5} wrap="nowrap">
          {symbol}
          <Text size="xs" fw={500}>
            {label}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
