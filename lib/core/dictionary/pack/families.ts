import { BINYANIM } from "../../conjugation/grammar";
import type { Binyan } from "../../conjugation/grammar";
import { parsePattern } from "../../conjugation/pattern";
import type { ClassWord } from "../../conjugation/pattern";
import type { Verb } from "../types";

const ACTIVE_OF: Partial<Record<Binyan, Binyan>> = { nifal: "paal", pual: "piel", hufal: "hifil" };
/** The class words that make a different verb of one root and binyan: הִגִּיד and הִנְגִּיד. */
const SHAPE_WORDS: readonly ClassWord[] = ["drop", "polel", "contracted"];
const PASSIVE_SENSE = /^быть \S+(нным|тым|[еио]мым)( |$)/;

export interface Kin {
  /** Numbers of the family's other verbs, in the order of `BINYANIM`. */
  relatives: number[];
  partner: number | null;
}

function shapeOf({ pattern }: Verb): string {
  const { classes } = parsePattern(pattern);
  return SHAPE_WORDS.filter((word) => classes.has(word)).join();
}

function isPassiveOf(passive: Verb, active: Verb): boolean {
  if (ACTIVE_OF[passive.binyan] !== active.binyan) return false;
  if (passive.root.join() !== active.root.join()) return false;
  return passive.binyan === "nifal"
    ? passive.senses.some(({ text }) => PASSIVE_SENSE.test(text))
    : shapeOf(passive) === shapeOf(active);
}

/** `verbs` come commonest first, so a passive that fits two active verbs goes to the commoner. */
export function findKin(verbs: readonly Verb[]): Kin[] {
  const families = new Map<string, { verb: Verb; number: number }[]>();
  verbs.forEach((verb, number) => {
    families.set(verb.family, [...(families.get(verb.family) ?? []), { verb, number }]);
  });
  const partners = new Map<number, number>();
  for (const family of families.values()) {
    family.sort((a, b) => BINYANIM.indexOf(a.verb.binyan) - BINYANIM.indexOf(b.verb.binyan));
    for (const passive of family) {
      const active = family.find(
        ({ verb, number }) => !partners.has(number) && isPassiveOf(passive.verb, verb),
      );
      if (active) partners.set(passive.number, active.number).set(active.number, passive.number);
    }
  }
  return verbs.map(({ family }, own) => ({
    relatives: (families.get(family) ?? []).map(({ number }) => number).filter((n) => n !== own),
    partner: partners.get(own) ?? null,
  }));
}
