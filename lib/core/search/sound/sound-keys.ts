/** Pronunciations and people's spellings of them, in one alphabet: that of hebrew/phonemes.ts. */
import { groupRewrites, interchangeable } from "../keys/near-keys";

/** Fewer sounds than this begin too many words to be worth completing. */
export const MIN_UNFINISHED_LENGTH = 3;

/** `Y` is a y that may not be meant: «е» is both *ye* and *e*. */
// prettier-ignore
const CYRILLIC: Record<string, string> = {
  а: "a", б: "b", в: "v", г: "g", д: "d", е: "Ye", ё: "Yo", ж: "Z", з: "z", и: "i", й: "y", к: "k",
  л: "l", м: "m", н: "n", о: "o", п: "p", р: "r", с: "s", т: "t", у: "u", ф: "f", х: "x", ц: "c",
  ч: "C", ш: "S", щ: "S", ъ: "", ы: "i", ь: "", э: "e", ю: "Yu", я: "Ya", һ: "h",
};
/** `IE` is a Latin "ee", which is both *i* and two vowels. */
// prettier-ignore
const LATIN: Record<string, string> = {
  sh: "S", kh: "x", ch: "x", tz: "c", ph: "f", ck: "k", oo: "u", ee: "IE",
  c: "k", q: "k", w: "v", j: "J",
};
const LATIN_SPELLING = new RegExp(Object.keys(LATIN).join("|"), "g");

/** Spellings that are as good as the right one cost nothing. */
export const SOUND_REWRITES = groupRewrites([
  ["Y", "y", 0],
  ["Y", "", 0],
  ["", "h", 0],
  ["g", "h", 0],
  ["x", "h", 0],
  ["h", "x", 0],
  ["h", "", 0],
  ["x", "C", 0],
  ["J", "y", 0],
  ["z", "Z", 0],
  ["z", "c", 0],
  ["i", "y", 0],
  ["I", "i", 0],
  ["I", "e", 0],
  ["E", "", 0],
  ["E", "e", 0],
  ...interchangeable(["e ", "a ", "y ", "ei"], 1),
  ["c", "z", 1],
  ["y", "i", 1],
]);

/** Evens out what nobody hears or spells consistently. */
export function soundKey(phonemes: string): string {
  return phonemes
    .replace(/['?]/g, "")
    .replace(/ts/g, "c")
    .replace(/dZ/g, "J")
    .replace(/yi/g, "i")
    .replace(/([^aeiou])\1+/g, "$1");
}

/** Each word of a transcription in Cyrillic or Latin letters, as a key to rewrite. */
export function typedSounds(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize("NFD")
    .replace(/и\u0306/g, "й")
    .replace(/е\u0308/g, "ё")
    .replace(/s\u030C/g, "sh")
    .replace(/[\u0300-\u036F]/g, "")
    .replace(/[`\u02BB-\u02BF\u2018\u2019-]/g, "'");
  return (plain.match(/[a-zа-яёһ][a-zа-яёһ']*/g) ?? []).map((word) =>
    soundKey(
      word
        .replace(LATIN_SPELLING, (spelling) => LATIN[spelling] ?? spelling)
        .replace(/[а-яёһ]/g, (letter) => CYRILLIC[letter] ?? letter),
    ),
  );
}

/** The likeliest key for a typed word. */
export function spokenPlainly(typed: string): string {
  return typed
    .replace(/(^|[aeiou])Y/g, "$1y")
    .replace(/Y/g, "")
    .replace(/IE/g, "ee");
}
