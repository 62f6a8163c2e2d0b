import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import { Chip } from "./chip";

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  titleOf: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Chips of which one is chosen. They wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>({
  label,
  values,
  titleOf,
  value,
  onChange,
  disabled,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((option) => (
        <Chip
          key={option}
          role="radio"
          title={titleOf(option)}
          checked={option === value}
          disabled={disabled}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
