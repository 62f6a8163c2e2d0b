import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import type { Tone } from "@/lib/theme/palettes";
import { MixedText } from "./mixed-text";
import { Pressable } from "./pressable";
import { SwitchIndicator } from "./switch-indicator";
import { Text } from "./text";

interface RowProps {
  label: string;
  /** A second line that explains the setting. */
  hint?: string;
  tone?: Tone;
  disabled?: boolean;
}

function RowLabel({ label, hint, tone, disabled }: RowProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text tone={disabled ? "muted" : tone}>{label}</Text>
      {hint !== undefined && (
        <MixedText variant="caption" tone="muted">
          {hint}
        </MixedText>
      )}
    </View>
  );
}

interface SettingRowProps extends RowProps {
  value?: string;
  /** Without it the row only informs. */
  onPress?: () => void;
}

export function SettingRow({ value, onPress, ...row }: SettingRowProps): ReactElement {
  const content = (
    <>
      <RowLabel {...row} />
      {value !== undefined && (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable onPress={onPress} disabled={row.disabled} style={styles.row}>
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      label={row.label}
      accessibilityHint={row.hint}
      checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...row} />
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator on={value} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  label: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
  indicator: { pointerEvents: "none" },
});
