import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";

/** The web's `Switch` holds an input, which would be a second control inside the row. */
export function SwitchIndicator({ on }: { on: boolean }): ReactElement {
  const { fill } = useTheme();
  return (
    <View style={[styles.track, on && styles.on, on ? fill.accent : fill.divider]}>
      <View style={[styles.thumb, on ? fill.onAccent : fill.muted]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 4, borderRadius: 14 },
  on: { alignItems: "flex-end" },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
