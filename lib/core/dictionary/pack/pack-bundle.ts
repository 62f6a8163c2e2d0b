/** Packs entries into the bundle. The build and tests run this folder; the app never imports it. */
import { BINYANIM, ROOT_TYPES } from "../../conjugation/grammar";
import { GERESH, withoutFinalShapes } from "../../hebrew/letter";
import { formCost } from "../../search/form-cost";
import { rootCost } from "../../search/hebrew/roots";
import { rootKeys, soundKeys, spellingKeys } from "../../search/pack/form-keys";
import { packKeyIndex } from "../../search/pack/pack-key-index";
import { senseKeys } from "../../search/pack/sense-keys";
import type { Morphology } from "../../search/pack/sense-keys";
import { senseCost } from "../../search/russian/sense-cost";
import { MIN_UNFINISHED_LENGTH } from "../../search/sound/sound-keys";
import type { Bundle, DetailsSection, PackedDetails, VerbsSection } from "../bundle";
import { deduplicate, packNumbers, packStrings } from "../packed";
import { wordsBySlot } from "../slots";
import { packTemplates } from "../templates";
import { DERIVED_TYPES } from "../types";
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

function packDetails(verbs: readonly Verb[]): DetailsSection {
  const notes = deduplicate(verbs.map(({ note }) => note));
  const kin = findKin(verbs);
  const records = verbs.map((verb, number): PackedDetails => [
    verb.senses.map(({ text, perfective, hint }) => [text, perfective, hint]),
    verb.prepositions,
    verb.style,
    verb.family,
    verb.pattern,
    notes.indexes[number] ?? 0,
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

function derivedTranslations({ derived }: Entry): string[] {
  return DERIVED_TYPES.map((type) => derived.find((word) => word.type === type)?.translation ?? "");
}

/** `entries` come commonest first, as `buildLexicon` gives them. */
export function packBundle(
  entries: readonly Entry[],
  formsOf: Morphology,
): Omit<Bundle, "about" | "lessons"> {
  const verbs = entries.map(({ verb }) => verb);
  const tables = entries.map((entry) => ({ verb: entry.verb, words: wordsBySlot(entry) }));
  return {
    verbs: packVerbs(verbs),
    details: packDetails(verbs),
    spellings: packTemplates(tables.map(({ verb, words }) => spellingTemplates(verb, words))),
    phonemes: packTemplates(tables.map(({ words }) => phonemeTemplates(words))),
    derived: packStrings(entries.flatMap(derivedTranslations)),
    hebrew: {
      forms: packKeyIndex(spellingKeys(tables), formCost),
      roots: packKeyIndex(rootKeys(tables), rootCost),
    },
    russian: packKeyIndex(senseKeys(entries, formsOf), senseCost, { sharedLists: true }),
    sounds: packKeyIndex(soundKeys(tables), formCost, { shortestPrefix: MIN_UNFINISHED_LENGTH }),
  };
}
