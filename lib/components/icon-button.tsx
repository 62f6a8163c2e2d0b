import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/lib/theme/metrics";
import type { Tone } from "@/lib/theme/palettes";
import { Icon, type IconName } from "./icons";
import { Pressable, type PressableProps } from "./pressable";

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: IconName;
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({ icon, tone, size, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Pressable style={[styles.button, rest.disabled && styles.disabled, style]} {...rest}>
      <Icon name={icon} tone={tone} size={size} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: TOUCH_TARGET / 2 },
  disabled: { opacity: 0.45 },
});
