import { useState, type ReactElement } from "react";
import { ChoiceDialog, type Choice } from "./choice-dialog";
import { SettingRow } from "./setting-row";

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting row that shows the chosen option and opens a dialog with all of them. */
export function ChoiceRow<Value extends string | number>({
  label,
  ...choice
}: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <SettingRow label={label} value={chosen?.label} onPress={() => setOpen(true)} />
      <ChoiceDialog {...choice} visible={open} title={label} onClose={() => setOpen(false)} />
    </>
  );
}
