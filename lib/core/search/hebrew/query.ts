/** Splits a Hebrew query into the words that may be verbs, and what stands around them. */
import type { CellFeatures } from "../../conjugation/grammar";
import { withoutFinalShapes } from "../../hebrew/letter";

export interface TypedWord {
  key: string;
  /** The letters with their marks, or null if no mark was typed. */
  pointed: string | null;
  /** It ends in a final letter, so more letters are unlikely to follow. */
  closed: boolean;
  /** The pronoun that came before it. */
  subject: Subject | null;
}

export type Subject = Omit<CellFeatures, "tense">;

export interface HebrewQuery {
  /** Set when the letters are written as a root: כ-ת-ב, כת״ב. */
  root: TypedWord | null;
  words: TypedWord[];
  /** One word with nothing around it, which may therefore be a bare root. */
  alone: boolean;
}

const MARK = "\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7\\uFB1E";
const WORD = new RegExp(`(?:[גזצ][${MARK}]*\\u05F3[${MARK}]*|[א-ת][${MARK}]*)+`, "g");
const POINT = /[\u05B0-\u05BC\u05C1\u05C2\u05C7]/;
const ROOT_WITH_GERSHAYIM = /^[^א-ת]*[א-ת]{2,3}["\u05F4\u201C\u201D][א-ת][^א-ת]*$/;
const ROOT_LABEL = /^שורש:? (?=.*[א-ת])/;
const MAX_WORDS = 8;
const MAX_WORD_LENGTH = 20;

/** Keys have letters only, none in its final shape. */
export function hebrewKey(text: string): string {
  return withoutFinalShapes(text.replace(/[^א-ת]/g, ""));
}

const SUBJECTS: [string, Subject][] = [
  ["אני אנוכי", { person: "1", number: "sg", gender: "none" }],
  ["אתה", { person: "2", number: "sg", gender: "m" }],
  ["את", { person: "2", number: "sg", gender: "f" }],
  ["הוא זה", { person: "3", number: "sg", gender: "m" }],
  ["היא זאת", { person: "3", number: "sg", gender: "f" }],
  ["אנחנו אנו", { person: "1", number: "pl", gender: "none" }],
  ["אתם", { person: "2", number: "pl", gender: "m" }],
  ["אתן", { person: "2", number: "pl", gender: "f" }],
  ["הם", { person: "3", number: "pl", gender: "m" }],
  ["הן", { person: "3", number: "pl", gender: "f" }],
];
const PRONOUNS = new Map(
  SUBJECTS.flatMap(([words, subject]) =>
    words.split(" ").map((word) => [hebrewKey(word), subject]),
  ),
);
const CONJUNCTION = /^ו?(כש|ש)?/;

/** Prepositions, bare and with a pronoun, and other small words, as keys. */
const FUNCTION_WORD = new RegExp(
  "^([ובלמכהש]|כש|ו?ש?לא|אל|על|עמ|את|מנ|של|אצל|מול|עד|בינ|כמו|נגד|כדי|נא|מה|מי|גמ|כבר|אינ" +
    "|(ל|ב|של|אות|אית|אצל|בשביל|עצמ|לעצמ)(י|כ|ו|ה|נו|כמ|כנ|ה?מ|ה?נ)" +
    "|(אל|על|לפנ|אחר)י(|י|י?כ|ו|ה|נו|כמ|כנ|המ|הנ)|ממ(ני|כ|נו|נה)|מ(איתנו|כמ|כנ|המ|הנ)|אתכ[מנ])$",
);

function typedWord(text: string): TypedWord {
  return {
    key: hebrewKey(text),
    pointed: POINT.test(text) ? text : null,
    closed: /[ךםןףץ][^א-ת]*$/.test(text),
    subject: null,
  };
}

function withoutFunctionWords(words: TypedWord[]): TypedWord[] {
  let subject: Subject | null = null;
  const others: TypedWord[] = [];
  for (const word of words) {
    const pronoun = PRONOUNS.get(word.key.replace(CONJUNCTION, ""));
    if (pronoun) subject = pronoun;
    else others.push({ ...word, subject });
  }
  const content = others.filter(({ key }) => !FUNCTION_WORD.test(key));
  // Some small words are verbs too: לך אל, אתן לו.
  return content.length > 0 ? content.slice(0, MAX_WORDS) : words.slice(0, MAX_WORDS);
}

export function parseHebrew(text: string): HebrewQuery {
  const parts = text.replace(ROOT_LABEL, "").match(WORD) ?? [];
  const words = parts.map(typedWord).filter(({ key }) => key.length <= MAX_WORD_LENGTH);
  if (words.length < 2) return { root: null, words, alone: true };
  if (ROOT_WITH_GERSHAYIM.test(text) || words.every(({ key }) => key.length === 1)) {
    const root = typedWord(parts.join(""));
    return { root, words: [root], alone: true };
  }
  return { root: null, words: withoutFunctionWords(words), alone: false };
}
