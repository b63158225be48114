import { Box, Group, Text } from "@mantine/core";

import logoUrl from "@/assets/brand/logo.svg?no-inline";

import { t } from "../i18n";

/** The logo and names, in the current text colour. */
export function Wordmark({ departmentName }: { departmentName: string | undefined }) {
  return (
    <Group gap={10} wrap="nowrap">
      <Box
        w={40}
        h={40}
        flex="none"
        style={{
          background: "currentColor",
          mask: `url("${logoUrl}") center / contain no-repeat`,
          printColorAdjust: "exact",
        }}
      />
      <div>
        <Text ff="heading" fz="xl" fw={700} lh={1.2}>
          {t("common.appName")}
        </Text>
        <Text size="xs" mih={18}>
          {departmentName}
        </Text>
      </div>
    </Group>
  );
}
