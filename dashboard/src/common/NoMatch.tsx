import { Button } from "@mantine/core";
import { IoSearch } from "react-icons/io5";

import { StateMessage } from "./StateMessage";

export function NoMatch({ title, onClear }: { title: string; onClear: () => void }) {
  return (
    <StateMessage
      icon={IoSearch}
      tone="neutral"
      title={title}
      hint="Change the filters, or clear them to see everything."
      action={
        <Button variant="default" onClick={onClear}>
          Clear filters
        </Button>
      }
    />
  );
}
