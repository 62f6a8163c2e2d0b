import type { TFunction } from "i18next";
import { formatRoot } from "@/lib/components/root-text";
import type { Match, Reading, SearchRow } from "@/lib/core/search/types";
import { cellLabel, participleFormLabel } from "@/lib/i18n/grammar-labels";

interface Translators {
  t: TFunction<"dictionary">;
  grammar: TFunction<"grammar">;
}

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

/** Why a row is in the results, a line for each reading: «דִּבַּרְתִּי — прошедшее время, я». */
export function explainMatch({ t, grammar }: Translators, { verb, match }: SearchRow): string[] {
  if (!match) return [];
  // Always pointed: often only the marks tell the readings apart.
  const readings = readingsOf(match).map((word) => `${word.text} — ${nameOf(grammar, word)}`);
  switch (match.kind) {
    case "root":
      return [t("match.root", { root: formatRoot(verb.root) })];
    case "sense":
      return [...readings, t("match.sense", { text: match.text })];
    case "sound":
      return [...readings, t("match.sound", { transcription: match.transcription })];
    case "form":
      if (match.proclitic === "") return readings;
      return [...readings, t("match.proclitic", { letters: `${match.proclitic}\u05BE` })];
  }
}
