/** Text as people type and paste it. */
import { GERESH } from "./letter";
import type { WrittenWord } from "./written-word";

const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\u034F/g;
const APOSTROPHE_AS_GERESH = /([גזצץ][\u0591-\u05C7]*)['`\u00B4\u02B9\u02BC\u2018\u2019\u2032]/g;
const LIGATURES: Record<string, string> = { "\u05F0": "וו", "\u05F1": "וי", "\u05F2": "יי" };
/** Vowel points and cantillation, but not the maqaf or other punctuation among them. */
const MARKS = /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\uFB1E]/g;

/**
 * Drops direction marks and other invisible characters, unfolds presentation forms, puts marks in
 * their canonical order, reads an apostrophe as a geresh, and tidies spaces.
 */
export function cleanTyped(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .replace(APOSTROPHE_AS_GERESH, `$1${GERESH}`)
    .normalize("NFKC")
    .replace(/[\u05F0-\u05F2]/g, (ligature) => LIGATURES[ligature] ?? ligature)
    .replace(/\s+/g, " ")
    .trim();
}

export function stripMarks(text: string): string {
  return text.replace(MARKS, "");
}

/** `letters` has no marks, and may be in either spelling. */
export function spells(letters: string, word: WrittenWord): boolean {
  return letters === word.plain || letters === stripMarks(word.text);
}

/** A word without its marks, ו and י: what its short and full spellings have in common. */
export function skeleton(word: string): string {
  return stripMarks(word).replace(/[וי]/g, "");
}
