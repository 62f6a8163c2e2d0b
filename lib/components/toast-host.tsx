import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { hideToast, useToast } from "@/lib/stores/toast";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { Button } from "./button";
import { MixedText } from "./mixed-text";

/** Draws what `showToast` was given. `Screen` places it above its footer. */
export function ToastHost(): ReactElement | null {
  const theme = useTheme();
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View role="alert" style={[styles.toast, theme.fill.inverse]}>
      <MixedText tone="onInverse" style={styles.message}>
        {message}
      </MixedText>
      {action && (
        <Button
          variant="text"
          tone="inverseAccent"
          title={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
