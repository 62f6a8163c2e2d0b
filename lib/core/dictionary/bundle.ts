/** The dictionary as it ships. Everywhere in it a verb is a number: its frequency rank less one. */
import type { Lesson } from "../lessons/types";
import type { KeyIndex } from "../search/keys/key-index";
import type { Numbers, Strings } from "./packed";
import type { Templates } from "./templates";
import type { Style } from "./types";

/** What a list needs. */
export interface VerbsSection {
  /** Id, infinitive, plain infinitive, root and each translation, separated by tabs. */
  summaries: Strings;
  /** Indexes into `BINYANIM`. */
  binyanim: Numbers;
  alphabetical: Numbers;
  sortedIds: Strings;
  verbOfSortedId: Numbers;
}

export type PackedDetails = [
  senses: [text: string, perfective: string | null, hint: string | null][],
  prepositions: string[],
  style: Style | null,
  family: string,
  pattern: string,
  note: number,
  relatives: number[],
  partner: number | null,
];

/** The rest of what a card needs. */
export interface DetailsSection {
  /** Each verb's `PackedDetails` as JSON. */
  records: Strings;
  notes: Strings;
  /** One bit for each of `ROOT_TYPES`. */
  rootTypes: Numbers;
}

/** Each section is one JSON file. */
export interface Bundle {
  about: { version: string };
  verbs: VerbsSection;
  details: DetailsSection;
  /** Pointed text, plain text, variant label and segment sizes, separated by tabs. */
  spellings: Templates;
  phonemes: Templates;
  /** For each verb, the translation of each of `DERIVED_TYPES`, or "". */
  derived: Strings;
  hebrew: { forms: KeyIndex; roots: KeyIndex };
  russian: KeyIndex;
  sounds: KeyIndex;
  lessons: Lesson[];
}

/** Gives each section when it is first needed. */
export type BundleLoaders = { [Name in keyof Bundle]: () => Bundle[Name] };

/** A bundle whose sections load on first use and are then kept. */
export function lazyBundle(loaders: BundleLoaders): Bundle {
  const bundle = {} as Bundle;
  for (const [name, load] of Object.entries(loaders)) {
    Object.defineProperty(bundle, name, {
      configurable: true,
      get() {
        const value = load();
        Object.defineProperty(bundle, name, { value });
        return value;
      },
    });
  }
  return bundle;
}
