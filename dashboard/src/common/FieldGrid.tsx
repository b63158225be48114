import { Box, SimpleGrid, Text, type SimpleGridProps } from "@mantine/core";

import type { ReportField } from "@/domain/reportSummary";

export function FieldGrid({ fields, ...gridProps }: { fields: ReportField[] } & SimpleGridProps) {
  return (
    <SimpleGrid component="dl" cols={2} m={0} {...gridProps}>
      {fields.map(({ label, value, isWide, isUrgent }) => (
        <Box key={label} style={{ gridColumn: isWide ? "1 / -1" : undefined }}>
          <Text component="dt" fz="0.87em" c="dimmed">
            {label}
          </Text>
          <Text
            component="dd"
            fz="1em"
            fw={isWide ? 400 : 600}
            c={isUrgent ? "var(--machan-fire)" : undefined}
            className="user-text"
          >
            {value}
          </Text>
        </Box>
      ))}
    </SimpleGrid>
  );
}
