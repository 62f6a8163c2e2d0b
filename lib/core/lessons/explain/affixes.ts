/** What a prefix and an ending say, and how an ending changes the vowels of the stem. */
import { stemKind } from "../../conjugation/stems";
import { VOWEL_MARKS } from "../../hebrew/letter";
import { stripMarks } from "../../hebrew/typed-text";
import { MAQAF, ofForm } from "./change";
import type { Change, Explain } from "./change";
import { letterName, lostVowelLetter, sentences, vowelAt, vowelChanges } from "./letters";

const PERSONS_OF_PREFIX: Record<string, string> = {
  א: "значит «я»",
  נ: "значит «мы»",
  י: "бывает в формах «он» и «они»",
  ת: "бывает в формах «ты», «вы» и «она»",
};

type Ending = [sound: string, meaning: string];

const PAST_ENDINGS: Record<string, Ending> = {
  "1s": ["ти", "значит «я»"],
  "2ms": ["та", "значит «ты» в мужском роде"],
  "2fs": ["т", "значит «ты» в женском роде"],
  "3fs": ["а", "значит «она»"],
  "1p": ["ну", "значит «мы»"],
  "2mp": ["тем", "значит «вы» в мужском роде и по норме стоит под ударением"],
  "2fp": ["тен", "значит «вы» в женском роде и по норме стоит под ударением"],
  "3p": ["у", "значит «они»"],
};

/** The endings of the other tenses, by their letters. */
const ENDINGS: Record<string, Ending> = {
  י: ["и", "указывает на женский род"],
  ו: ["у", "указывает на множественное число"],
  ה: ["а", "указывает на женский род"],
  ת: ["ет", "указывает на женский род"],
  ים: ["им", "указывает на множественное число мужского рода"],
  ות: ["от", "указывает на множественное число женского рода"],
};

function prefixMeaning({ pattern, form, after, word }: Change): string {
  const prefix = word.prefix + MAQAF;
  const opening = letterName(after[0]?.text);
  const tav = pattern.binyan === "hitpael" && "Буква ת после неё — примета биньяна.";
  if (form === "future") {
    return sentences(
      `Добавляем приставку будущего времени ${prefix}.`,
      `Буква ${opening} в начале ${PERSONS_OF_PREFIX[opening]}.`,
      tav,
      after[0]?.text.includes(VOWEL_MARKS.segol) && "Под א вместо обычного «и» стоит «е».",
    );
  }
  if (form === "infinitive") {
    const own = word.prefix.slice(after[0]?.text.length);
    return sentences(
      `Добавляем приставку ${prefix}. С буквы ל начинается любой инфинитив.`,
      own !== "" && `Слог ${own}${MAQAF} после неё — примета биньяна.`,
    );
  }
  if (form === "present" && pattern.binyan !== "nifal") {
    return sentences(
      `Добавляем приставку ${prefix}. В этом биньяне מ — знак настоящего времени.`,
      tav,
    );
  }
  return `Добавляем приставку ${prefix}: это примета биньяна в формах ${ofForm(form)}.`;
}

const prefix: Explain = (change) => {
  const { pattern, form, word, after } = change;
  const isShort = /^(hollow|contracted)/.test(stemKind(pattern, form));
  const vowel = vowelAt(after, form === "infinitive" && pattern.binyan !== "paal" ? 1 : 0);
  const isLong = word.prefix !== "" && /камац|цере|шурук/.test(vowel);
  return sentences(
    prefixMeaning(change),
    isShort && isLong && `Перед односложной основой в приставке стоит ${vowel}.`,
  );
};

const ending: Explain = ({ form, subject, word, before, last }) => {
  const suffix = MAQAF + word.suffix;
  const [sound, meaning] =
    (form === "past" ? PAST_ENDINGS[subject] : ENDINGS[stripMarks(word.suffix)]) ?? [];
  const finalShape = stripMarks(before[before.length - 1]?.text ?? "");
  return sentences(
    form === "infinitive"
      ? `Инфинитив этого типа получает окончание ${suffix} («-${sound}»).`
      : `Добавляем окончание ${suffix} («-${sound}»): оно ${meaning}.`,
    letterName(finalShape) !== finalShape && `Конечная ${finalShape} теперь пишется как ${last}.`,
  );
};

/** A reason, then the vowels that it changed. */
export function vowelRule(reason: string): Explain {
  return ({ before, after }) =>
    sentences(`${reason}: ${vowelChanges(before, after)}.`, lostVowelLetter(before, after));
}

const linkingO: Explain = ({ before, after }) =>
  sentences(
    "Между односложной основой и окончанием вставляется соединительный гласный «о». Его обозначает буква ו.",
    vowelChanges(before, after).includes("шурук") && "Гласный самой основы «о» переходит в «у».",
  );

const doublingReturns: Explain = ({ before, after, last }) => {
  const changes = vowelChanges(before, after);
  return sentences(
    `Перед гласным снова видно, что в корне две буквы ${last}: оставшейся положена точка удвоения.`,
    changes !== "" && `При этом ${changes}.`,
  );
};

export const AFFIX_EXPLANATIONS = {
  prefix,
  ending,
  "linking-o": linkingO,
  "vowel-to-a": vowelRule(
    "В прошедшем времени перед окончанием, которое начинается с согласного, в основе должен стоять патах",
  ),
  // It also acts before ־נָה, but that ending is never in a cell's main form.
  "vowel-shortens": vowelRule("В повелительном наклонении без окончания «и» переходит в «е»"),
  "vowel-to-e": vowelRule("Гласный основы подстраивается под безударное окончание «-ет»"),
  "vowel-drops": vowelRule("Ударение переходит на окончание, и гласный перед ним выпадает"),
  "doubling-returns": doublingReturns,
  "first-vowel-fades": vowelRule("Ударение сдвинулось к концу слова, и первый гласный сокращается"),
  "two-shevas": vowelRule("Слово не может начинаться с двух шва подряд"),
} satisfies Record<string, Explain>;
