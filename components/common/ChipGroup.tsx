import type { AccentTone } from "@/theme";

import { Chip, type ChipOption } from "./Chip";
import { Row } from "./Layout";

interface Props<Value> {
  options: ChipOption<Value>[];
  /** An array makes the chips checkboxes instead of radio buttons. */
  selection: Value | Value[] | null;
  onPress(value: Value): void;
  tone?: AccentTone;
}

/** Chips that wrap and fill each line. */
export function ChipGroup<Value extends string>({
  options,
  selection,
  onPress,
  tone,
}: Props<Value>) {
  const isMultiple = Array.isArray(selection);
  // An even count makes two columns, so that no chip is alone on the last line.
  const minWidth = options.length % 2 === 0 ? "47%" : "28%";
  return (
    <Row wraps>
      {options.map((option) => (
        <Chip
          key={option.value}
          option={option}
          role={isMultiple ? "checkbox" : "radio"}
          tone={tone}
          isSelected={isMultiple ? selection.includes(option.value) : selection === option.value}
          onPress={() => onPress(option.value)}
          style={{ flexGrow: 1, minWidth }}
        />
      ))}
    </Row>
  );
}
