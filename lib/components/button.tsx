import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import type { ColorRole, Tone } from "@/lib/theme/palettes";
import { Icon, type IconName } from "./icons";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

type Variant = "primary" | "secondary" | "text";

interface ButtonProps extends Omit<PressableProps, "children"> {
  title: string;
  variant?: Variant;
  /** For a `secondary` or `text` button, such as `danger`. */
  tone?: Tone;
  icon?: IconName;
}

const GROUNDS: Record<Variant, ColorRole | null> = {
  primary: "accent",
  secondary: "surface",
  text: null,
};

export function Button({
  title,
  variant = "primary",
  tone = variant === "primary" ? "onAccent" : "accent",
  icon,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const ground = GROUNDS[variant];
  return (
    <Pressable
      style={[styles.button, ground && theme.fill[ground], rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  title: { flexShrink: 1, textAlign: "center" },
  disabled: { opacity: 0.45 },
});
