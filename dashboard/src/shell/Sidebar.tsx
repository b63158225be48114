import { Box } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import {
  IoDocumentTextOutline,
  IoFlameOutline,
  IoGridOutline,
  IoMapOutline,
  IoPawOutline,
  IoPeopleOutline,
  IoReceiptOutline,
} from "react-icons/io5";
import { NavLink } from "react-router";

import { formatNumber } from "@/utils/formatNumber";

import { buildReportCountsQuery } from "../api/queries";
import { useSession } from "../auth/sessionContext";
import { Wordmark } from "../common/Wordmark";
import { AccountMenu } from "./AccountMenu";
import classes from "./Shell.module.css";

const SUPERVISOR_LINKS = [
  { to: "/", label: "Overview", icon: IoGridOutline },
  { to: "/reports", label: "Reports", icon: IoDocumentTextOutline },
  { to: "/fires", label: "Fires", icon: IoFlameOutline },
  { to: "/wildlife", label: "Wildlife", icon: IoPawOutline },
];

const ADMIN_LINKS = [
  ...SUPERVISOR_LINKS,
  { to: "/users", label: "Users", icon: IoPeopleOutline },
  { to: "/divisions", label: "Divisions", icon: IoMapOutline },
  { to: "/audit", label: "Audit log", icon: IoReceiptOutline },
];

export function Sidebar({ onNavigate }: { onNavigate?: () => void }) {
  const { config, isAdmin } = useSession();
  const submittedCount = useQuery(buildReportCountsQuery()).data?.byStatus.submitted ?? 0;

  return (
    <nav className={classes.sidebar}>
      <Box px={4} pb={28}>
        <Wordmark departmentName={config.departmentName} />
      </Box>
      {(isAdmin ? ADMIN_LINKS : SUPERVISOR_LINKS).map(({ to, label, icon: Icon }) => (
        <NavLink key={to} to={to} className={classes.link} onClick={onNavigate}>
          <Icon size={21} aria-hidden />
          {label}
          {to === "/reports" && submittedCount > 0 && (
            <span className={classes.badge}>{formatNumber(submittedCount)} new</span>
          )}
        </NavLink>
      ))}
      <div className={classes.footer}>
        <AccountMenu />
      </div>
    </nav>
  );
}
