import { StyleSheet } from "react-native";

import { Chip, type ChipOption } from "@/components/common/Chip";
import { Row } from "@/components/common/Layout";
import { useColors } from "@/context/ThemeContext";
import { RADIUS, SHADOWS, SPACING } from "@/theme";

interface Props<Value> {
  options: ChipOption<Value>[];
  selection: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  selection,
  onSelect,
}: Props<Value>) {
  const { cardBackground } = useColors();
  return (
    <Row role="radiogroup" style={[styles.control, { backgroundColor: cardBackground }]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          option={option}
          isSelected={option.value === selection}
          onPress={() => onSelect(option.value)}
          style={[styles.segment, { borderColor: cardBackground }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexShrink: 1, gap: 0, borderRadius: RADIUS.pill, ...SHADOWS.floating },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.xs,
    borderWidth: 4,
    paddingHorizontal: SPACING.sm,
  },
});
