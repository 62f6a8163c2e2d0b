import type { TFunction } from "i18next";
import type { Match, Reading } from "@/lib/core/search/types";
import { cellLabel, participleFormLabel } from "@/lib/i18n/grammar-labels";

/** The words of the card that a match points at, the likeliest first. */
export function readingsOf(match: Match | null): Reading[] {
  if (!match || match.kind === "root") return [];
  if (match.kind === "sense") return match.derived ? [match.derived] : [];
  // A few letters begin many forms, and one of them is reason enough.
  return match.unfinished ? match.readings.slice(0, 1) : match.readings;
}

function nameOf(grammar: TFunction<"grammar">, { place, variantLabel }: Reading): string {
  switch (place.kind) {
    case "infinitive":
      return grammar("terms.infinitive");
    case "cell": {
      const cell = cellLabel(grammar, place.cell);
      return variantLabel ? `${cell}, ${grammar(`variant.${variantLabel}`)}` : cell;
    }
    case "derived": {
      const type = grammar(`derived.${place.type}`);
      if (place.formIndex === 0) return type;
      return `${type}, ${participleFormLabel(grammar, place.formIndex)}`;
    }
  }
}

/** The row already shows the infinitive, which then needs no line of its own. */
function isInfinitiveAlone(match: Match | null): boolean {
  return readingsOf(match).every(({ place }) => place.kind === "infinitive");
}

/** A line for each reading: «דִּבַּרְתִּי — прошедшее время, я». Often only the marks tell them apart. */
export function readingLines(grammar: TFunction<"grammar">, match: Match | null): string[] {
  if (isInfinitiveAlone(match)) return [];
  return readingsOf(match).map((reading) => `${reading.text} — ${nameOf(grammar, reading)}`);
}

/** What the readings do not say of why a row matched. */
export function matchRemark(t: TFunction<"dictionary">, match: Match | null): string | null {
  switch (match?.kind) {
    case undefined:
      return null;
    case "root":
      return t("match.root");
    case "sense":
      return t("match.sense", { text: match.text });
    case "sound":
      return t("match.sound", { transcription: match.transcription });
    case "form":
      if (match.proclitic) return t("match.proclitic", { letters: `${match.proclitic}\u05BE` });
      return isInfinitiveAlone(match) ? t("match.infinitive") : null;
  }
}
