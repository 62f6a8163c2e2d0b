import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import { Dialog } from "./dialog";
import { Icon } from "./icons";
import { Pressable } from "./pressable";
import { Text } from "./text";

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** Drawn at the right of the row. */
  preview?: ReactNode;
}

export interface ChoiceDialogProps<Value> {
  visible: boolean;
  title: string;
  message?: string;
  options: readonly Choice<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceDialog<Value extends string | number>({
  options,
  value,
  onChange,
  ...dialog
}: ChoiceDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  function choose(option: Choice<Value>): void {
    dialog.onClose();
    onChange(option.value);
  }
  return (
    <Dialog {...dialog} actions={[{ title: t("cancel"), onPress: dialog.onClose }]}>
      <View role="radiogroup" aria-label={dialog.title}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              checked={checked}
              onPress={() => choose(option)}
              style={styles.option}
            >
              <Icon name={checked ? "radioOn" : "radioOff"} tone={checked ? "accent" : "muted"} />
              <View style={styles.label}>
                <Text>{option.label}</Text>
                {option.hint !== undefined && (
                  <Text variant="caption" tone="muted">
                    {option.hint}
                  </Text>
                )}
              </View>
              {option.preview}
            </Pressable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  label: { flex: 1 },
});
