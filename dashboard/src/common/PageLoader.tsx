import { Center, Loader } from "@mantine/core";

import { t } from "../i18n";

export function PageLoader() {
  return (
    <Center h="100dvh">
      <Loader role="progressbar" aria-label={t("common.loading")} />
    </Center>
  );
}
