import { buildLexicon } from "./lexicon";

const WRITE = "ktb-paal | כתב paal | לכתוב | писать/написать";
const build = (...lines: string[]) =>
  buildLexicon([{ name: "kaf.txt", text: lines.join("\r\n") }], ["b", "a"]);

test("a line gives senses, prepositions and derived words", () => {
  const [entry] = build(
    "a | קלח hitpael | להתקלח | принимать/принять душ; мыться (под душем; разг.) | prep: ב, עם | noun: מִקְלַחַת מקלחת = душ | participle: моющийся",
  );
  expect(entry?.verb).toMatchObject({
    translations: ["принимать душ", "мыться (под душем; разг.)"],
    senses: [{ perfective: "принять душ" }, { perfective: null }],
    prepositions: ["ב\u05BE", "עם"],
  });
  expect(
    entry?.derived.map(({ kind, transcription, forms }) => [kind, transcription, forms.length]),
  ).toEqual([
    ["verbalNoun", "микла́хат", 1],
    ["participle", "миткале́ах", 4],
  ]);
});

test("verbs are ranked by the frequency order, and a new verb comes last", () => {
  const entries = build(
    WRITE,
    "a | למד paal a-future | ללמוד | учиться",
    "b | דבר piel | לדבר | говорить",
  );
  expect(entries.map(({ verb }) => `${verb.frequencyRank} ${verb.id}`)).toEqual([
    "1 b",
    "2 a",
    "3 ktb-paal",
  ]);
});

test.each([
  ["x | כתב paal | לכתוב", "needs an id, a pattern, a headword and senses"],
  ["X! | שמר paal | לשמור | хранить", "is not an id"],
  ["x | שם paal | לשים | класть", "is not a root"],
  ["x | שמר pal | לשמור | хранить", "is not a binyan"],
  ["x | שמר paal odd | לשמור | хранить", "is not a class word"],
  ["x | שמר paal polel | לשמור | хранить", "does not apply to paal"],
  ["x | נפל paal | ליפול | падать", "the rules give the headword לנפול"],
  ["x | שמר paal | לשמור | keep", "is not a Russian sense"],
  ["x | שמר paal | לשמור | хранить | colour: red", "is not one of the fields"],
  ["x | שמר paal | לשמור | хранить | style: rude", "is not one of the styles"],
  ["x | שמר paal | לשמור | хранить | noun: שמירה שמירה = охрана", "has no vowel mark"],
  ["x | שמר paal past.9s=שָׁמַר | לשמור | хранить", "is not a cell"],
  ["x | שמר paal past.3ms=שָׁמַר | לשמור | хранить", "needs a note"],
  ["x | שמר nifal | להישמר | храниться | passive: хранимый", "nifal has no passive participle"],
  ["ktb-paal | שמר paal | לשמור | хранить", "is already at kaf.txt:2"],
  ["x | כתב paal | לכתוב | записывать", "is already at kaf.txt:2"],
])("the bad line %s is reported with its place and cause", (line, cause) => {
  expect(() => build("# comment", WRITE, line)).toThrow(new RegExp(`^kaf\\.txt:3: .*${cause}`));
});
