import type { ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable as NativePressable,
  StyleSheet,
  View,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { TOUCH_TARGET } from "@/lib/theme/metrics";

export interface PressableProps extends Omit<NativePressableProps, "children" | "style"> {
  /** For screen readers. Needed unless the text inside says it all. */
  label?: string;
  /** The state of a `tab`. */
  selected?: boolean;
  /** The state of a `checkbox`, `radio` or `switch`. */
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Place two side by side, never one inside another. */
export function Pressable({
  role = "button",
  label,
  selected,
  checked,
  style,
  children,
  ...rest
}: PressableProps): ReactElement {
  const { pressed: tint } = useTheme();
  return (
    <NativePressable
      role={role}
      aria-label={label}
      aria-selected={selected}
      aria-checked={checked}
      android_ripple={{ color: tint, foreground: true }}
      style={[styles.target, style]}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== "android" && (
            <View style={[styles.tint, { backgroundColor: tint }]} />
          )}
        </>
      )}
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
    overflow: "hidden",
  },
  tint: { position: "absolute", inset: 0, pointerEvents: "none" },
});
