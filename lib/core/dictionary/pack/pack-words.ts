import { VARIANT_LABELS } from "../../conjugation/grammar";
import { withoutFinalShapes } from "../../hebrew/letter";
import type { SlotWord } from "../slots";
import { blankOut } from "../templates";
import type { VerbTemplates } from "../templates";
import type { Verb } from "../types";
import { ROLES, SIZE_RADIX } from "../unpack";

function spellingTemplate({ segments, variantLabel }: SlotWord, fillers: string): string {
  const joined = (field: "text" | "plain"): string =>
    segments.map((part) => blankOut(part[field], part.role === "stem" ? fillers : "")).join("");
  const sizes = segments
    .flatMap(({ role, text, plain }) => [ROLES.indexOf(role), text.length, plain.length])
    .map((size) => size.toString(SIZE_RADIX));
  const label = variantLabel ? VARIANT_LABELS.indexOf(variantLabel) : "";
  return [joined("text"), joined("plain"), label, sizes.join("")].join("\t");
}

/** The blanks are the root's letters, and the last one's final shape. */
export function spellingTemplates(verb: Verb, words: (SlotWord | undefined)[]): VerbTemplates {
  const root = verb.root.map((letter) => letter.charAt(0)).join("");
  const last = root.slice(-1);
  const fillers = withoutFinalShapes(root) + last;
  return { fillers, templates: words.map((word) => (word ? spellingTemplate(word, fillers) : "")) };
}

/** The blanks are the verb's consonants, in the order in which they are first heard. */
export function phonemeTemplates(words: (SlotWord | undefined)[]): VerbTemplates {
  const sounds = words.map((word) => word?.audioKey ?? "");
  const fillers = [...new Set(sounds.join("").replace(/[aeiou']/g, ""))].join("");
  return { fillers, templates: sounds.map((sound) => blankOut(sound, fillers)) };
}
