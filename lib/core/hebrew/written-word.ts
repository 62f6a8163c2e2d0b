/** `infix` is hitpael's ת after it has swapped places with the first root letter. */
export type Role = "prefix" | "stem" | "infix" | "suffix";

/** A run of letters with one role, in both spellings. */
export interface Segment {
  role: Role;
  text: string;
  plain: string;
}

/** A finished word, as it is shown and spoken. */
export interface WrittenWord {
  /** Classical pointed spelling, in NFC. */
  text: string;
  /** The Academy's full spelling, with no marks. */
  plain: string;
  /** `prefix + stem + suffix` is `text`. */
  prefix: string;
  stem: string;
  suffix: string;
  /** The word in reading order, for highlighting with marks on or off. */
  segments: Segment[];
  /** Cyrillic, with one U+0301 after the stressed vowel. */
  transcription: string;
  /** The word's phonemes (see phonemes.ts), so that words that sound alike share a clip. */
  audioKey: string;
}
