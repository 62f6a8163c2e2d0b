import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { Icon, type IconName } from "./icons";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

interface ChipProps extends Omit<PressableProps, "children" | "role"> {
  title: string;
  checked: boolean;
  /** `radio` where only one of a group can be chosen. */
  role?: "checkbox" | "radio";
  /** Shown while the chip is not checked. */
  icon?: IconName;
}

export function Chip({
  title,
  checked,
  role = "checkbox",
  icon,
  style,
  ...rest
}: ChipProps): ReactElement {
  const theme = useTheme();
  const tone = checked ? "onAccent" : "text";
  const shownIcon = checked ? "check" : icon;
  return (
    <Pressable role={role} checked={checked} style={[styles.target, style]} {...rest}>
      <View style={[styles.chip, theme.fill[checked ? "accent" : "surface"]]}>
        {shownIcon && <Icon name={shownIcon} size={18} tone={tone} />}
        <Text variant="caption" tone={tone}>
          {title}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS },
  chip: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
});
