import { useState } from "react";

import { ChoiceSheet, type ChoiceSheetProps } from "@/components/common/ChoiceSheet";
import type { IconName } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";

type Props<Value> = Omit<ChoiceSheetProps<Value>, "onClose"> & { icon: IconName };

export function ChoiceRow<Value extends string>({ icon, ...props }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const description = props.choices.find(({ value }) => value === props.selection)?.label;
  return (
    <>
      <ListRow
        icon={icon}
        label={props.title}
        description={description}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
