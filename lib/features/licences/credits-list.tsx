import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Section, SectionHeading } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import { Text } from "@/lib/components/text";
import { SPACE } from "@/lib/theme/metrics";
import { CREDITS } from "./credits";

const NOTES = ["translations", "forms", "voice"] as const;
const GROUPS = ["data", "look", "voice"] as const;

/** All that stands above the list of libraries. */
export function CreditsList(): ReactElement {
  const { t } = useTranslation("licences");
  return (
    <View style={styles.sections}>
      <Section title={t("content")}>
        <View style={styles.notes}>
          {NOTES.map((note) => (
            <Text key={note}>{t(`notes.${note}`)}</Text>
          ))}
        </View>
      </Section>
      {GROUPS.map((group) => (
        <Section key={group} title={t(`groups.${group}`)}>
          {CREDITS[group].map(({ name, use, authors, licence, address }) => (
            <SettingRow
              key={name}
              label={name}
              hint={`${t(`uses.${use}`)}\n${authors}\n${licence}\n${address}`}
            />
          ))}
        </Section>
      ))}
      <SectionHeading title={t("groups.libraries")} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.sm },
  notes: { gap: SPACE.sm, padding: SPACE.md },
});
