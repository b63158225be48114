import { TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { useState } from "react";
import { IoSearch } from "react-icons/io5";

import { MAX_SEARCH_LENGTH } from "./useUrlFilters";

const DEBOUNCE_MS = 250;

interface SearchInputProps {
  label: string;
  value: string | undefined;
  onChange: (text: string) => void;
}

export function SearchInput({ label, value = "", onChange }: SearchInputProps) {
  // While the field has focus, the typed text is ahead of `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const emitChange = useDebouncedCallback((text: string) => onChange(text.trim()), DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<IoSearch size={18} />}
      maxLength={MAX_SEARCH_LENGTH}
      flex="1 1 280px"
      value={typedText ?? value}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        emitChange(currentTarget.value);
      }}
      onBlur={() => {
        emitChange.flush();
        setTypedText(null);
      }}
    />
  );
}
