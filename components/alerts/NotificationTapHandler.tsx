import { useEffect } from "react";

import { useServices } from "@/context/AppContext";
import { alertTargetSchema } from "@/domain/alert";
import { useAlertNavigation } from "@/hooks/useAlertNavigation";

/** Mounted once the signed-in routes exist. `onOpen` then replays a tap that came before. */
export function NotificationTapHandler() {
  const { push } = useServices().device;
  const openAlert = useAlertNavigation();
  useEffect(
    () => push.onOpen((data) => openAlert(alertTargetSchema.safeParse(data).data ?? {})),
    [push, openAlert],
  );
  return null;
}
