import type { Bundle } from "../../dictionary/bundle";
import { unpackSummary } from "../../dictionary/unpack";
import { verbCost } from "../form-cost";
import { postingsOf } from "../keys/key-index";
import type { Posting } from "../keys/key-index";
import type { Hit } from "../ranking";
import { closest, markMismatch, readMarks } from "./marks";
import type { TypedWord } from "./query";

/** The details of a root's postings. */
export const OWN_SPELLING = 0;
/** קני for קנה, שום for שׂים, or the root of the family that the verb has joined. */
export const OTHER_SPELLING = 1;
const OTHER_SPELLING_COST = 10;

export function rootCost({ verb, detail }: Posting): number {
  return verbCost(verb) + detail * OTHER_SPELLING_COST;
}

/** The verbs whose root the word spells. Of its marks, only the dot of a ש counts. */
export function rootFamily(bundle: Bundle, { key, pointed }: TypedWord): Hit[] {
  const reason = { kind: "root" } as const;
  const hits = postingsOf(bundle.hebrew.roots, key).map((posting): Hit => ({
    ...posting,
    cost: rootCost(posting),
    reason,
    key,
  }));
  if (!pointed) return hits;
  const dots = readMarks(pointed).map((letter) => ({ ...letter, vowel: "", dagesh: false }));
  return closest(hits, ({ verb }) => markMismatch(dots, unpackSummary(bundle, verb).root.join("")));
}
