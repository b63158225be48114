import { Link } from "react-router";

import type { Alert } from "@/api/types";
import { getAlertText } from "@/domain/alert";
import { formatAge } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { IconDisc } from "../common/IconDisc";
import { REPORT_TYPE_ICONS, SatelliteIcon } from "../common/icons";
import { RowText } from "../common/RowText";
import { t } from "../i18n";

interface AlertRowProps {
  alert: Alert;
  now: number;
  onOpen: () => void;
}

export function AlertRow({ alert, now, onOpen }: AlertRowProps) {
  const { title, body } = getAlertText(alert, t);
  const { reportType = "fire" } = alert.parameters;
  return (
    <Link
      className="list-row"
      to={alert.reportId ? `/reports/${alert.reportId}` : "/fires"}
      onClick={onOpen}
    >
      <IconDisc
        icon={alert.reportId ? REPORT_TYPE_ICONS[reportType] : SatelliteIcon}
        tone={reportType}
        size={36}
      />
      <RowText title={title} caption={joinParts(body, formatAge(alert.createdAt, now, t))} />
    </Link>
  );
}
