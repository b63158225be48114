import type { IconType } from "react-icons";
import {
  IoCreate,
  IoDownload,
  IoGitMerge,
  IoKey,
  IoMap,
  IoPeople,
  IoPersonAdd,
  IoPersonRemove,
} from "react-icons/io5";
import { MdFactory } from "react-icons/md";

import type { AuditAction, AuditEvent } from "@/api/types";
import type { Tone } from "@/theme/tones";
import { joinParts } from "@/utils/text";

import { SatelliteIcon } from "../common/icons";

export const AUDIT_ACTIONS: Record<AuditAction, { label: string; icon: IconType; tone: Tone }> = {
  user_created: { label: "Account created", icon: IoPersonAdd, tone: "brand" },
  user_updated: { label: "Account edited", icon: IoCreate, tone: "brand" },
  user_deactivated: { label: "Account deactivated", icon: IoPersonRemove, tone: "danger" },
  user_reactivated: { label: "Account reactivated", icon: IoPersonAdd, tone: "brand" },
  password_changed: { label: "Password changed", icon: IoKey, tone: "neutral" },
  password_reset: { label: "Password reset", icon: IoKey, tone: "warning" },
  users_imported: { label: "Staff imported", icon: IoPeople, tone: "brand" },
  passwords_downloaded: { label: "Passwords downloaded", icon: IoDownload, tone: "warning" },
  division_renamed: { label: "Division renamed", icon: IoCreate, tone: "info" },
  division_merged: { label: "Division merged", icon: IoGitMerge, tone: "info" },
  divisions_imported: { label: "Divisions imported", icon: IoMap, tone: "info" },
  boundary_imported: { label: "State boundary imported", icon: IoMap, tone: "info" },
  hotspots_imported: { label: "Hotspots imported", icon: SatelliteIcon, tone: "fire" },
  site_confirmed: { label: "Industrial site confirmed", icon: MdFactory, tone: "neutral" },
  site_withdrawn: { label: "Industrial site withdrawn", icon: MdFactory, tone: "neutral" },
  reports_exported: { label: "Reports exported", icon: IoDownload, tone: "seizure" },
};

/** Turns `{ previousName: "Angul" }` into "Previous name: Angul". */
export function formatAuditDetails({ details, subject }: AuditEvent): string {
  const parts = Object.entries(details)
    .filter(([, value]) => value !== subject)
    .map(([key, value]) => {
      const words = key.replace(/[A-Z]/g, " $&").toLowerCase().replace("km2", "(km²)");
      return `${words.charAt(0).toUpperCase()}${words.slice(1)}: ${value}`;
    });
  return joinParts(...parts) || "–";
}
