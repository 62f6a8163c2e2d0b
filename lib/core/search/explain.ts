/** Says why a verb is among the results. */
import type { Bundle } from "../dictionary/bundle";
import { PLACES, placeOf } from "../dictionary/slots";
import { DERIVED_TYPES } from "../dictionary/types";
import type { VerbSummary } from "../dictionary/types";
import { unpackDerivedTranslation, unpackPhonemes, unpackSpelling } from "../dictionary/unpack";
import { transcribe } from "../hebrew/transcription";
import { slotOf } from "./form-cost";
import type { Placed } from "./ranking";
import { glossOf, MAIN_SENSE } from "./russian/sense-cost";
import type { Match, Reading } from "./types";

const DERIVED_SLOTS = DERIVED_TYPES.map((type) =>
  PLACES.findIndex((place) => place.kind === "derived" && place.type === type),
);

function readingAt(bundle: Bundle, verb: number, slot: number): Reading {
  const { text, plain, variantLabel } = unpackSpelling(bundle, verb, slot);
  return { place: placeOf(slot), text, plain, variantLabel };
}

export function explain(bundle: Bundle, placed: Placed, summary: VerbSummary): Match {
  const { verb, details } = placed;
  const { kind, unfinished = false, approximate = false, proclitic = "" } = placed.reason;
  const best = details[0] ?? 0;
  if (kind === "root") return { kind, unfinished, approximate };
  if (kind === "sense") {
    const gloss = glossOf(best);
    const slot = DERIVED_SLOTS[gloss];
    if (slot === undefined) {
      const senseIndex = gloss - MAIN_SENSE;
      const text = summary.translations[senseIndex] ?? "";
      return { kind, unfinished, approximate, senseIndex, text, derived: null };
    }
    const text = unpackDerivedTranslation(bundle, verb, gloss);
    const derived = readingAt(bundle, verb, slot);
    return { kind, unfinished, approximate, senseIndex: null, text, derived };
  }
  const readings = details.map((detail) => readingAt(bundle, verb, slotOf(detail)));
  if (kind === "form") return { kind, unfinished, approximate, readings, proclitic };
  const transcription = transcribe(unpackPhonemes(bundle, verb, slotOf(best)));
  return { kind, unfinished, approximate, readings, transcription };
}
