import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS } from "@/lib/theme/metrics";

/** Picks out what was searched for, by an outline as well as a colour. It lies under its siblings. */
export function MarkedFrame(): ReactElement {
  const theme = useTheme();
  return <View testID="marked" style={[styles.frame, theme.fill.marked, theme.border.accent]} />;
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, borderWidth: 2, borderRadius: RADIUS },
});
