import { ActionIcon } from "@mantine/core";
import { IoChevronBack } from "react-icons/io5";
import { useLocation, useNavigate } from "react-router";

import { t } from "../i18n";

/** Returns to the previous page with its filters, or to `fallbackPath` from a direct link. */
export function BackButton({ fallbackPath }: { fallbackPath: string }) {
  const navigate = useNavigate();
  const isFirstPage = useLocation().key === "default";
  return (
    <ActionIcon
      variant="default"
      size={44}
      radius="50%"
      aria-label={t("common.back")}
      onClick={() => (isFirstPage ? navigate(fallbackPath) : navigate(-1))}
    >
      <IoChevronBack size={22} />
    </ActionIcon>
  );
}
