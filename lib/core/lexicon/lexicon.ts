import type { Entry } from "../dictionary/types";
import { buildEntry } from "./entry";
import { parseLine } from "./line";
import type { LexiconLine } from "./line";

export interface LexiconFile {
  name: string;
  text: string;
}

/** Its message lists every bad line as `file:line: cause`. */
export class LexiconError extends Error {}

/**
 * Builds every verb, commonest first. `frequencyOrder` lists ids; a verb that it lacks comes last.
 */
export function buildLexicon(files: LexiconFile[], frequencyOrder: string[]): Entry[] {
  const places = new Map(frequencyOrder.map((id, place) => [id, place]));
  const seen = new Map<string, string>();
  const entries: Entry[] = [];
  const problems: string[] = [];

  function claim(key: string, where: string): void {
    const earlier = seen.get(key);
    if (earlier) throw new Error(`${key} is already at ${earlier}`);
    seen.set(key, where);
  }

  function add(line: LexiconLine, where: string): void {
    claim(`the id ${line.id}`, where);
    const entry = buildEntry(line, places.get(line.id) ?? places.size);
    const [sample] = entry.forms;
    claim(
      `the verb ${entry.verb.infinitive} (${sample?.text ?? ""}) of root ${entry.verb.family}`,
      where,
    );
    entries.push(entry);
  }

  for (const { name, text } of files) {
    text.split("\n").forEach((source, at) => {
      const where = `${name}:${at + 1}`;
      if (/^\s*(#|$)/.test(source)) return;
      try {
        add(parseLine(source), where);
      } catch (error) {
        problems.push(`${where}: ${error instanceof Error ? error.message : String(error)}`);
      }
    });
  }
  if (problems.length > 0) throw new LexiconError(problems.join("\n"));

  entries.sort((a, b) => a.verb.frequencyRank - b.verb.frequencyRank);
  entries.forEach(({ verb }, at) => (verb.frequencyRank = at + 1));
  return entries;
}
