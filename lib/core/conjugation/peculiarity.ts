/** One plain Russian sentence on what sets a verb's table apart from its binyan's regular one. */
import { isGuttural, needsPatah } from "../hebrew/letter";
import { hasForm } from "./conjugate";
import type { RootType } from "./grammar";
import { isHeavy, isHollow, isPassive } from "./pattern";
import type { Pattern } from "./pattern";
import { rootTypesOf } from "./root-types";
import { swappedTav } from "./rules/first-letter";
import { paalVowel } from "./stems";

/** A clause, or null where this kind of root leaves the verb's forms regular. */
type Describe = (pattern: Pattern, first: string, last: string) => string | null;

const MOST_CLAUSES = 3;
const FUTURE_AND_KIN = "в будущем времени, повелительном наклонении и инфинитиве";

const hollow: Describe = ({ root, binyan, classes }, _first, last) => {
  const middle = `средняя буква корня ${root[1]?.char ?? ""}`;
  if (classes.has("polel"))
    return `вместо средней буквы корня стоит гласный «о», а последняя буква ${last} повторяется`;
  if (binyan === "paal") return `${middle} выпадает в прошедшем и настоящем времени`;
  return `${middle} не звучит как согласный, поэтому основа короче обычной`;
};

function whereFirstDrops(pattern: Pattern): string {
  const { root, binyan, classes } = pattern;
  if (binyan !== "paal")
    return binyan === "nifal" ? "в прошедшем и настоящем времени" : "во всех формах";
  const inImperative = paalVowel(pattern, "future") === "a";
  if (classes.has("t-infinitive"))
    return inImperative ? FUTURE_AND_KIN : "в будущем времени и инфинитиве";
  if (inImperative) return "в будущем времени и повелительном наклонении";
  return root[0]?.char === "י" || root[2]?.char === "ה"
    ? "в будущем времени"
    : "в будущем времени и инфинитиве";
}

const firstDrops: Describe = (pattern, first) =>
  pattern.classes.has("keep")
    ? `первая буква корня ${first} может выпадать в будущем времени`
    : `первая буква корня ${first} выпадает ${whereFirstDrops(pattern)}`;

const peYod: Describe = (pattern, first, last) => {
  const { binyan, classes } = pattern;
  if (classes.has("e-future")) return `первая буква корня ${first} выпадает ${FUTURE_AND_KIN}`;
  if (classes.has("drop")) return firstDrops(pattern, first, last);
  if (classes.has("ei")) return "первая буква корня י остаётся, и приставка звучит с «эй»";
  if (binyan !== "paal") return `первая буква корня ${first} превращается в ו`;
  const infinitive = classes.has("t-infinitive") ? ", а в инфинитиве выпадает" : "";
  return `первая буква корня י после приставки не звучит как согласный${infinitive}`;
};

const doubled: Describe = ({ classes }, _first, last) => {
  const where = classes.has("full-past") ? ` ${FUTURE_AND_KIN}` : "";
  if (classes.has("contracted"))
    return `две одинаковые буквы корня ${last} сливаются в одну${where}`;
  return classes.has("polel") ? "после первой буквы корня стоит гласный «о»" : null;
};

const swap: Describe = ({ classes }, first) => {
  if (classes.has("merge")) return `буква ת приставки сливается с первой буквой корня ${first}`;
  const tav = swappedTav(first) ?? "ת";
  return `буква ת приставки меняется местами с первой буквой корня ${first}${tav === "ת" ? "" : ` и превращается в ${tav}`}`;
};

const firstGuttural: Describe = ({ binyan }, first) =>
  binyan === "hufal" || (binyan === "paal" && first === "א")
    ? null
    : `первая буква корня ${first} гортанная, поэтому меняется огласовка приставки`;

const guttural: Describe = (pattern, first, last) => {
  const { root, binyan, classes } = pattern;
  const [opening, middle] = root;
  if (root.slice(-1).some(needsPatah)) {
    const where = isPassive(pattern) ? "в женском роде настоящего времени" : "во многих формах";
    return `перед последней буквой корня ${last} ${where} появляется звук «а»`;
  }
  const shortStem = isHollow(pattern) || classes.has("contracted") || classes.has("polel");
  if (!opening || !middle || root.length > 3 || shortStem) return null;
  if (isHeavy(pattern)) {
    return /[רא]/.test(middle.char) && !classes.has("short")
      ? `средняя буква корня ${middle.char} не удваивается, и огласовка перед ней меняется`
      : `средняя буква корня ${middle.char} гортанная: она не удваивается и получает краткое «а» вместо шва`;
  }
  if (isGuttural(opening)) return firstGuttural(pattern, first, last);
  if (binyan === "nifal" && first === "ר") {
    return "первая буква корня ר не удваивается, поэтому в будущем времени приставка звучит с «е»";
  }
  if (binyan === "paal" && paalVowel(pattern, "future") === "a") {
    return `из-за гортанной ${middle.char} в будущем времени звучит «а» вместо «о»`;
  }
  return binyan === "hifil" ? null : `гортанная ${middle.char} получает краткое «а» вместо шва`;
};

const DESCRIPTIONS: Partial<Record<RootType, Describe>> = {
  hollow,
  "lamed-he": (pattern) =>
    `последняя буква корня ה перед окончаниями выпадает или заменяется на י и ת${hasForm(pattern, "infinitive") ? ", а инфинитив оканчивается на «-от»" : ""}`,
  "pe-yod": peYod,
  "pe-nun": firstDrops,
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

/** What does not follow from the kind of root. */
function otherClauses({ binyan, classes }: Pattern, last: string): (string | false)[] {
  return [
    classes.has("e-present") &&
      binyan === "paal" &&
      "в настоящем времени нет обычного «о» после первой буквы корня",
    classes.has("a-future") && "в будущем времени звучит «а» вместо «о»",
    /[נת]/.test(last) &&
      !classes.has("contracted") &&
      `последняя буква корня ${last} сливается с такой же буквой окончания`,
  ];
}

export function describePeculiarity(pattern: Pattern): string {
  const first = pattern.root[0]?.char ?? "";
  const last = pattern.root[pattern.root.length - 1]?.char ?? "";
  const clauses = [
    ...rootTypesOf(pattern).map((type) => DESCRIPTIONS[type]?.(pattern, first, last)),
    ...otherClauses(pattern, last),
  ].filter((clause) => typeof clause === "string");
  const sentence =
    clauses.slice(0, MOST_CLAUSES).join("; ") ||
    "спрягается по обычной модели своего биньяна: все буквы корня остаются на месте";
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`;
}
