/** Which sounds ship with the app, and which go into the optional pack. */
import type { Dictionary } from "@/lib/core/dictionary/dictionary";

export const FULLY_BUNDLED_VERBS = 250;

function keysOfForms(dictionary: Dictionary, id: string): string[] {
  const derived = dictionary.getRelated(id).derived.flatMap(({ forms }) => forms);
  return [...dictionary.getForms(id), ...derived].map(({ audioKey }) => audioKey);
}

/** Every headword, and every form, variant and derived word of the commonest verbs. */
export function bundledKeys(dictionary: Dictionary): Set<string> {
  const ids = dictionary.listVerbIds();
  return new Set([
    ...ids.flatMap((id) => dictionary.getVerb(id)?.headword.audioKey ?? []),
    ...ids.slice(0, FULLY_BUNDLED_VERBS).flatMap((id) => keysOfForms(dictionary, id)),
  ]);
}

/** All that is not bundled, of every verb or of the `verbs` commonest. */
export function packKeys(dictionary: Dictionary, verbs = Infinity): Set<string> {
  const bundled = bundledKeys(dictionary);
  const ids = dictionary.listVerbIds().slice(0, verbs);
  const all = ids.flatMap((id) => keysOfForms(dictionary, id));
  return new Set(all.filter((key) => !bundled.has(key)));
}
