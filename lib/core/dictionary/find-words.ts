import { spells } from "../hebrew/typed-text";
import type { WrittenWord } from "../hebrew/written-word";
import { slotOf } from "../search/form-cost";
import { hebrewKey } from "../search/hebrew/query";
import { postingsOf } from "../search/keys/key-index";
import type { Bundle } from "./bundle";
import { placeOf, type Place } from "./slots";
import type { Verb } from "./types";
import { unpackVerb, unpackWord } from "./unpack";

export interface PlacedWord {
  verb: Verb;
  place: Place;
  word: WrittenWord;
}

export function findWords(bundle: Bundle, letters: string): PlacedWord[] {
  return postingsOf(bundle.hebrew.forms, hebrewKey(letters)).flatMap(({ verb, detail }) => {
    const slot = slotOf(detail);
    const word = unpackWord(bundle, verb, slot);
    if (!spells(letters, word)) return [];
    return [{ verb: unpackVerb(bundle, verb), place: placeOf(slot), word }];
  });
}
