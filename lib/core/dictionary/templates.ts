/**
 * One string for each slot of each verb. Verbs that inflect alike share a row of templates, whose
 * blanks are filled with each verb's own letters.
 */
import { deduplicate, numberAt, packNumbers, packStrings, stringAt } from "./packed";
import type { Numbers, Strings } from "./packed";
import { SLOT_COUNT } from "./slots";

const FIRST_BLANK = 0xc0;
const BLANKS = /[\u00C0-\u00FF]/g;

export interface Templates {
  templates: Strings;
  /** `SLOT_COUNT` template numbers for each row. */
  rows: Numbers;
  rowOfVerb: Numbers;
  fillers: Strings;
}

export interface VerbTemplates {
  fillers: string;
  templates: string[];
}

/** Puts a blank in place of each character that `fillers` has. */
export function blankOut(text: string, fillers: string): string {
  return text.replace(/./g, (char) => {
    const index = fillers.indexOf(char);
    return index < 0 ? char : String.fromCharCode(FIRST_BLANK + index);
  });
}

export function packTemplates(verbs: readonly VerbTemplates[]): Templates {
  const rows = deduplicate(verbs.map(({ templates }) => templates.join("\n")));
  const templates = deduplicate(rows.distinct.flatMap((row) => row.split("\n")));
  return {
    templates: packStrings(templates.distinct),
    rows: packNumbers(templates.indexes),
    rowOfVerb: packNumbers(rows.indexes),
    fillers: packStrings(verbs.map(({ fillers }) => fillers)),
  };
}

export function fillTemplate(packed: Templates, verb: number, slot: number): string {
  const row = numberAt(packed.rowOfVerb, verb);
  const template = stringAt(packed.templates, numberAt(packed.rows, row * SLOT_COUNT + slot));
  const fillers = stringAt(packed.fillers, verb);
  return template.replace(BLANKS, (blank) => fillers.charAt(blank.charCodeAt(0) - FIRST_BLANK));
}
