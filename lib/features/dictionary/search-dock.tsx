import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { HebrewKeyboard } from "@/lib/components/hebrew-keyboard";
import { IconButton } from "@/lib/components/icon-button";
import { SearchField } from "@/lib/components/search-field";
import { useSystemKeyboardOpen } from "@/lib/device/system-keyboard";
import { useTheme } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";
import { FilterChips } from "./filter-chips";
import type { Search } from "./use-search";

/** On a shorter screen the chips make way for results while a keyboard is up. */
const ROOMY_HEIGHT = 660;

/** All that sits below the list, within a thumb's reach. */
export function SearchDock({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation("dictionary");
  const theme = useTheme();
  const [keyboardOpen, setKeyboardOpen] = useState(false);
  const typing = useSystemKeyboardOpen() || keyboardOpen;
  const short = useWindowDimensions().height < ROOMY_HEIGHT;
  const alphabetical = search.order === "alphabetical";

  // Android's Back puts the built-in keyboard away, as it does the system's.
  useFocusEffect(
    useCallback(() => {
      if (!keyboardOpen || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setKeyboardOpen(false);
        return true;
      });
      return () => subscription.remove();
    }, [keyboardOpen]),
  );

  return (
    <View style={[styles.dock, theme.border.divider]}>
      <View style={styles.searchRow}>
        <SearchField
          value={search.query}
          onChange={search.setQuery}
          builtInKeyboard={keyboardOpen}
          onBuiltInKeyboard={setKeyboardOpen}
        />
        {search.browsing && (
          <IconButton
            icon={alphabetical ? "sortAlphabetical" : "sortFrequency"}
            label={t("order.label", { order: t(`order.${search.order}`) })}
            onPress={() => search.setOrder(alphabetical ? "frequency" : "alphabetical")}
            style={theme.fill.surface}
          />
        )}
      </View>
      {!(typing && short) && <FilterChips filters={search.filters} onChange={search.setFilters} />}
      {keyboardOpen && (
        <HebrewKeyboard
          value={search.query}
          onChange={search.setQuery}
          onHide={() => setKeyboardOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingTop: 6, paddingBottom: 2, gap: 2, borderTopWidth: StyleSheet.hairlineWidth },
  searchRow: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: SPACE.sm },
});
