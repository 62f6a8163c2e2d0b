/** Packs entries into the bundle. The build and tests run this folder; the app never imports it. */
import { BINYANIM, ROOT_TYPES } from "../../conjugation/grammar";
import { GERESH, withoutFinalShapes } from "../../hebrew/letter";
import type { Bundle, DetailsSection, PackedDetails, VerbsSection } from "../bundle";
import { deduplicate, packNumbers, packStrings } from "../packed";
import { wordsBySlot } from "../slots";
import { packTemplates } from "../templates";
import type { Entry, Verb } from "../types";
import { findKin } from "./families";
import { phonemeTemplates, spellingTemplates } from "./pack-words";

/** The numbers of the verbs in the order of their keys, the commoner first among equals. */
function orderBy(verbs: readonly Verb[], keyOf: (verb: Verb) => string): number[] {
  return verbs
    .map((verb, number) => ({ key: keyOf(verb), number }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ number }) => number);
}

function packVerbs(verbs: readonly Verb[]): VerbsSection {
  const summaries = verbs.map(({ id, infinitive, infinitivePlain, root, translations }) =>
    [id, infinitive, infinitivePlain, root.join(" "), ...translations].join("\t"),
  );
  return {
    summaries: packStrings(summaries),
    binyanim: packNumbers(verbs.map(({ binyan }) => BINYANIM.indexOf(binyan))),
    alphabetical: packNumbers(
      orderBy(verbs, (verb) => withoutFinalShapes(verb.infinitivePlain).replaceAll(GERESH, "")),
    ),
    sortedIds: packStrings(verbs.map(({ id }) => id).sort()),
    verbOfSortedId: packNumbers(orderBy(verbs, ({ id }) => id)),
  };
}

function packDetails(entries: readonly Entry[]): DetailsSection {
  const verbs = entries.map(({ verb }) => verb);
  const notes = deduplicate(verbs.map(({ note }) => note));
  const kin = findKin(verbs);
  const records = entries.map(({ verb, derived }, number): PackedDetails => [
    verb.senses.map(({ text, perfective, hint }) => [text, perfective, hint]),
    verb.prepositions,
    verb.style,
    verb.family,
    verb.pattern,
    notes.indexes[number] ?? 0,
    derived.map(({ type, translation }) => [type, translation]),
    kin[number]?.relatives ?? [],
    kin[number]?.partner ?? null,
  ]);
  const rootTypeBits = verbs.map(({ rootTypes }) =>
    rootTypes.reduce((bits, type) => bits | (1 << ROOT_TYPES.indexOf(type)), 0),
  );
  return {
    records: packStrings(records.map((record) => JSON.stringify(record))),
    notes: packStrings(notes.distinct),
    rootTypes: packNumbers(rootTypeBits),
  };
}

/** `entries` come commonest first, as `buildLexicon` gives them. */
export function packBundle(entries: readonly Entry[], version: string): Bundle {
  const verbs = entries.map((entry) => ({ verb: entry.verb, words: wordsBySlot(entry) }));
  return {
    about: { version },
    verbs: packVerbs(entries.map(({ verb }) => verb)),
    details: packDetails(entries),
    spellings: packTemplates(verbs.map(({ verb, words }) => spellingTemplates(verb, words))),
    phonemes: packTemplates(verbs.map(({ words }) => phonemeTemplates(words))),
  };
}
