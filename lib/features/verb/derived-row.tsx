import { use, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Icon } from "@/lib/components/icons";
import { Pressable } from "@/lib/components/pressable";
import { Divider } from "@/lib/components/section";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import type { Derived } from "@/lib/core/dictionary/types";
import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { participleFormLabel } from "@/lib/i18n/grammar-labels";
import { SPACE } from "@/lib/theme/metrics";
import { GridRow } from "./grid-row";
import { MarkedFrame } from "./marked-frame";
import { ShowVowelsContext } from "./show-vowels";
import { layOutTable } from "./table-layout";
import { WordCell } from "./word-cell";

/** A noun alone, or a participle's four forms, set out like the present tense. */
function DerivedForms({ derived }: { derived: Derived }): ReactElement {
  const { t } = useTranslation("grammar");
  const { width, fontScale } = useTextRoom();
  const { forms, type } = derived;
  const { columns, fontSize } = layOutTable(forms, width - 2 * SPACE.sm, fontScale);

  function wordCell(word: WrittenWord, index: number): ReactElement {
    const name = forms.length > 1 ? participleFormLabel(t, index) : t(`derived.${type}`);
    return (
      <WordCell word={word} fontSize={fontSize} description={name} style={styles.cell}>
        {forms.length > 1 && <Text variant="caption">{name}</Text>}
      </WordCell>
    );
  }

  const cells = forms.map(wordCell);
  const rows =
    columns === 2 && cells.length === 4
      ? [0, 1].map((gender) => <GridRow left={cells[gender]} right={cells[gender + 2]} />)
      : cells;
  return (
    <>
      {rows.map((row, index) => (
        <View key={index}>
          <Divider />
          {row}
        </View>
      ))}
    </>
  );
}

interface DerivedRowProps {
  derived: Derived;
  /** It is the word that was searched for, and starts open. */
  marked: boolean;
  ref?: Ref<View>;
}

/** A verbal noun or a participle. A tap opens its details under it. */
export function DerivedRow({ derived, marked, ref }: DerivedRowProps): ReactElement {
  const { t } = useTranslation("grammar");
  const showVowels = use(ShowVowelsContext);
  const { cramped } = useTextRoom();
  const [open, setOpen] = useState(marked);
  return (
    <View ref={ref} testID={derived.type} collapsable={false}>
      <Pressable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        {marked && <MarkedFrame />}
        <View style={[styles.words, !cramped && styles.sideBySide]}>
          <HebrewWord word={derived} showVowels={showVowels} />
          <View style={!cramped && styles.words}>
            <Text>{derived.translation}</Text>
            <Text variant="caption" tone="muted">
              {t(`derived.${derived.type}`)}
            </Text>
          </View>
        </View>
        <Icon name={open ? "collapse" : "expand"} tone="muted" />
      </Pressable>
      {open && <DerivedForms derived={derived} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  sideBySide: { flexDirection: "row-reverse", alignItems: "center", gap: 12 },
  cell: { flexGrow: 1 },
});
