import { memo, use, useDeferredValue, useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { useTextRoom } from "@/lib/components/text-room";
import { CELL_FEATURES, TENSES, type Cell, type Tense } from "@/lib/core/conjugation/grammar";
import type { Verb } from "@/lib/core/dictionary/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { SPACE } from "@/lib/theme/metrics";
import { ColourKey, Legend } from "./legend";
import { ShowVowelsContext } from "./show-vowels";
import { layOutTable, tablesOf } from "./table-layout";
import { TenseTable } from "./tense-table";
import type { Anchor } from "./use-card-scroll";

const Note = memo(function Note({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <MixedText style={styles.sentence}>{text}</MixedText>
      <ColourKey />
    </View>
  );
});

interface FormsTabProps {
  verb: Verb;
  markedCells: readonly Cell[];
  anchor: Anchor;
  /** The table that is being read. */
  current: Tense;
}

/** The tables that a card needs in order to open: the first, and any down to the marked cell. */
function tablesToOpen([marked]: readonly Cell[]): number {
  const tense = marked ? CELL_FEATURES[marked].tense : "past";
  // Only the short imperative follows the future, and a second pass would cost more than it saves.
  return tense === "future" ? TENSES.length : TENSES.indexOf(tense) + 1;
}

export const FormsTab = memo(function FormsTab({
  verb,
  markedCells,
  anchor,
  current,
}: FormsTabProps): ReactElement {
  const { width, fontScale } = useTextRoom();
  const forms = useMemo(() => dictionary.getForms(verb.id), [verb]);
  const tables = useMemo(() => tablesOf(forms), [forms]);
  const layout = useMemo(
    () => layOutTable(forms, width - 2 * SPACE.sm, fontScale),
    [forms, width, fontScale],
  );
  const { height } = useWindowDimensions();
  // What the reader is looking at is drawn first, and the rest follows without holding up a touch.
  const drawn = useDeferredValue(TENSES.length, tablesToOpen(markedCells));
  const showVowels = use(ShowVowelsContext);
  const showVowelsLater = useDeferredValue(showVowels);
  const hasInfix = verb.headword.segments.some(({ role }) => role === "infix");
  return (
    <>
      <Note text={verb.note} />
      {tables.slice(0, drawn).map((table) => (
        <ShowVowelsContext
          key={table.tense}
          value={table.tense === current ? showVowels : showVowelsLater}
        >
          <TenseTable {...table} layout={layout} markedCells={markedCells} anchor={anchor} />
        </ShowVowelsContext>
      ))}
      {/* The gap stands in for the tables to come, so that a marked cell can be scrolled to. */}
      {drawn < TENSES.length ? <View style={{ height }} /> : <Legend hasInfix={hasInfix} />}
    </>
  );
});

const styles = StyleSheet.create({
  sentence: { fontSize: 15, lineHeight: 22 },
  note: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
});
