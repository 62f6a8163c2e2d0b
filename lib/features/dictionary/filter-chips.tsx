import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/lib/components/chip";
import { BINYANIM, type Binyan } from "@/lib/core/conjugation/grammar";
import { SPACE } from "@/lib/theme/metrics";
import type { Filters } from "./use-search";

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export const FilterChips = memo(function FilterChips({
  filters,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation("dictionary");
  const { t: grammar } = useTranslation("grammar");
  const { binyanim, inMyList } = filters;

  function toggle(binyan: Binyan): void {
    const others = binyanim.filter((other) => other !== binyan);
    onChange({ inMyList, binyanim: binyanim.includes(binyan) ? others : [...others, binyan] });
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("filters.label")}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        title={t("filters.inMyList")}
        icon="listed"
        checked={inMyList}
        onPress={() => onChange({ binyanim, inMyList: !inMyList })}
      />
      {BINYANIM.map((binyan) => (
        <Chip
          key={binyan}
          title={grammar(`binyan.${binyan}`)}
          checked={binyanim.includes(binyan)}
          onPress={() => toggle(binyan)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACE.sm },
});
