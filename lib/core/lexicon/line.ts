/** One line of the lexicon, as docs/dictionary-editing.md describes it. */
import { STYLES } from "../dictionary/types";
import type { Sense, Style } from "../dictionary/types";
import { parseSenses } from "./senses";

const OPTIONAL_FIELDS = [
  "prep",
  "style",
  "noun",
  "participle",
  "passive",
  "family",
  "note",
] as const;
type OptionalField = (typeof OPTIONAL_FIELDS)[number];

export interface LexiconLine extends Partial<
  Record<Exclude<OptionalField, "prep" | "style">, string>
> {
  id: string;
  pattern: string;
  headword: string;
  senses: Sense[];
  prepositions: string[];
  style: Style | null;
}

function readOptionalFields(fields: string[]): Partial<Record<OptionalField, string>> {
  const values: Partial<Record<OptionalField, string>> = {};
  for (const field of fields) {
    const name = OPTIONAL_FIELDS.find((known) => field.startsWith(`${known}: `));
    if (!name) throw new Error(`"${field}" is not one of the fields ${OPTIONAL_FIELDS.join(", ")}`);
    if (name in values) throw new Error(`the field "${name}" is given twice`);
    values[name] = field.slice(name.length + 2).trim();
  }
  return values;
}

function readPreposition(word: string): string {
  if (!/^[א-ת]+( [א-ת]+)*$/.test(word)) throw new Error(`"${word}" is not a Hebrew preposition`);
  return /(^| )[א-ת]$/.test(word) ? `${word}\u05BE` : word;
}

function readStyle(word: string | undefined): Style | null {
  const style = STYLES.find((known) => known === word);
  if (word && !style) throw new Error(`"${word}" is not one of the styles ${STYLES.join(", ")}`);
  return style ?? null;
}

/** Throws with the cause if the line is malformed. */
export function parseLine(line: string): LexiconLine {
  const [id, pattern, headword, senses, ...rest] = line
    .normalize("NFC")
    .split("|")
    .map((field) => field.trim());
  if (!id || !pattern || !headword || !senses) {
    throw new Error("a line needs an id, a pattern, a headword and senses, separated by |");
  }
  if (!/^[a-z][a-z0-9-]*$/.test(id))
    throw new Error(`"${id}" is not an id of a–z, 0–9 and hyphens`);
  const { prep, style, ...optional } = readOptionalFields(rest);
  return {
    ...optional,
    id,
    pattern,
    headword,
    senses: parseSenses(senses),
    prepositions: prep?.split(",").map((word) => readPreposition(word.trim())) ?? [],
    style: readStyle(style),
  };
}
