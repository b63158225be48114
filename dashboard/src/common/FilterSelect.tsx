import { Select, type SelectProps } from "@mantine/core";

const ANY_VALUE = "*";

interface FilterSelectProps<Value> extends Pick<SelectProps, "leftSection" | "searchable" | "w"> {
  label: string;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
  ...selectProps
}: FilterSelectProps<Value>) {
  return (
    <Select<string>
      w={160}
      {...selectProps}
      aria-label={label}
      allowDeselect={false}
      nothingFoundMessage="No match"
      data={[{ value: ANY_VALUE, label: anyLabel }, ...options]}
      value={value ?? ANY_VALUE}
      onFocus={(event) => selectProps.searchable && event.currentTarget.select()}
      onChange={(nextValue) =>
        onChange(options.find((option) => option.value === nextValue)?.value)
      }
    />
  );
}
