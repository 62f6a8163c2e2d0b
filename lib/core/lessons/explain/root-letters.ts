/** What weak and guttural root letters do, and hitpael's ת beside the first of them. */
import { DAGESH, VOWEL_MARKS } from "../../hebrew/letter";
import { vowelRule } from "./affixes";
import { inForm } from "./change";
import type { Change, Explain } from "./change";
import { letterName, lostVowelLetter, sentences, vowelAt, vowelChanges } from "./letters";

/** The vowel before the last letter of the stem, looking past a י that only shows it. */
function vowelBeforeLast({ after }: Change): string {
  const last = after.findLastIndex(({ role }) => role === "stem");
  return vowelAt(after, last - 1) || vowelAt(after, last - 2);
}

function prefixVowel({ after }: Change): string {
  return vowelAt(
    after,
    after.findLastIndex(({ role }) => role === "prefix"),
  );
}

function shortEnding({ word, form }: Change): string | false {
  return form !== "past" && word.suffix === "ת" && "От окончания «-ет» остаётся только «-т».";
}

const LAST_LETTER = {
  "he-is-silent": (change) =>
    sentences(
      "Последняя буква корня ה пишется, но не звучит.",
      `Гласный перед ней не зависит от биньяна: ${inForm(change.form)} это ${vowelBeforeLast(change)}.`,
      lostVowelLetter(change.before, change.after),
    ),
  "he-to-ot": () =>
    "В инфинитиве последняя буква корня ה и гласный перед ней заменяются окончанием ־וֹת («-от»).",
  "he-to-yod": (change) =>
    sentences(
      "Перед этим окончанием последняя буква корня ה заменяется на י.",
      `Эта י не согласный: она лишь обозначает ${vowelBeforeLast(change)}.`,
      shortEnding(change),
    ),
  "he-to-tav": () =>
    "В форме «она» последняя буква корня ה заменяется на ת, а гласный перед ней выпадает. Получается ударное ־תָה («-та»).",
  "he-drops": ({ word }) =>
    sentences(
      "Окончание начинается с гласного, поэтому последняя буква корня ה выпадает вместе с гласным перед ней.",
      word.suffix === "ה" && "Оставшаяся ה — это окончание.",
    ),
  "last-alef-is-silent": (change) =>
    sentences(
      "Последняя буква корня א здесь пишется, но не звучит и огласовки не получает.",
      `Перед ней стоит ${vowelBeforeLast(change)}.`,
      shortEnding(change),
    ),
  "last-guttural": (change) => {
    const { last, after, word } = change;
    if (word.suffix === "" && after[after.length - 1]?.text.includes(VOWEL_MARKS.patah)) {
      return `Перед гортанной ${last} на конце слова должно звучать «а». Под ней появляется «вкравшийся» патах: он читается перед буквой, а не после неё, и всегда безударный.`;
    }
    return vowelRule(`Гортанная ${last} требует рядом с собой звук «а»`)(change);
  },
  "last-letter-merges": ({ last }) =>
    `Последняя буква корня ${last} сливается с такой же буквой окончания: пишется одна, с точкой удвоения.`,
} satisfies Record<string, Explain>;

const FIRST_LETTER = {
  "first-letter-drops": (change) =>
    sentences(
      `У этого глагола первая буква корня ${change.first} ${inForm(change.form)} выпадает.`,
      change.form === "future" && `Приставка получает ${prefixVowel(change)}.`,
    ),
  "first-letter-merges": ({ first, root }) =>
    sentences(
      first !== "נ" && `У этого глагола ${first} ведёт себя как נ.`,
      `Первая буква корня ${first} стоит без гласного и сливается со следующей:`,
      `сама она не пишется, а ${root[1]} удваивается, на что указывает точка.`,
    ),
  "yod-is-silent": (change) =>
    `После приставки первая буква корня י не звучит как согласный и теряет шва. Она лишь обозначает гласный приставки — ${prefixVowel(change)}.`,
  "yod-to-vav": (change) => {
    const { first, after, before } = change;
    const at = after.findIndex(({ radical }) => radical);
    const turns = `После приставки первая буква корня ${first} превращается в ו`;
    if (before[at]?.text.includes(VOWEL_MARKS.sheva)) {
      return `${turns} и обозначает гласный приставки — ${prefixVowel(change)}.`;
    }
    return sentences(
      letterName(after[at]?.text) === "ו" && `${turns} и читается «в».`,
      vowelAt(before, 0) !== vowelAt(after, 0) &&
        "У таких корней приставка א звучит с «и», как и остальные.",
    );
  },
  "first-alef-is-silent": ({ before, after }) =>
    sentences(
      "У этого глагола первая буква корня א в будущем времени не звучит, а приставка получает холам («о»).",
      after.length < before.length && "Из двух א подряд пишется только одна, приставочная.",
    ),
  "tav-swaps": ({ first, after }) => {
    const moved = letterName(after.find(({ role }) => role === "infix")?.text);
    return sentences(
      `Первая буква корня — ${first}. Перед свистящими и шипящими ת приставки стоять не может, и эти две буквы меняются местами.`,
      moved !== "ת" && `После ${first} буква ת к тому же превращается в ${moved}.`,
    );
  },
  "tav-merges": ({ first }) =>
    `У этого глагола ת приставки сливается с первой буквой корня ${first}: пишется только ${first}, с точкой удвоения.`,
} satisfies Record<string, Explain>;

const GUTTURALS = {
  "no-doubling": ({ before, after }) => {
    const undotted = before.find(
      ({ text }, at) => text.includes(DAGESH) && !after[at]?.text.includes(DAGESH),
    );
    const changes = vowelChanges(before, after);
    return sentences(
      `Буква ${letterName(undotted?.text)} не удваивается, поэтому точку убираем.`,
      changes === "" ? "Гласный перед ней остаётся прежним." : `Взамен ${changes}.`,
    );
  },
  "first-guttural": (change) => {
    const { first, after } = change;
    const at = after.findIndex(({ radical }) => radical);
    const fullVowel = !/шва|хатаф/.test(vowelAt(after, at));
    return sentences(
      vowelRule(`Первая буква корня ${first} гортанная, и огласовка подстраивается под неё`)(
        change,
      ),
      fullVowel && `Под ${first} полный гласный, а не хатаф, потому что дальше стоит шва.`,
    );
  },
  "middle-guttural": (change) =>
    vowelChanges(change.before, change.after) === ""
      ? "У этого глагола א внутри корня пишется, но не звучит и остаётся без огласовки."
      : vowelRule("Гортанная внутри корня получает вместо шва гласный")(change),
  "sheva-to-hataf": vowelRule(
    "В начале слога гортанная не бывает со шва и получает сверхкраткий гласный",
  ),
} satisfies Record<string, Explain>;

export const ROOT_LETTER_EXPLANATIONS = { ...LAST_LETTER, ...FIRST_LETTER, ...GUTTURALS };
