import type { TFunction } from "i18next";
import { CELL_FEATURES, type Cell } from "@/lib/core/conjugation/grammar";

type SubjectOf<Name> = Name extends `${string}.${infer Subject}` ? Subject : never;

/** Who acts: a cell's name without its tense. It is the key under `grammar:pronoun`. */
export type Subject = SubjectOf<Cell>;

/** The present has no person, so it is shown with the third. */
const HEBREW_PRONOUNS: Record<Subject, [text: string, plain: string]> = {
  "1s": ["אֲנִי", "אני"],
  "2ms": ["אַתָּה", "אתה"],
  "2fs": ["אַתְּ", "את"],
  "3ms": ["הוּא", "הוא"],
  "3fs": ["הִיא", "היא"],
  "1p": ["אֲנַחְנוּ", "אנחנו"],
  "2mp": ["אַתֶּם", "אתם"],
  "2fp": ["אַתֶּן", "אתן"],
  "3p": ["הֵם/הֵן", "הם/הן"],
  "3mp": ["הֵם", "הם"],
  "3fp": ["הֵן", "הן"],
  ms: ["הוּא", "הוא"],
  fs: ["הִיא", "היא"],
  mp: ["הֵם", "הם"],
  fp: ["הֵן", "הן"],
};

function subjectOf(cell: Cell): Subject {
  return cell.slice(cell.indexOf(".") + 1) as Subject;
}

export function hebrewPronoun(cell: Cell, showVowels: boolean): string {
  const [text, plain] = HEBREW_PRONOUNS[subjectOf(cell)];
  return showVowels ? text : plain;
}

/** «ты (ж.)». `t` comes from `useTranslation("grammar")`. */
export function pronounLabel(t: TFunction<"grammar">, cell: Cell): string {
  return t(`pronoun.${subjectOf(cell)}`);
}

/** «прошедшее время, ты (ж.)». */
export function cellLabel(t: TFunction<"grammar">, cell: Cell): string {
  const tense = t(`tense.${CELL_FEATURES[cell].tense}`);
  return t("cell", { tense, pronoun: pronounLabel(t, cell) });
}

/** «ж. р., мн. ч.», by the form's index in `Derived.forms`. */
export function participleFormLabel(t: TFunction<"grammar">, formIndex: number): string {
  const gender = t(`genderShort.${formIndex % 2 === 0 ? "m" : "f"}`);
  return `${gender}, ${t(`numberShort.${formIndex < 2 ? "sg" : "pl"}`)}`;
}

/** For a term that starts a line. Not for binyan names, whose Latin h stays small. */
export function capitalize(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}
