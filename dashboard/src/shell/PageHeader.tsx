import { Box, Group, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";

import { joinParts } from "@/utils/text";

import { t } from "../i18n";
import { AlertsPopover } from "./AlertsPopover";

interface PageHeaderProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** The page's filters and actions. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, leading, children }: PageHeaderProps) {
  return (
    <Group component="header" gap="sm">
      <title>{joinParts(title, t("common.appName"))}</title>
      {leading}
      <Box flex="1 1 200px" className="user-text">
        <Title order={1}>{title}</Title>
        <Text c="dimmed" lh={1.3}>
          {subtitle}
        </Text>
      </Box>
      <Group gap={8} ml="auto">
        {children}
        <AlertsPopover />
      </Group>
    </Group>
  );
}
