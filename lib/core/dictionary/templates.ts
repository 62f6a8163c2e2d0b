/**
 * One string for each slot of each verb. Verbs that inflect alike share a row of templates, whose
 * blanks are filled with each verb's own letters.
 */
import { deduplicate, numberAt, packNumbers, packStrings, stringAt } from "./packed";
import type { Numbers, Strings } from "./packed";
import { SLOT_COUNT } from "./slots";

const FIRST_CODE = 35;
/** Until it is packed, a template holds its blanks as these characters. */
const FIRST_BLANK = 0xc0;
const BLANKS = /[\u00C0-\u00FF]/g;

export interface Templates {
  alphabet: string;
  /** One byte for each character: an index into `alphabet` followed by the verb's fillers. */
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
  const alphabet = [...new Set(templates.distinct.join("").replace(BLANKS, ""))].join("");
  const encode = (char: string): string => {
    const index = alphabet.indexOf(char);
    const blank = alphabet.length + char.charCodeAt(0) - FIRST_BLANK;
    return String.fromCharCode(FIRST_CODE + (index < 0 ? blank : index));
  };
  return {
    alphabet,
    templates: packStrings(templates.distinct.map((template) => template.replace(/./g, encode))),
    rows: packNumbers(templates.indexes),
    rowOfVerb: packNumbers(rows.indexes),
    fillers: packStrings(verbs.map(({ fillers }) => fillers)),
  };
}

export function fillTemplate(packed: Templates, verb: number, slot: number): string {
  const row = numberAt(packed.rowOfVerb, verb);
  const template = stringAt(packed.templates, numberAt(packed.rows, row * SLOT_COUNT + slot));
  const characters = packed.alphabet + stringAt(packed.fillers, verb);
  let text = "";
  for (let at = 0; at < template.length; at++) {
    text += characters.charAt(template.charCodeAt(at) - FIRST_CODE);
  }
  return text;
}
