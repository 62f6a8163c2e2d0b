/** One form of one verb, from the bare root to the word in its table, with each step explained. */
import { conjugate } from "../conjugation/conjugate";
import type { RuleName } from "../conjugation/derive";
import { parsePattern } from "../conjugation/pattern";
import type { Pattern, Slot } from "../conjugation/pattern";
import type { Form } from "../conjugation/stems";
import { buildSteps } from "../conjugation/steps";
import type { Step } from "../conjugation/steps";
import type { Verb } from "../dictionary/types";
import type { WrittenWord } from "../hebrew/written-word";
import { AFFIX_EXPLANATIONS } from "./explain/affixes";
import type { Explain } from "./explain/change";
import { letterName, sentences, soundChanges } from "./explain/letters";
import { ROOT_LETTER_EXPLANATIONS } from "./explain/root-letters";
import { STEM_EXPLANATIONS } from "./explain/stems";

export interface ExplainedStep extends Step {
  explanationRu: string;
}

export interface WorkedExample {
  /** What to say of the bare root, before the first step. */
  openingRu: string;
  steps: ExplainedStep[];
  /** The word of the last step. */
  result: WrittenWord;
}

const EXPLANATIONS: Record<Exclude<RuleName, "exception">, Explain> = {
  ...STEM_EXPLANATIONS,
  ...AFFIX_EXPLANATIONS,
  ...ROOT_LETTER_EXPLANATIONS,
};

/** A silent last א sets the vowel before it, so showing another one first would only mislead. */
function isOverruled(step: Step, next: Step | undefined): boolean {
  return next?.rule === "last-alef-is-silent" && step.rule.startsWith("vowel-to-");
}

function everydayPlural(pattern: Pattern, slot: Slot): string | undefined {
  if (!/[23]fp$/.test(slot)) return undefined;
  const variant = conjugate(pattern).find(({ cell }) => cell === slot)?.variant;
  if (variant?.label !== "literary") return undefined;
  return `В обычной речи женский род здесь не отличается от мужского, поэтому строим общую форму. Отдельная женская, ${variant.word.text}, — книжная.`;
}

export function workedExample(verb: Verb, slot: Slot): WorkedExample {
  const pattern = parsePattern(verb.pattern);
  const [form, subject = ""] = slot.split(".") as [Form, string?];
  const { root } = verb;
  const facts = {
    pattern,
    form,
    subject,
    root,
    first: letterName(root[0]),
    last: letterName(root.at(-1)),
  };

  function explain({ rule, word, letters: after }: Step, previous: Step | undefined): string {
    if (rule === "exception") {
      return `Это исключение: такую форму не собирают по шагам, а запоминают целиком. ${verb.note}`;
    }
    const before = previous?.letters ?? [];
    return sentences(
      EXPLANATIONS[rule]({ ...facts, before, after, word }),
      ...(previous ? soundChanges(before, after) : []),
    );
  }

  const steps = buildSteps(pattern, slot)
    .filter((step, at, all) => !isOverruled(step, all[at + 1]))
    .map((step, at, all) => ({ ...step, explanationRu: explain(step, all[at - 1]) }));
  const result = steps.at(-1)?.word;
  if (!result) throw new Error(`${verb.pattern} has no steps for ${slot}`);
  return {
    openingRu: sentences(
      "Начинаем с корня. Это только согласные: гласных у него пока нет.",
      everydayPlural(pattern, slot),
    ),
    steps,
    result,
  };
}
