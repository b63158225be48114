import { Box, Text } from "@mantine/core";
import type { ReactNode } from "react";

/** The two lines of a list row or table cell. */
export function RowText({ title, caption }: { title: ReactNode; caption: ReactNode }) {
  return (
    <Box flex={1} miw={0} className="user-text">
      <Text component="div" fw={600} lh={1.4}>
        {title}
      </Text>
      <Text component="div" size="xs" c="dimmed">
        {caption}
      </Text>
    </Box>
  );
}
