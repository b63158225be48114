import { ActionIcon, Indicator, Popover } from "@mantine/core";
import { useDisclosure, useLocalStorage } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import { IoNotificationsOutline } from "react-icons/io5";

import { SECOND_MS } from "@/utils/duration";

import { api, callApi } from "../api/client";
import { useSession } from "../auth/sessionContext";
import { QueryContent } from "../common/QueryContent";
import { StateMessage } from "../common/StateMessage";
import { useNow } from "../common/useNow";
import { getColorVariable } from "../theme";
import { AlertRow } from "./AlertRow";

export function AlertsPopover() {
  const { user } = useSession();
  const now = useNow();
  const [isOpen, popover] = useDisclosure();
  const [seenAlertIds, setSeenAlertIds] = useLocalStorage<string[]>({
    key: `machan-seen-alerts-${user.id}`,
    defaultValue: [],
    getInitialValueInEffect: false,
  });
  const alerts = useQuery({
    queryKey: ["alerts"],
    queryFn: async () => (await callApi(api.GET("/alerts"))).items,
    refetchInterval: 5 * SECOND_MS,
  });
  const alertIds = alerts.data?.map((alert) => alert.id) ?? [];
  const unreadCount = alertIds.filter((id) => !seenAlertIds.includes(id)).length;

  function togglePopover() {
    setSeenAlertIds(alertIds);
    popover.toggle();
  }

  return (
    <Popover
      opened={isOpen}
      onDismiss={popover.close}
      position="bottom-end"
      width={380}
      radius="lg"
      shadow="lg"
      trapFocus
      returnFocus
    >
      <Indicator
        label={unreadCount}
        disabled={unreadCount === 0}
        color={getColorVariable("fireGradientEnd")}
        size={20}
        offset={5}
        fw={700}
        zIndex={1}
      >
        <Popover.Target>
          <ActionIcon
            variant="default"
            size={44}
            radius="50%"
            aria-label={`Alerts, ${unreadCount} unread`}
            onClick={togglePopover}
          >
            <IoNotificationsOutline size={22} />
          </ActionIcon>
        </Popover.Target>
      </Indicator>
      <Popover.Dropdown p={0} mah="70dvh" style={{ overflowY: "auto" }}>
        <QueryContent query={alerts}>
          {(items) =>
            items.length === 0 ? (
              <StateMessage
                icon={IoNotificationsOutline}
                title="No alerts"
                hint="New fire reports, injuries and satellite hotspots appear here."
              />
            ) : (
              items.map((alert) => (
                <AlertRow key={alert.id} alert={alert} now={now} onOpen={popover.close} />
              ))
            )
          }
        </QueryContent>
      </Popover.Dropdown>
    </Popover>
  );
}
