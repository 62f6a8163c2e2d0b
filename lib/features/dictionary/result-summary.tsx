import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { Text } from "@/lib/components/text";
import { SPACE } from "@/lib/theme/metrics";
import type { Search } from "./use-search";

/** The line above the list: how many verbs, in what order, and what the filters leave out. */
export function ResultSummary({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation("dictionary");
  const { count, hiddenCount } = search.result;
  const parts: string[] = [t("count", { count })];
  if (search.browsing) parts.push(t(`order.${search.order}`));
  else if (hiddenCount > 0) parts.push(t("filters.more", { count: hiddenCount }));
  return (
    <View style={styles.summary}>
      <Text
        aria-live="polite"
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {parts.join(" · ")}
      </Text>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          title={t("filters.clearShort")}
          label={t("filters.clear")}
          onPress={search.clearFilters}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  text: { flexGrow: 1, flexBasis: 160, paddingLeft: SPACE.md, paddingVertical: 6 },
});
