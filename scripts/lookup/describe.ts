/** Search results as text for a terminal. */
import type { Dictionary } from "@/lib/core/dictionary/dictionary";
import { MAX_QUERY_LENGTH } from "@/lib/core/search/types";
import type { Match, Reading, SearchRow } from "@/lib/core/search/types";

const MAX_ROWS = 20;
const LABEL_WIDTH = 28;

function placeName({ place, variantLabel }: Reading): string {
  if (place.kind !== "cell") return place.kind === "derived" ? place.type : place.kind;
  return variantLabel ? `${place.cell} (${variantLabel})` : place.cell;
}

function describeReadings(readings: Reading[]): string {
  return readings.map((reading) => `${reading.text} ${placeName(reading)}`).join(", ");
}

function describeMatch(match: Match): string {
  switch (match.kind) {
    case "root":
      return "root";
    case "form":
      return (match.proclitic && `${match.proclitic} + `) + describeReadings(match.readings);
    case "sense":
      return `«${match.text}»${match.derived ? `, ${describeReadings([match.derived])}` : ""}`;
    case "sound":
      return `${match.transcription}, ${describeReadings(match.readings)}`;
  }
}

function describeRow({ verb, match }: SearchRow, index: number): string {
  const fields = [verb.infinitive, verb.binyan, verb.root.join("-"), verb.translations.join("; ")];
  const row = `${String(index + 1).padStart(2)}. ${fields.join("  ")}  [${verb.id}]`;
  if (!match) return row;
  const labels = (["unfinished", "approximate"] as const).filter((label) => match[label]);
  return `${row}\n    ${[...labels, "match"].join(" ")}: ${describeMatch(match)}`;
}

function describeTable(dictionary: Dictionary, id: string): string[] {
  const line = (label: string, ...columns: string[]): string =>
    label.padEnd(LABEL_WIDTH) + columns.join("  ");
  const verb = dictionary.getVerb(id);
  if (!verb) return [];
  const { headword } = verb;
  return [
    line("headword", headword.text, headword.transcription, headword.plain),
    ...dictionary.getForms(id).map(({ cell, variantLabel, text, transcription, plain }) => {
      return line(variantLabel ? `${cell} (${variantLabel})` : cell, text, transcription, plain);
    }),
    ...dictionary
      .getRelated(id)
      .derived.map(({ type, text, transcription, plain, translation }) => {
        return line(type, text, transcription, plain, translation);
      }),
  ];
}

/** The first results, then the table of the best one. */
export function describeResults(dictionary: Dictionary, query: string): string {
  const { status, count, rowAt, idAt } = dictionary.search(query);
  if (status === "tooLong") return `The query is longer than ${MAX_QUERY_LENGTH} characters.`;
  if (count === 0) return "Nothing found. Try the other language.";
  const shown = Math.min(count, MAX_ROWS);
  return [
    ...Array.from({ length: shown }, (_, index) => describeRow(rowAt(index), index)),
    ...(count > shown ? [`… and ${count - shown} more`] : []),
    "",
    ...describeTable(dictionary, idAt(0)),
  ].join("\n");
}
