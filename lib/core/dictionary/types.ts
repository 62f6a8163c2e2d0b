import type { Binyan, Cell, CellFeatures, RootType, VariantLabel } from "../conjugation/grammar";
import type { WrittenWord } from "../hebrew/written-word";

export const STYLES = ["colloquial", "literary", "vulgar"] as const;
export type Style = (typeof STYLES)[number];

/** One Russian meaning: «гладить», «погладить», «утюгом». */
export interface Sense {
  text: string;
  perfective: string | null;
  hint: string | null;
}

export interface Verb {
  id: string;
  /** The pointed headword: past 3ms where the verb has no infinitive. */
  infinitive: string;
  infinitivePlain: string;
  /** The same word with its parts and sound. */
  headword: WrittenWord;
  hasInfinitive: boolean;
  /** One entry per letter. Sin keeps its dot, and the last letter has its final shape. */
  root: string[];
  /** Verbs with the same value are relatives. */
  family: string;
  binyan: Binyan;
  /** Each sense with its hint, commonest first: «гладить (утюгом)». */
  translations: string[];
  senses: Sense[];
  /** As shown: ל־, את, על. */
  prepositions: string[];
  style: Style | null;
  /** The first of `rootTypes`. */
  rootType: RootType;
  rootTypes: RootType[];
  /** One Russian sentence on what is special about the table. */
  note: string;
  /** 1 is the commonest verb. */
  frequencyRank: number;
  /** Root, binyan, class words and exceptions, as `parsePattern` reads them. */
  pattern: string;
}

/** What a row of a list shows. It is much cheaper to read than the whole `Verb`. */
export type VerbSummary = Pick<
  Verb,
  "id" | "infinitive" | "infinitivePlain" | "root" | "binyan" | "translations"
>;

export interface VerbForm extends WrittenWord, CellFeatures {
  /** `<verbId>:<cell>`, with `:variant` after it for a second form. */
  id: string;
  verbId: string;
  cell: Cell;
  /** Set on the second form of a cell. */
  variant?: true;
  variantLabel?: VariantLabel;
}

export const DERIVED_TYPES = ["noun", "participle", "passive"] as const;
export type DerivedType = (typeof DERIVED_TYPES)[number];

/** A verbal noun, or a participle in the masculine singular. */
export interface Derived extends WrittenWord {
  /** `<verbId>:<type>`. */
  id: string;
  verbId: string;
  kind: "verbalNoun" | "participle";
  /** `participle` is nearly always the present form; `passive` is כָּתוּב or מְדֻבָּר. */
  type: DerivedType;
  translation: string;
  /** A participle's four forms: m. sg., f. sg., m. pl., f. pl. A noun has only itself. */
  forms: WrittenWord[];
}

/** All that the dictionary knows of one verb. */
export interface Entry {
  verb: Verb;
  /** In the order of `CELLS`, each variant right after its main form. */
  forms: VerbForm[];
  derived: Derived[];
}

export interface Related {
  /** The rest of the root's family, in the order of `BINYANIM`. */
  verbs: Verb[];
  /** The active verb of a passive, or the passive of an active verb. */
  partnerId: string | null;
  derived: Derived[];
}
