/** Reads verbs and their words out of the bundle, one at a time. */
import { BINYANIM, ROOT_TYPES, VARIANT_LABELS } from "../conjugation/grammar";
import type { RootType, VariantLabel } from "../conjugation/grammar";
import { assembleWord } from "../hebrew/write-word";
import type { Role, Segment, WrittenWord } from "../hebrew/written-word";
import type { Bundle, PackedDetails } from "./bundle";
import { indexOfString, numberAt, numberCount, stringAt } from "./packed";
import { makeDerived, makeForm } from "./records";
import { PLACES } from "./slots";
import { fillTemplate } from "./templates";
import { DERIVED_TYPES } from "./types";
import type { Derived, Related, Verb, VerbForm, VerbSummary } from "./types";

export const ROLES: readonly Role[] = ["prefix", "stem", "infix", "suffix"];
/** Segment sizes are written as three base-36 digits: role, pointed length and plain length. */
export const SIZE_RADIX = 36;

const PAST_3MS_SLOT = PLACES.findIndex((place) => "cell" in place && place.cell === "past.3ms");

export interface Spelling {
  text: string;
  plain: string;
  variantLabel: VariantLabel | null;
  sizes: string;
}

export function verbCount({ verbs }: Bundle): number {
  return numberCount(verbs.binyanim);
}

/** The verb's number, or -1 for an unknown id. */
export function findVerb({ verbs }: Bundle, id: string): number {
  const index = indexOfString(verbs.sortedIds, id);
  return index < 0 ? -1 : numberAt(verbs.verbOfSortedId, index);
}

export function unpackId({ verbs }: Bundle, verb: number): string {
  const summary = stringAt(verbs.summaries, verb);
  return summary.slice(0, summary.indexOf("\t"));
}

export function unpackSummary({ verbs }: Bundle, verb: number): VerbSummary {
  const fields = stringAt(verbs.summaries, verb).split("\t");
  return {
    id: fields[0] ?? "",
    infinitive: fields[1] ?? "",
    infinitivePlain: fields[2] ?? "",
    root: (fields[3] ?? "").split(" "),
    binyan: BINYANIM[numberAt(verbs.binyanim, verb)] ?? "paal",
    translations: fields.slice(4),
  };
}

/** Its `text` is empty where the verb has no word in the slot. */
export function unpackSpelling({ spellings }: Bundle, verb: number, slot: number): Spelling {
  const fields = fillTemplate(spellings, verb, slot).split("\t");
  return {
    text: fields[0] ?? "",
    plain: fields[1] ?? "",
    variantLabel: fields[2] ? (VARIANT_LABELS[Number(fields[2])] ?? null) : null,
    sizes: fields[3] ?? "",
  };
}

export function unpackPhonemes({ phonemes }: Bundle, verb: number, slot: number): string {
  return fillTemplate(phonemes, verb, slot);
}

function splitSegments({ text, plain, sizes }: Spelling): Segment[] {
  const segments: Segment[] = [];
  const size = (at: number): number => parseInt(sizes.charAt(at), SIZE_RADIX);
  for (let at = 0, inText = 0, inPlain = 0; at < sizes.length; at += 3) {
    segments.push({
      role: ROLES[size(at)] ?? "stem",
      text: text.slice(inText, (inText += size(at + 1))),
      plain: plain.slice(inPlain, (inPlain += size(at + 2))),
    });
  }
  return segments;
}

export function unpackWord(
  bundle: Bundle,
  verb: number,
  slot: number,
  spelling = unpackSpelling(bundle, verb, slot),
): WrittenWord {
  return assembleWord(splitSegments(spelling), unpackPhonemes(bundle, verb, slot));
}

function unpackDetails({ details }: Bundle, verb: number): PackedDetails {
  return JSON.parse(stringAt(details.records, verb)) as PackedDetails;
}

export function unpackRootTypes({ details }: Bundle, verb: number): RootType[] {
  const bits = numberAt(details.rootTypes, verb);
  return ROOT_TYPES.filter((_, bit) => bits & (1 << bit));
}

export function unpackVerb(bundle: Bundle, verb: number): Verb {
  const [senses, prepositions, style, family, pattern, note] = unpackDetails(bundle, verb);
  const rootTypes = unpackRootTypes(bundle, verb);
  const hasInfinitive = unpackSpelling(bundle, verb, 0).text !== "";
  return {
    ...unpackSummary(bundle, verb),
    headword: unpackWord(bundle, verb, hasInfinitive ? 0 : PAST_3MS_SLOT),
    hasInfinitive,
    family,
    senses: senses.map(([text, perfective, hint]) => ({ text, perfective, hint })),
    prepositions,
    style,
    rootType: rootTypes[0] ?? "regular",
    rootTypes,
    note: stringAt(bundle.details.notes, note),
    frequencyRank: verb + 1,
    pattern,
  };
}

export function unpackForms(bundle: Bundle, verb: number): VerbForm[] {
  const id = unpackId(bundle, verb);
  return PLACES.flatMap((place, slot) => {
    if (place.kind !== "cell") return [];
    const spelling = unpackSpelling(bundle, verb, slot);
    if (!spelling.text) return [];
    const word = unpackWord(bundle, verb, slot, spelling);
    return [makeForm(id, place.cell, word, spelling.variantLabel ?? undefined)];
  });
}

/** `type` is an index into `DERIVED_TYPES`. Empty where the verb has no such word. */
export function unpackDerivedTranslation({ derived }: Bundle, verb: number, type: number): string {
  return stringAt(derived, verb * DERIVED_TYPES.length + type);
}

export function unpackRelated(bundle: Bundle, verb: number): Related {
  const [, , , , , , relatives, partner] = unpackDetails(bundle, verb);
  const derived = DERIVED_TYPES.flatMap((type, index): Derived[] => {
    const translation = unpackDerivedTranslation(bundle, verb, index);
    if (!translation) return [];
    const words = PLACES.flatMap((place, slot) => {
      if (place.kind !== "derived" || place.type !== type) return [];
      const spelling = unpackSpelling(bundle, verb, slot);
      return spelling.text ? [unpackWord(bundle, verb, slot, spelling)] : [];
    });
    return [makeDerived(unpackId(bundle, verb), type, translation, words)];
  });
  return {
    verbs: relatives.map((relative) => unpackVerb(bundle, relative)),
    partnerId: partner === null ? null : unpackId(bundle, partner),
    derived,
  };
}
