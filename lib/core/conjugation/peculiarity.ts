/** One plain Russian sentence on what sets a verb's table apart from its binyan's regular one. */
import { isGuttural, needsPatah } from "../hebrew/letter";
import type { RootType } from "./grammar";
import { isHeavy } from "./pattern";
import type { Pattern } from "./pattern";
import { swappedTav } from "./rules/first-letter";
import { rootTypesOf } from "./root-types";
import { paalVowel } from "./stems";

/** A clause, or null where this kind of root leaves the verb's forms regular. */
type Describe = (pattern: Pattern, first: string, last: string) => string | null;

const hollow: Describe = ({ root, binyan, classes }, _first, last) => {
  const middle = root[1]?.char ?? "";
  if (classes.has("polel"))
    return `вместо средней буквы корня стоит гласный «о», а последняя буква ${last} повторяется`;
  if (binyan === "paal")
    return `средняя буква корня ${middle} выпадает в прошедшем и настоящем времени`;
  return `средняя буква корня ${middle} не звучит как согласный, поэтому основа короче обычной`;
};

const peYod: Describe = ({ binyan, classes }, first) => {
  if (classes.has("e-future"))
    return `первая буква корня ${first} выпадает в будущем времени, повелительном наклонении и инфинитиве`;
  if (classes.has("drop"))
    return `первая буква корня ${first} выпадает ${whereFirstMerges(binyan)}`;
  if (binyan === "paal" || classes.has("ei"))
    return "первая буква корня י после приставки не звучит как согласный";
  return `первая буква корня ${first} превращается в ו`;
};

function whereFirstMerges(binyan: Pattern["binyan"]): string {
  if (binyan === "paal") return "в будущем времени";
  return binyan === "nifal" ? "в прошедшем и настоящем времени" : "во всех формах";
}

const doubled: Describe = ({ classes }, _first, last) => {
  if (classes.has("contracted")) return `две одинаковые буквы корня ${last} сливаются в одну`;
  return classes.has("polel") ? "после первой буквы корня стоит гласный «о»" : null;
};

const swap: Describe = ({ classes }, first) => {
  if (classes.has("merge")) return `буква ת приставки сливается с первой буквой корня ${first}`;
  const tav = swappedTav(first);
  return `буква ת приставки меняется местами с первой буквой корня ${first}${tav === "ת" ? "" : ` и превращается в ${tav ?? ""}`}`;
};

const guttural: Describe = (pattern, first, last) => {
  const { root, binyan } = pattern;
  const [opening, middle] = root;
  if (root.slice(-1).some(needsPatah))
    return `перед последней буквой корня ${last} во многих формах появляется звук «а»`;
  if (!opening || !middle || root.length > 3) return null;
  if (isHeavy(pattern)) {
    return middle.char === "ר" || middle.char === "א"
      ? `средняя буква корня ${middle.char} не удваивается, и огласовка перед ней меняется`
      : `средняя буква корня ${middle.char} гортанная: она не удваивается и получает краткое «а» вместо шва`;
  }
  if (isGuttural(opening))
    return `первая буква корня ${first} гортанная, поэтому меняется огласовка приставки`;
  if (binyan === "nifal" && first === "ר")
    return "первая буква корня ר не удваивается, поэтому в будущем времени приставка звучит с «е»";
  if (binyan === "paal" && paalVowel(pattern, "future") === "a")
    return `из-за гортанной ${middle.char} в будущем времени звучит «а» вместо «о»`;
  return binyan === "hifil" ? null : `гортанная ${middle.char} получает краткое «а» вместо шва`;
};

const DESCRIPTIONS: Partial<Record<RootType, Describe>> = {
  hollow,
  "lamed-he": ({ binyan }) =>
    `последняя буква корня ה перед окончаниями выпадает или заменяется на י и ת${binyan === "pual" || binyan === "hufal" ? "" : ", а инфинитив оканчивается на «-от»"}`,
  "pe-yod": peYod,
  "pe-nun": ({ binyan }, first) =>
    `первая буква корня ${first} выпадает ${whereFirstMerges(binyan)}`,
  doubled,
  "lamed-alef": () =>
    "последняя буква корня א пишется всегда, но часто не звучит и меняет гласный перед собой",
  "pe-alef": ({ classes }) =>
    classes.has("o-prefix")
      ? "в будущем времени первая буква корня א не звучит, а приставка произносится с «о»"
      : "из-за первой буквы корня א приставка в будущем времени и инфинитиве звучит с «е»",
  swap,
  "four-letter": ({ root }) =>
    `в корне ${root.length === 4 ? "четыре буквы" : "больше четырёх букв"}, но окончания обычные`,
  guttural,
};

/** What is left to say of a verb whose root letters are all strong. */
function plainClauses(pattern: Pattern, last: string): (string | false)[] {
  const { classes } = pattern;
  return [
    classes.has("e-present") &&
      pattern.binyan === "paal" &&
      "в настоящем времени нет обычного «о» после первой буквы корня",
    classes.has("t-infinitive") && "в инфинитиве нет первой буквы корня, а на конце стоит ת",
    classes.has("a-future") && "в будущем времени звучит «а» вместо «о»",
    (last === "ת" || last === "נ") &&
      `последняя буква корня ${last} сливается с такой же буквой окончания`,
  ];
}

export function describePeculiarity(pattern: Pattern): string {
  const letters = pattern.root.map(({ char }) => char.charAt(0));
  const first = letters[0] ?? "";
  const last = letters[letters.length - 1] ?? "";
  const clauses = [
    ...rootTypesOf(pattern).map((type) => DESCRIPTIONS[type]?.(pattern, first, last)),
    ...plainClauses(pattern, last),
  ].filter((clause) => typeof clause === "string");
  const sentence =
    clauses.slice(0, 2).join("; ") ||
    "спрягается по обычной модели своего биньяна: все буквы корня остаются на месте";
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`;
}
