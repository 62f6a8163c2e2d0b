import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";

/** Two equal columns with a rule between them. */
export function GridRow({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.column}>{left}</View>
      <View style={[styles.rule, theme.fill.divider]} />
      <View style={styles.column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1, justifyContent: "center" },
  rule: { width: StyleSheet.hairlineWidth },
});
