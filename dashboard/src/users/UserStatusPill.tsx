import { IoBan, IoCheckmarkCircle, IoKey } from "react-icons/io5";

import type { User } from "@/api/types";

import { TonePill } from "../common/TonePill";

export function UserStatusPill({ user }: { user: User }) {
  if (!user.active) return <TonePill label="Deactivated" icon={IoBan} tone="danger" />;
  if (user.mustChangePassword)
    return <TonePill label="Temporary password" icon={IoKey} tone="neutral" />;
  return <TonePill label="Active" icon={IoCheckmarkCircle} tone="brand" />;
}
