import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/theme";

import { Chip, type ChipOption } from "./Chip";

interface Props<Value> {
  options: ChipOption<Value>[];
  selection: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function FilterChips<Value extends string>({ options, selection, onSelect }: Props<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          option={option}
          isSelected={option.value === selection}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: SPACING.md },
});
