import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";
import { useTheme } from "@/lib/stores/settings";

export function SwitchIndicator({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  if (Platform.OS === "ios") return <Switch value={on} trackColor={{ true: colors.accent }} />;
  return (
    <Switch
      value={on}
      trackColor={{ false: colors.divider, true: `${colors.accent}66` }}
      thumbColor={on ? colors.accent : colors.muted}
    />
  );
}
