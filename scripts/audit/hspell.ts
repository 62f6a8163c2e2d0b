/** Checks the full spellings with hspell, an independent spelling checker. */
import { execFileSync } from "node:child_process";

import type { Entry } from "@/lib/core/dictionary/types";

/** ISO-8859-8, which hspell reads, has the Hebrew letters in Unicode's order from 0xE0. */
const ALEF_OFFSET = 0x05d0 - 0xe0;

export interface SpellingCheck {
  checked: number;
  rejected: string[];
}

export function checkSpelling(entries: Entry[]): SpellingCheck {
  const spellings = entries.flatMap(({ verb, forms }) => [
    verb.infinitivePlain,
    ...forms.map(({ plain }) => plain),
  ]);
  const words = [...new Set(spellings)].map((word) => word.replaceAll("׳", "'"));
  const encoded = words
    .join("\n")
    .replace(/[א-ת]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - ALEF_OFFSET));
  const output = execFileSync("hspell", { input: Buffer.from(`${encoded}\n`, "latin1") });
  const listed = new Set(new TextDecoder("iso-8859-8").decode(output).split("\n"));
  return { checked: words.length, rejected: words.filter((word) => listed.has(word)) };
}
