/** What each cell of a table shows, and how the cells fit the screen. */
import { CELL_FEATURES, TENSES, type Cell, type Tense } from "@/lib/core/conjugation/grammar";
import type { VerbForm } from "@/lib/core/dictionary/types";
import { stripMarks } from "@/lib/core/hebrew/typed-text";
import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { HEBREW_SIZES } from "@/lib/theme/metrics";

export interface TableEntry {
  cell: Cell;
  main: VerbForm;
  variant: VerbForm | undefined;
}

/** A tense that the verb lacks has no entries. */
export function tablesOf(forms: readonly VerbForm[]): { tense: Tense; entries: TableEntry[] }[] {
  return TENSES.map((tense) => ({
    tense,
    entries: forms
      .filter((form) => form.tense === tense && !form.variant)
      .map((main) => ({
        cell: main.cell,
        main,
        variant: forms.find((form) => form.variant && form.cell === main.cell),
      })),
  }));
}

/** With marks off, a variant that is spelt and said like the main form would only repeat it. */
export function shownVariant(
  { main, variant }: TableEntry,
  showVowels: boolean,
): VerbForm | undefined {
  const repeats = variant?.plain === main.plain && variant.transcription === main.transcription;
  return repeats && !showVowels ? undefined : variant;
}

/** The full spelling, where it has other letters than the word as it is shown. */
export function otherSpelling(word: WrittenWord, showVowels: boolean): string | null {
  return showVowels && stripMarks(word.text) !== word.plain ? word.plain : null;
}

/**
 * Pairs each singular with its plural. The past has one "they" for both genders, which shares a
 * row with "he" and "she".
 */
export function rowsOf(entries: readonly TableEntry[]): [TableEntry[], TableEntry[]][] {
  const singulars = entries.filter(({ main }) => main.number === "sg");
  return entries
    .filter(({ main }) => main.number === "pl")
    .map((plural) => {
      const { person, gender } = CELL_FEATURES[plural.cell];
      const matching = singulars.filter(
        ({ main }) => main.person === person && (gender === "none" || main.gender === gender),
      );
      return [matching, [plural]];
    });
}

const NARROW_LETTERS = /[וזיןנג\u05F3]/g;
/** Advances in Noto Sans Hebrew, in ems, rounded up. */
const ADVANCE = { narrow: 0.38, wide: 0.7 };

function emsOf(spelling: string): number {
  const letters = stripMarks(spelling);
  const wide = letters.replace(NARROW_LETTERS, "").length;
  return wide * ADVANCE.wide + (letters.length - wide) * ADVANCE.narrow;
}

/** The largest font size, up to `limit`, at which every word fits `room` in both spellings. */
export function fittingSize(words: readonly WrittenWord[], room: number, limit: number): number {
  const widest = Math.max(...words.flatMap(({ text, plain }) => [emsOf(text), emsOf(plain)]));
  return Math.min(limit, Math.floor(room / widest));
}

/** Padding at each side of a cell's text. */
export const CELL_PADDING = 10;
/** Smaller than this, the marks are hard to read. */
const LEAST_SIZE = 22;
/** What a pronoun in both languages needs. */
const LEAST_CELL_WIDTH = 125;

export interface TableLayout {
  /** Singular beside plural, or one under the other. */
  columns: 1 | 2;
  fontSize: number;
}

/** One layout for all of a verb's forms, with marks on or off, so that no word ever breaks. */
export function layOutTable(
  words: readonly WrittenWord[],
  width: number,
  fontScale: number,
): TableLayout {
  const roomIn = (columns: number): number => (width / columns - 2 * CELL_PADDING) / fontScale;
  const sizeIn = (columns: number): number =>
    fittingSize(words, roomIn(columns), HEBREW_SIZES.table);
  const columns = roomIn(2) >= LEAST_CELL_WIDTH && sizeIn(2) >= LEAST_SIZE ? 2 : 1;
  return { columns, fontSize: sizeIn(columns) };
}
