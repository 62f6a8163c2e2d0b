import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { useTextRoom } from "./text-room";

interface SegmentedTabsProps<Value> {
  /** Names the group for screen readers. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const theme = useTheme();
  const { cramped } = useTextRoom();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, !cramped && styles.row, theme.fill.surface]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !cramped && styles.share, selected && theme.fill.accent]}
          >
            <Text variant="label" tone={selected ? "onAccent" : "muted"} style={styles.title}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { borderRadius: RADIUS },
  row: { flexDirection: "row" },
  share: { flex: 1 },
  tab: { padding: SPACE.sm, borderRadius: RADIUS },
  title: { textAlign: "center" },
});
