import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "./button";
import { Icon, type IconName } from "./icons";
import { MixedText } from "./mixed-text";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { title: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Icon name={icon} size={48} tone="muted" />
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.text}>
        {title}
      </Text>
      {hint !== undefined && (
        <MixedText tone="muted" style={styles.text}>
          {hint}
        </MixedText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  text: { textAlign: "center" },
  action: { marginTop: SPACE.sm },
});
