/** The keys under which Hebrew words are found: spellings, roots and sounds. */
import { placeOf } from "../../dictionary/slots";
import type { SlotWord } from "../../dictionary/slots";
import type { Verb } from "../../dictionary/types";
import { IN_ANOTHER_TABLE, SHORT_SPELLING } from "../form-cost";
import { hebrewKey } from "../hebrew/query";
import { OTHER_SPELLING, OWN_SPELLING } from "../hebrew/roots";
import type { Posting } from "../keys/key-index";
import { soundKey } from "../sound/sound-keys";
import { addPosting } from "./pack-key-index";
import type { KeyPostings } from "./pack-key-index";

export interface VerbWords {
  verb: Verb;
  words: (SlotWord | undefined)[];
}

/** Leaves out a participle that is the verb's own present tense, which its cells already cover. */
function forEachWord(
  verbs: readonly VerbWords[],
  visit: (word: SlotWord, posting: Posting) => void,
): void {
  const inTables = new Set<string>();
  for (const { words } of verbs) {
    words.forEach((word, slot) => {
      if (word && placeOf(slot).kind === "cell") inTables.add(word.text);
    });
  }
  verbs.forEach(({ words }, verb) => {
    words.forEach((word, slot) => {
      const place = placeOf(slot);
      const type = place.kind === "derived" ? place.type : null;
      if (!word || (type === "participle" && inTables.has(word.text))) return;
      const repeated = type === "passive" && inTables.has(word.text);
      visit(word, { verb, detail: slot + (repeated ? IN_ANOTHER_TABLE : 0) });
    });
  });
}

export function spellingKeys(verbs: readonly VerbWords[]): KeyPostings {
  const keys: KeyPostings = new Map();
  forEachWord(verbs, ({ plain, text }, posting) => {
    const full = hebrewKey(plain);
    const short = hebrewKey(text);
    addPosting(keys, full, posting);
    if (short !== full)
      addPosting(keys, short, { ...posting, detail: posting.detail + SHORT_SPELLING });
  });
  return keys;
}

export function soundKeys(verbs: readonly VerbWords[]): KeyPostings {
  const keys: KeyPostings = new Map();
  forEachWord(verbs, ({ audioKey }, posting) => addPosting(keys, soundKey(audioKey), posting));
  return keys;
}

/** Grammars differ on how to write a weak letter of a root. */
function otherSpellings(root: string, { rootTypes }: Verb): string[] {
  const spellings: string[] = [];
  if (rootTypes.includes("lamed-he")) spellings.push(root.replace(/ה$/, "י"));
  if (rootTypes.includes("hollow")) {
    spellings.push(...["ו", "י"].map((middle) => root.charAt(0) + middle + root.slice(2)));
  }
  return spellings;
}

export function rootKeys(verbs: readonly VerbWords[]): KeyPostings {
  const keys: KeyPostings = new Map();
  verbs.forEach(({ verb }, number) => {
    const own = hebrewKey(verb.root.join(""));
    for (const key of new Set([own, hebrewKey(verb.family), ...otherSpellings(own, verb)])) {
      addPosting(keys, key, { verb: number, detail: key === own ? OWN_SPELLING : OTHER_SPELLING });
    }
  });
  return keys;
}
