import { Group, Text } from "@mantine/core";

import logoSvg from "@/assets/brand/logo.svg?raw";

import { t } from "../i18n";

/** The logo and names, in the current text colour. */
export function Wordmark({ departmentName }: { departmentName: string | undefined }) {
  return (
    <Group gap={10} wrap="nowrap">
      <span aria-hidden className="logo" dangerouslySetInnerHTML={{ __html: logoSvg }} />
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
