import type { Sense } from "../dictionary/types";

const WORD = "[а-яёА-ЯЁ]+(?:-[а-яёА-ЯЁ]+)*";
const PAIR = `${WORD}(?:/${WORD})?`;
const SENSE = new RegExp(`^(${PAIR}(?: ${PAIR})*)(?: \\(([^()]+)\\))?$`);

/** Reads `принимать/принять душ (hint)`. */
function parseSense(source: string): Sense {
  const [, phrase, hint = null] = SENSE.exec(source) ?? [];
  if (!phrase) throw new Error(`"${source}" is not a Russian sense with an optional (hint)`);
  const words = phrase.split(" ").map((word) => word.split("/"));
  const text = words.map(([imperfective]) => imperfective).join(" ");
  const perfective = words.map((pair) => pair[pair.length - 1]).join(" ");
  return { text, perfective: perfective === text ? null : perfective, hint };
}

export function parseSenses(field: string): Sense[] {
  // A semicolon inside a hint does not end the sense.
  return field.split(/;(?![^(]*\))/).map((sense) => parseSense(sense.trim()));
}

/** A sense as lists and exercises show it: «гладить (утюгом)». */
export function senseText({ text, hint }: Sense): string {
  return hint ? `${text} (${hint})` : text;
}
