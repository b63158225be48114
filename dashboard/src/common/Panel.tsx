import { Box, Group, Text, Title, type BoxProps } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./Panel.module.css";

interface PanelProps extends BoxProps {
  title?: string;
  caption?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, caption, actions, children, ...boxProps }: PanelProps) {
  return (
    <Box component="section" aria-label={title} className={classes.panel} {...boxProps}>
      {title && (
        <Group className={classes.header} justify="space-between" gap="xs">
          <Group gap="2px 10px">
            <Title order={2}>{title}</Title>
            <Text component="div" size="xs" c="dimmed">
              {caption}
            </Text>
          </Group>
          {actions}
        </Group>
      )}
      {children}
    </Box>
  );
}
