import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/lib/components/choice-row";
import { Section } from "@/lib/components/section";
import { DIRECTIONS, SESSION_SIZE } from "@/lib/core/user-data/settings";
import { updateSettings, useSettings } from "@/lib/stores/settings";

const SIZE_STEP = 5;
const SIZES = Array.from(
  { length: (SESSION_SIZE.max - SESSION_SIZE.min) / SIZE_STEP + 1 },
  (_, index) => SESSION_SIZE.min + index * SIZE_STEP,
);

export function SessionSettings(): ReactElement {
  const { t } = useTranslation("study");
  const size = useSettings((settings) => settings.sessionSize);
  const direction = useSettings((settings) => settings.direction);
  // A backup may bring a size between the steps.
  const sizes = [...new Set([...SIZES, size])].sort((a, b) => a - b);
  return (
    <Section title={t("hub.session")}>
      <ChoiceRow
        label={t("hub.size")}
        options={sizes.map((value) => ({ value, label: String(value) }))}
        value={size}
        onChange={(sessionSize) => updateSettings({ sessionSize })}
      />
      <ChoiceRow
        label={t("hub.direction")}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`direction.${value}.name`),
          hint: t(`direction.${value}.hint`),
        }))}
        value={direction}
        onChange={(value) => updateSettings({ direction: value })}
      />
    </Section>
  );
}
