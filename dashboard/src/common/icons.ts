import type { IconType } from "react-icons";
import {
  IoCheckmarkCircle,
  IoCloseCircle,
  IoCube,
  IoDocument,
  IoFlame,
  IoLockClosed,
  IoPaperPlane,
  IoPaw,
  IoShieldCheckmark,
} from "react-icons/io5";

import type { ReportStatus, ReportType } from "@/api/types";

export { MdSatelliteAlt as SatelliteIcon } from "react-icons/md";

export const REPORT_TYPE_ICONS: Record<ReportType, IconType> = {
  wildlife: IoPaw,
  seizure: IoCube,
  fire: IoFlame,
};

export const STATUS_ICONS: Record<ReportStatus, IconType> = {
  draft: IoDocument,
  submitted: IoPaperPlane,
  acknowledged: IoCheckmarkCircle,
  action_taken: IoShieldCheckmark,
  closed: IoLockClosed,
  rejected: IoCloseCircle,
};
