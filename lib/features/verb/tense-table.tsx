import { Fragment, memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Section } from "@/lib/components/section";
import { Text } from "@/lib/components/text";
import type { Cell, GrammaticalNumber, Tense } from "@/lib/core/conjugation/grammar";
import { capitalize } from "@/lib/i18n/grammar-labels";
import { SPACE } from "@/lib/theme/metrics";
import { FormCell } from "./form-cell";
import { GridRow } from "./grid-row";
import { CELL_PADDING, rowsOf, type TableEntry, type TableLayout } from "./table-layout";
import type { Anchor } from "./use-card-scroll";

const NUMBERS = ["sg", "pl"] as const;

interface TenseTableProps {
  tense: Tense;
  entries: readonly TableEntry[];
  layout: TableLayout;
  /** The card opens at the first of these. */
  markedCells: readonly Cell[];
  anchor: Anchor;
}

export const TenseTable = memo(function TenseTable({
  tense,
  entries,
  layout,
  markedCells,
  anchor,
}: TenseTableProps): ReactElement {
  const { t } = useTranslation("verb");
  const { t: grammar } = useTranslation("grammar");

  function heading(number: GrammaticalNumber): ReactElement {
    return (
      <Text key={number} variant="caption" tone="muted" style={styles.number}>
        {grammar(`numberShort.${number}`)}
      </Text>
    );
  }

  function formCell(entry: TableEntry): ReactElement {
    return (
      <FormCell
        key={entry.cell}
        ref={entry.cell === markedCells[0] ? anchor("marked") : undefined}
        entry={entry}
        fontSize={layout.fontSize}
        marked={markedCells.includes(entry.cell)}
        t={t}
        grammar={grammar}
      />
    );
  }

  function column(cells: TableEntry[]): ReactElement[] {
    return cells.map((entry, index) => (
      <Fragment key={entry.cell}>
        {index > 0 && <Divider />}
        {formCell(entry)}
      </Fragment>
    ));
  }

  function rows(): ReactElement[] {
    if (layout.columns === 1) {
      return NUMBERS.flatMap((number) => [
        heading(number),
        ...entries.filter(({ main }) => main.number === number).map(formCell),
      ]);
    }
    return [
      <GridRow key="numbers" left={heading("sg")} right={heading("pl")} />,
      ...rowsOf(entries).map(([singular, plural], index) => (
        <GridRow key={index} left={column(singular)} right={column(plural)} />
      )),
    ];
  }

  return (
    <View ref={anchor(tense)} testID={tense} collapsable={false}>
      <Section title={capitalize(grammar(`tense.${tense}`))}>
        {entries.length > 0 ? (
          rows()
        ) : (
          <Text tone="muted" style={styles.missing}>
            {t(`missing.${tense}`)}
          </Text>
        )}
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({
  number: { paddingHorizontal: CELL_PADDING, paddingVertical: SPACE.xs, textAlign: "center" },
  missing: { padding: SPACE.md },
});
