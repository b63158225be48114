import { Button, Group } from "@mantine/core";
import { IoCheckmark } from "react-icons/io5";

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <Group role="group" aria-label={label} gap={6} wrap="nowrap">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.value}
            size="sm"
            radius="xl"
            px={13}
            variant={isSelected ? "filled" : "default"}
            aria-pressed={isSelected}
            leftSection={isSelected && <IoCheckmark size={16} />}
            styles={{ section: { marginInlineEnd: 4 } }}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </Button>
        );
      })}
    </Group>
  );
}
