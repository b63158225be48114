import { ScrollView } from "react-native";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

export type Choice<Value> = Pick<ListRowProps, "label" | "description" | "icon"> & { value: Value };

export interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  selection: string | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>) {
  const { title, choices, selection, onSelect, onClose } = props;

  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <RowGroup>
          {choices.map(({ value, ...row }) => (
            <ListRow
              key={value}
              {...row}
              role="radio"
              aria-checked={value === selection}
              trailing={
                value === selection ? (
                  <Icon name="checkmark-circle" size={26} color="brand" />
                ) : (
                  <Icon name="ellipse-outline" size={26} color="controlBorder" />
                )
              }
              onPress={() => handleSelect(value)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Sheet>
  );
}
