import { Button } from "@mantine/core";
import { IoCompass } from "react-icons/io5";
import { Link } from "react-router";

import { StateMessage } from "../common/StateMessage";

export function NotFoundPage() {
  return (
    <StateMessage
      icon={IoCompass}
      title="Page not found"
      hint="The address may be mistyped or out of date."
      action={
        <Button component={Link} to="/">
          Go to Overview
        </Button>
      }
    />
  );
}
