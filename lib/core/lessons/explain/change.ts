import type { Pattern } from "../../conjugation/pattern";
import type { Form } from "../../conjugation/stems";
import type { WrittenWord } from "../../hebrew/written-word";
import type { MarkedLetters } from "../types";

/** What one rule did to one form. */
export interface Change {
  pattern: Pattern;
  form: Form;
  /** The part of the cell's name after the dot. */
  subject: string;
  /** The root as the card shows it. `first` and `last` have their usual, non-final shapes. */
  root: string[];
  first: string;
  last: string;
  /** Empty for the first step. */
  before: MarkedLetters;
  after: MarkedLetters;
  word: WrittenWord;
}

export type Explain = (change: Change) => string;

export const MAQAF = "\u05BE";

const FORM_NAMES: Partial<Record<Form, [of: string, within: string]>> = {
  past: ["прошедшего времени", "прошедшем времени"],
  present: ["настоящего времени", "настоящем времени"],
  future: ["будущего времени", "будущем времени"],
  imperative: ["повелительного наклонения", "повелительном наклонении"],
  infinitive: ["инфинитива", "инфинитиве"],
};

/** «будущего времени». */
export function ofForm(form: Form): string {
  return FORM_NAMES[form]?.[0] ?? "";
}

/** «в будущем времени». */
export function inForm(form: Form): string {
  return `в ${FORM_NAMES[form]?.[1] ?? ""}`;
}
