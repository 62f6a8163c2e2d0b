import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { useTextRoom } from "@/lib/components/text-room";
import type { Cell } from "@/lib/core/conjugation/grammar";
import type { Verb } from "@/lib/core/dictionary/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { SPACE } from "@/lib/theme/metrics";
import { ColourKey, Legend } from "./legend";
import { layOutTable, tablesOf } from "./table-layout";
import { TenseTable } from "./tense-table";
import type { Anchor } from "./use-card-scroll";

interface FormsTabProps {
  verb: Verb;
  markedCells: readonly Cell[];
  anchor: Anchor;
  /** Until then only the first table is drawn, so that the card opens sooner. */
  complete: boolean;
}

export const FormsTab = memo(function FormsTab({
  verb,
  markedCells,
  anchor,
  complete,
}: FormsTabProps): ReactElement {
  const { width, fontScale } = useTextRoom();
  const forms = useMemo(() => dictionary.getForms(verb.id), [verb]);
  const tables = useMemo(() => tablesOf(forms), [forms]);
  const layout = useMemo(
    () => layOutTable(forms, width - 2 * SPACE.sm, fontScale),
    [forms, width, fontScale],
  );
  const hasInfix = verb.headword.segments.some(({ role }) => role === "infix");
  return (
    <>
      <View style={styles.note}>
        <MixedText style={styles.sentence}>{verb.note}</MixedText>
        <ColourKey />
      </View>
      {tables.slice(0, complete ? undefined : 1).map((table) => (
        <TenseTable
          key={table.tense}
          {...table}
          layout={layout}
          markedCells={markedCells}
          anchor={anchor}
        />
      ))}
      {complete && <Legend hasInfix={hasInfix} />}
    </>
  );
});

const styles = StyleSheet.create({
  sentence: { fontSize: 15, lineHeight: 22 },
  note: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
});
