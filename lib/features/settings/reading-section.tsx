import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/lib/components/section";
import { SwitchRow } from "@/lib/components/setting-row";
import { updateSettings, useSettings } from "@/lib/stores/settings";

export function ReadingSection(): ReactElement {
  const { t } = useTranslation("settings");
  const settings = useSettings();
  return (
    <Section title={t("reading.heading")}>
      <SwitchRow
        label={t("reading.showVowels")}
        value={settings.showVowels}
        onChange={(showVowels) => updateSettings({ showVowels })}
      />
      <SwitchRow
        label={t("reading.showTranscription")}
        value={settings.showTranscription}
        onChange={(showTranscription) => updateSettings({ showTranscription })}
      />
    </Section>
  );
}
