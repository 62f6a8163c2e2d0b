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

/** How far a gloss is from the everyday translation of its word, in the order of ranking. */
export const COMMON_MAIN_SENSE = 0;
export const EVERYDAY_SIDE_SENSE = 1;
export const RARE_MAIN_SENSE = 2;
export const SIDE_SENSE = 3;
export const DERIVED_WORD = 4;
const STANDINGS = 5;

/** A gloss, or one of its parts: an aspect, a hint, an item of a derived word's translation. */
export interface GlossPart {
  gloss: number;
  length: number;
  standing: number;
}

export function senseDetail({ gloss, length, standing }: GlossPart, relation: Relation): number {
  const part = gloss * (MAX_LENGTH + 1) + Math.min(length, MAX_LENGTH);
  return (part * STANDINGS + standing) * RELATIONS + relation;
}

export function glossOf(detail: number): number {
  return Math.floor(detail / RELATIONS / STANDINGS / (MAX_LENGTH + 1));
}

export function lengthOf(detail: number): number {
  return Math.floor(detail / RELATIONS / STANDINGS) % (MAX_LENGTH + 1);
}

function standingOf(detail: number): number {
  return Math.floor(detail / RELATIONS) % STANDINGS;
}

export function isEverydaySense(detail: number): boolean {
  return standingOf(detail) <= EVERYDAY_SIDE_SENSE && lengthOf(detail) === 1;
}

/** Levels are whole numbers; frequency decides only within one. */
const LEVELS_PER_STANDING = 2;
const RELATION_LEVELS = [0, 1, 10];
const PART_OF_PHRASE_LEVEL = 14;
const HINT_LEVEL = 40;
const LEVEL_COST = 100_000;

/** `matched` is how many words of the phrase the query has. */
export function senseCost({ verb, detail }: Posting, matched = 1): number {
  const length = lengthOf(detail);
  let level = standingOf(detail) * LEVELS_PER_STANDING + (RELATION_LEVELS[detail % RELATIONS] ?? 0);
  if (length === HINT) level += HINT_LEVEL;
  else if (length > matched) level += PART_OF_PHRASE_LEVEL;
  return level * LEVEL_COST + verb;
}
