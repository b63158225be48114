import { useQuery } from "@tanstack/react-query";
import { IoLogoAndroid, IoLogoApple } from "react-icons/io5";

import { MINUTE_MS } from "@/utils/duration";
import { formatAge } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { api, callApi } from "../api/client";
import { formatCount } from "../common/format";
import { SatelliteIcon } from "../common/icons";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { useNow } from "../common/useNow";
import { t } from "../i18n";
import { HealthRow } from "./HealthRow";

const PLATFORMS = {
  android: { title: "Push to Android", icon: IoLogoAndroid },
  ios: { title: "Push to iPhone", icon: IoLogoApple },
};

export function HealthPanel() {
  const now = useNow();
  const query = useQuery({
    queryKey: ["systemHealth"],
    queryFn: () => callApi(api.GET("/system-health")),
    refetchInterval: MINUTE_MS,
  });

  return (
    <Panel title="Sources and push">
      <QueryContent query={query}>
        {({ sources, push }) => (
          <>
            {sources.map(({ sensor, label, name, state, lastSuccessAt, lastError }, index) => (
              <HealthRow
                key={index}
                icon={SatelliteIcon}
                title={joinParts(label, t(`sensor.${sensor}`))}
                caption={joinParts(
                  lastSuccessAt ? `Read ${formatAge(lastSuccessAt, now, t)}` : "Never read",
                  name,
                )}
                state={state}
                lastError={lastError}
              />
            ))}
            {push.map(({ platform, state, deviceCount, lastSuccessAt, lastError }) => (
              <HealthRow
                key={platform}
                {...PLATFORMS[platform]}
                caption={joinParts(
                  formatCount(deviceCount, "phone"),
                  lastSuccessAt && `last sent ${formatAge(lastSuccessAt, now, t)}`,
                )}
                state={state}
                lastError={state === "failing" ? lastError : undefined}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Panel>
  );
}
