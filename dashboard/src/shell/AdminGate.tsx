import { IoLockClosed } from "react-icons/io5";
import { Outlet } from "react-router";

import { useSession } from "../auth/sessionContext";
import { StateMessage } from "../common/StateMessage";

export function AdminGate() {
  if (useSession().isAdmin) return <Outlet />;
  return (
    <StateMessage
      icon={IoLockClosed}
      tone="neutral"
      title="For administrators only"
      hint="Ask the IT cell to change accounts or divisions."
    />
  );
}
