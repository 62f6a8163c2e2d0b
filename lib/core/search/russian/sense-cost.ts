/** What a Russian word is to a verb, packed into a posting's detail, and how that ranks. */
import { DERIVED_TYPES } from "../../dictionary/types";
import type { Posting } from "../keys/key-index";

/** The key is the gloss's own word. */
export const AS_WRITTEN = 0;
/** It is another form of that word. */
export const INFLECTED = 1;
/** It is the verb's participle, the participle's verb, or an aspect that the gloss leaves out. */
export const KINDRED = 2;
export type Relation = typeof AS_WRITTEN | typeof INFLECTED | typeof KINDRED;
const RELATIONS = 3;

/** The length of a phrase in significant words, with 0 for a hint. */
export const HINT = 0;
const MAX_LENGTH = 3;

/** Glosses number the derived words' translations first, then the senses. */
export const MAIN_SENSE = DERIVED_TYPES.length;

export function senseDetail(gloss: number, length: number, relation: Relation): number {
  return (gloss * (MAX_LENGTH + 1) + Math.min(length, MAX_LENGTH)) * RELATIONS + relation;
}

export function glossOf(detail: number): number {
  return Math.floor(detail / RELATIONS / (MAX_LENGTH + 1));
}

export function lengthOf(detail: number): number {
  return Math.floor(detail / RELATIONS) % (MAX_LENGTH + 1);
}

/** Levels are whole numbers; frequency decides only within one. */
const SIDE_SENSE_LEVEL = 2;
const PART_OF_PHRASE_LEVEL = 8;
const RELATION_LEVELS = [0, 1, 6];
const DERIVED_LEVEL = 4;
const HINT_LEVEL = 20;
const LEVEL_COST = 100_000;

/** `matched` is how many words of the phrase the query has. */
export function senseCost({ verb, detail }: Posting, matched = 1): number {
  const gloss = glossOf(detail);
  const length = lengthOf(detail);
  let level = RELATION_LEVELS[detail % RELATIONS] ?? 0;
  if (gloss < MAIN_SENSE) level += DERIVED_LEVEL;
  else if (gloss > MAIN_SENSE) level += SIDE_SENSE_LEVEL;
  if (length === HINT) level += HINT_LEVEL;
  else if (length > matched) level += PART_OF_PHRASE_LEVEL;
  return level * LEVEL_COST + verb;
}
