import { Button, Center } from "@mantine/core";
import { IoAlertCircle } from "react-icons/io5";

import { StateMessage } from "../common/StateMessage";

export function CrashPage() {
  return (
    <Center h="100dvh">
      <StateMessage
        icon={IoAlertCircle}
        tone="danger"
        title="This page could not open"
        hint="The connection may be down, or the dashboard may have been updated."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Center>
  );
}
