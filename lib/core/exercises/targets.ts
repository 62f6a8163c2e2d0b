import type { Dictionary } from "../dictionary/dictionary";
import type { Verb } from "../dictionary/types";
import type { Target } from "./types";

function infinitiveOf(verb: Verb): Target {
  return { verb, cell: null, formId: null, word: verb.headword };
}

/** The infinitive, and the main form of each cell. The headword comes first. */
export function targetsOf(dictionary: Dictionary, verb: Verb): Target[] {
  const forms = dictionary
    .getForms(verb.id)
    .filter((form) => !form.variant)
    .map((form): Target => ({ verb, cell: form.cell, formId: form.id, word: form }));
  if (verb.hasInfinitive) return [infinitiveOf(verb), ...forms];
  return [
    ...forms.filter(({ cell }) => cell === "past.3ms"),
    ...forms.filter(({ cell }) => cell !== "past.3ms"),
  ];
}

export function headwordOf(dictionary: Dictionary, verb: Verb): Target | undefined {
  return verb.hasInfinitive ? infinitiveOf(verb) : targetsOf(dictionary, verb)[0];
}

/** Enough to tell a verb, and short enough for a tile. */
export const GLOSS_SENSES = 2;

export function glossOf({ translations }: Pick<Verb, "translations">): string {
  return translations.slice(0, GLOSS_SENSES).join("; ");
}
