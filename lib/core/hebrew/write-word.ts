import { spellLettersInFull } from "./full-spelling";
import type { Letter } from "./letter";
import { pronounce } from "./phonemes";
import { pointLetters } from "./pointing";
import { transcribe } from "./transcription";
import type { Role, Segment, WrittenWord } from "./written-word";

/** Completes a word from the two things that everything else about it follows from. */
export function assembleWord(segments: Segment[], phonemes: string): WrittenWord {
  const parts: Record<Role, string> = { prefix: "", stem: "", infix: "", suffix: "" };
  let plain = "";
  for (const segment of segments) {
    parts[segment.role === "infix" ? "stem" : segment.role] += segment.text;
    plain += segment.plain;
  }
  const { prefix, stem, suffix } = parts;
  return {
    text: prefix + stem + suffix,
    plain,
    prefix,
    stem,
    suffix,
    segments,
    transcription: transcribe(phonemes),
    audioKey: phonemes,
  };
}

/** Spells and pronounces a sequence of letters. */
export function writeWord(letters: readonly Letter[]): WrittenWord {
  const pointed = pointLetters(letters);
  const full = spellLettersInFull(letters);
  const segments: Segment[] = [];
  letters.forEach(({ role }, at) => {
    let segment = segments[segments.length - 1];
    if (segment?.role !== role) segments.push((segment = { role, text: "", plain: "" }));
    segment.text += pointed[at] ?? "";
    segment.plain += full[at] ?? "";
  });
  return assembleWord(segments, pronounce(letters));
}
