import type { Place } from "../../dictionary/slots";

/** A way to read a key as one-letter words followed by a word of the dictionary. */
export interface Split {
  proclitic: string;
  key: string;
}

/** "And", then "that" or "when", then a preposition or the article. */
const CHAIN = /^ו?(?:ש|כש|מש|לכש)?(?:[בלכ]|מ?ה|מ)?$/;
const MAX_CHAIN_LENGTH = 6;

/** Every split with a proclitic, the shortest proclitic first. */
export function splitProclitics(key: string): Split[] {
  const splits: Split[] = [];
  for (let length = 1; length < key.length && length <= MAX_CHAIN_LENGTH; length++) {
    const proclitic = key.slice(0, length);
    // Full spelling doubles a word's first ו after a proclitic: שוויתר.
    if (CHAIN.test(proclitic))
      splits.push({ proclitic, key: key.slice(length).replace(/^וו/, "ו") });
  }
  return splits;
}

/** A preposition or the article stands only before a participle or a noun, and מ before an infinitive. */
export function canFollow(proclitic: string, place: Place): boolean {
  if (!/[בלכמה]$/.test(proclitic)) return true;
  if (place.kind === "infinitive") return proclitic.endsWith("מ");
  return place.kind === "derived" || place.cell.startsWith("present");
}
