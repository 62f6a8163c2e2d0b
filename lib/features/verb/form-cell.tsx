import type { TFunction } from "i18next";
import { use, useMemo, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { HebrewText } from "@/lib/components/hebrew-text";
import { Text } from "@/lib/components/text";
import type { Cell } from "@/lib/core/conjugation/grammar";
import { cellLabel, hebrewPronoun, pronounLabel } from "@/lib/i18n/grammar-labels";
import { SPACE } from "@/lib/theme/metrics";
import { MarkedFrame } from "./marked-frame";
import { ShowVowelsContext } from "./show-vowels";
import { otherSpelling, shownVariant, type TableEntry } from "./table-layout";
import { WordCell } from "./word-cell";

/** A present form serves all three persons. */
const PERSONS_OF_PRESENT: Partial<Record<Cell, Cell[]>> = {
  "present.ms": ["future.1s", "future.2ms", "future.3ms"],
  "present.fs": ["future.1s", "future.2fs", "future.3fs"],
  "present.mp": ["future.1p", "future.2mp", "future.3mp"],
  "present.fp": ["future.1p", "future.2fp", "future.3fp"],
};

const VARIANT_SIZE = 21;

function HebrewPronouns({ cell }: { cell: Cell }): ReactElement {
  const showVowels = use(ShowVowelsContext);
  const persons = PERSONS_OF_PRESENT[cell] ?? [cell];
  return (
    <HebrewText size={15} tone="muted" style={styles.hebrewPronoun}>
      {persons.map((person) => hebrewPronoun(person, showVowels)).join(", ")}
    </HebrewText>
  );
}

interface FormCellProps {
  entry: TableEntry;
  fontSize: number;
  /** It is the form that was searched for. */
  marked: boolean;
  /** The table's own, since `useTranslation` is too slow to call in every cell. */
  t: TFunction<"verb">;
  grammar: TFunction<"grammar">;
  ref?: Ref<View>;
}

export function FormCell({
  entry,
  fontSize,
  marked,
  t,
  grammar,
  ref,
}: FormCellProps): ReactElement {
  const showVowels = use(ShowVowelsContext);
  const { cell, main } = entry;
  const name = useMemo(() => cellLabel(grammar, cell), [grammar, cell]);
  const pronouns = useMemo(
    () => (
      <View style={!(cell in PERSONS_OF_PRESENT) && styles.pronouns}>
        <Text variant="caption">{pronounLabel(grammar, cell)}</Text>
        <HebrewPronouns cell={cell} />
      </View>
    ),
    [grammar, cell],
  );
  const variant = shownVariant(entry, showVowels);
  const variantLabel = variant?.variantLabel ?? "alternative";
  return (
    <View ref={ref} testID={cell} collapsable={false} style={styles.cell}>
      {marked && <MarkedFrame />}
      <WordCell
        word={main}
        fontSize={fontSize}
        description={marked ? `${name}, ${t("found")}` : name}
        style={[!variant && styles.alone, cell === "past.3p" && styles.shared]}
      >
        {pronouns}
      </WordCell>
      {variant && (
        <WordCell
          word={variant}
          fontSize={Math.min(fontSize, VARIANT_SIZE)}
          description={`${name}, ${grammar(`variant.${variantLabel}`)}`}
          tag={t(`variant.${variantLabel}`)}
          spellingAbove={otherSpelling(main, showVowels)}
          style={styles.variant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  alone: { flexGrow: 1 },
  pronouns: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.xs },
  hebrewPronoun: { flexGrow: 1 },
  shared: { justifyContent: "center" },
  variant: { paddingTop: 0 },
});
