import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceRow } from "@/lib/components/choice-row";
import { Section } from "@/lib/components/section";
import { useTextRoom } from "@/lib/components/text-room";
import { LANGUAGE_SETTINGS } from "@/lib/core/user-data/settings";
import { updateSettings, useSettings } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { THEMES, type Theme } from "@/lib/theme/themes";

function Swatch({ theme: { fill, border } }: { theme: Theme }): ReactElement {
  return (
    <View style={[styles.swatch, fill.page, border.divider]}>
      <View style={[styles.dot, fill.prefix]} />
      <View style={[styles.dot, fill.text]} />
      <View style={[styles.dot, fill.suffix]} />
    </View>
  );
}

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation("settings");
  const settings = useSettings();
  const { cramped } = useTextRoom();
  return (
    <Section title={t("appearance.heading")}>
      <ChoiceRow
        label={t("appearance.theme")}
        options={THEMES.map((theme, value) => ({
          value,
          label: t(`themes.${theme.name}`),
          preview: !cramped && <Swatch theme={theme} />,
        }))}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ChoiceRow
        label={t("appearance.language")}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: "row",
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  dot: { width: 14, height: 14, borderRadius: 7 },
});
