import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/common/SwitchRow";
import { useServices } from "@/context/AppContext";
import { useSession } from "@/context/SignedInContext";
import { useToast } from "@/hooks/useToast";

export function SatelliteAlertsRow() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user } = useSession();
  const { showError } = useToast();
  const mutation = useMutation({ mutationFn: session.setSatelliteAlertsMuted, onError: showError });
  const isMuted = mutation.isPending ? mutation.variables : user.satelliteAlertsMuted;

  return (
    <SwitchRow
      icon={{ material: "satellite-variant" }}
      label={t("settings.satelliteAlerts")}
      description={t("settings.satelliteAlertsHint")}
      isOn={!isMuted}
      disabled={mutation.isPending}
      onChange={(isOn) => mutation.mutate(!isOn)}
    />
  );
}
