import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Dialog } from "@/lib/components/dialog";
import { Screen } from "@/lib/components/screen";
import { Divider } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import { loadLibraryLicences, type Library } from "@/lib/device/bundled-licences";
import { useTheme } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";
import { CreditsList } from "./credits-list";

/** Licence files are wrapped for a terminal, which leaves ragged lines on a phone. */
function unwrap(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation(["licences", "common"]);
  const theme = useTheme();
  const [{ libraries, texts }] = useState(loadLibraryLicences);
  const [opened, setOpened] = useState<Library | null>(null);
  const close = (): void => setOpened(null);

  function describe(library: Library): string {
    const text = library.texts.map((index) => texts[index]).join("\n\n") || t("noText");
    return unwrap(`${library.repository ?? ""}\n\n${text}`);
  }

  return (
    <Screen title={t("title")} back>
      <FlatList
        data={libraries}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        ListHeaderComponent={CreditsList}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={theme.fill.surface}>
            <SettingRow
              label={item.name}
              hint={`${item.version} · ${item.licence}`}
              onPress={() => setOpened(item)}
            />
          </View>
        )}
      />
      {opened && (
        <Dialog
          visible
          title={opened.name}
          message={describe(opened)}
          actions={[{ title: t("common:close"), onPress: close }]}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.sm },
});
