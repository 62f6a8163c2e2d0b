import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/lib/components/icons";
import { MixedText } from "@/lib/components/mixed-text";
import { Pressable } from "@/lib/components/pressable";
import { SPACE } from "@/lib/theme/metrics";

interface LinkRowProps {
  title: string;
  hint?: string;
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ title, hint, onPress }: LinkRowProps): ReactElement {
  return (
    <Pressable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <MixedText variant="label">{title}</MixedText>
        {hint !== undefined && (
          <MixedText variant="caption" tone="muted">
            {hint}
          </MixedText>
        )}
      </View>
      <Icon name="forward" tone="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    padding: SPACE.sm,
  },
  text: { flex: 1 },
});
