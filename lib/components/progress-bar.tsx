import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, theme.fill.divider]}
    >
      <View style={[styles.done, theme.fill.accent, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden" },
  done: { height: "100%" },
});
