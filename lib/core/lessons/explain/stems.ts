/** The first step: the root's letters take their places in a stem. */
import { isHeavy, isHollow } from "../../conjugation/pattern";
import { hasInfinitiveInT, paalVowel, stemTemplate } from "../../conjugation/stems";
import type { StemKind } from "../../conjugation/stems";
import { fillTemplate } from "../../conjugation/template";
import { isGuttural, VOWEL_MARKS } from "../../hebrew/letter";
import { pointLetters } from "../../hebrew/pointing";
import { inForm, MAQAF, ofForm } from "./change";
import type { Change, Explain } from "./change";
import { letterName, sentences, vowelAt } from "./letters";

const MODEL_ROOT = { 1: [{ char: "ק" }], 2: [{ char: "ט" }], 3: [{ char: "ל" }] };

/** The verb's own stem, with ק־ט־ל in place of its root. */
function modelStem({ pattern, form }: Change): string {
  const template = stemTemplate(pattern, form).replace(/.*\|/, "");
  return pointLetters(fillTemplate(template, "stem", MODEL_ROOT)).join("");
}

function doubling({ pattern, form }: Change): string | undefined {
  if (!stemTemplate(pattern, form).includes(":")) return undefined;
  if (isHeavy(pattern)) return "Точка (дагеш) в средней букве корня — знак удвоения.";
  return pattern.classes.has("doubling") && (form === "past" || form === "present")
    ? "У этого глагола первая буква корня получает точку удвоения."
    : "Точка в первой букве корня — знак удвоения: в ней растворилась נ биньяна.";
}

/** Why this verb's stem is not the usual one of paal. */
function paalStem({ pattern, form }: Change): string | undefined {
  const { binyan, classes, root } = pattern;
  if (binyan !== "paal") return undefined;
  if (form === "infinitive" && hasInfinitiveInT(pattern)) {
    return "У этого глагола инфинитив особого типа, без обычного «о».";
  }
  if (form === "past" || form === "present") {
    return classes.has(`e-${form}`)
      ? `У этого глагола ${inForm(form)} особые гласные: «а» и «е».`
      : undefined;
  }
  const vowel = form === "infinitive" ? "o" : paalVowel(pattern, form);
  if (vowel === "o") return undefined;
  const guttural = vowel === "a" && root.slice(1).find(isGuttural);
  return guttural
    ? `Из-за гортанной ${letterName(guttural.char)} в основе «а», а не обычное «о».`
    : `У этого глагола в основе «${vowel === "a" ? "а" : "е"}», а не обычное «о»: это нужно запомнить.`;
}

function addedLetter({ after }: Change): string | undefined {
  const added = after.find(({ radical }) => !radical);
  return added && `Буква ${letterName(added.text)} не корневая: она обозначает гласный.`;
}

const stem: Explain = (change) =>
  sentences(
    `Берём модель основы ${ofForm(change.form)}, ${modelStem(change)}, и на место ק־ט־ל ставим ${change.root.join(MAQAF)}.`,
    paalStem(change),
    doubling(change),
    addedLetter(change),
  );

const longStem: Explain = (change) => {
  const bare = change.after.slice(0, -1).filter(({ text }) => text.includes(VOWEL_MARKS.sheva));
  const names = bare.map(({ text }) => letterName(text)).join(", ");
  return sentences(
    `Ставим буквы корня в основу ${ofForm(change.form)}.`,
    `Букв больше трёх, а гласные те же, что в модели ${modelStem(change)},`,
    `поэтому ${bare.length > 1 ? `буквы ${names} получают` : `буква ${names} получает`} шва.`,
    isHeavy(change.pattern) && "Удвоения в таком корне нет.",
    addedLetter(change),
  );
};

const hollowStem: Explain = (change) => {
  const { root, first, last, after, form } = change;
  const vowelLetter = after.length > 2 && letterName(after[1]?.text);
  return sentences(
    `Корень пустой: средняя буква ${root[1]} не звучит как согласный, и в основе ${ofForm(form)} всего один слог.`,
    `Между ${first} и ${last} стоит ${vowelAt(after, 0)},`,
    vowelLetter ? `и его обозначает буква ${vowelLetter}.` : `а ${root[1]} не пишется.`,
    doubling(change),
  );
};

const contractedStem: Explain = (change) =>
  sentences(
    `Две одинаковые буквы корня ${change.last} сливаются в одну.`,
    `В основе ${ofForm(change.form)} остаётся один слог, его гласный — ${vowelAt(change.after, 0)}.`,
    doubling(change),
  );

const polelStem: Explain = ({ pattern, root, last, form }) =>
  sentences(
    `Ставим буквы корня в основу ${ofForm(form)}.`,
    isHollow(pattern)
      ? `Корень пустой, и удвоить среднюю букву ${root[1]} нельзя: на её месте звучит «о», а последняя буква ${last} повторяется.`
      : "У этого глагола нет обычного удвоения, а первый гласный основы — «о». Его обозначает буква ו, она не корневая.",
  );

export const STEM_EXPLANATIONS = {
  stem,
  "long-stem": longStem,
  "hollow-stem": hollowStem,
  "contracted-stem": contractedStem,
  "polel-stem": polelStem,
} satisfies Record<StemKind, Explain>;
