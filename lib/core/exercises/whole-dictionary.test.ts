import { dictionary as bundled } from "@/lib/device/bundled-dictionary";
import { materialOf, seededRandom } from "@/tests/support/study";
import type { Dictionary } from "../dictionary/dictionary";
import type { Verb } from "../dictionary/types";
import type { WrittenWord } from "../hebrew/written-word";
import { optionsFor } from "./options";
import { makeQuestion } from "./question";
import { glossOf, targetsOf } from "./targets";
import type { ChoiceExercise, Target } from "./types";

function remembered<Args extends unknown[], Result>(read: (...args: Args) => Result) {
  const results = new Map<string, Result>();
  return (...args: Args): Result => {
    const key = JSON.stringify(args);
    if (!results.has(key)) results.set(key, read(...args));
    return results.get(key)!;
  };
}

/** The real dictionary, unpacking each thing once. */
const dictionary: Dictionary = {
  ...bundled,
  getVerb: remembered(bundled.getVerb),
  getForms: remembered(bundled.getForms),
  getRelated: remembered(bundled.getRelated),
  listVerbIds: remembered(bundled.listVerbIds),
  search: remembered(bundled.search),
};

/** Each hook and test takes one part, and so stays far from the timeout on a busy machine. */
const PART_SIZE = 500;
const allIds = dictionary.listVerbIds();
const PARTS = Array.from({ length: Math.ceil(allIds.length / PART_SIZE) }, (_, part) => ({
  from: part * PART_SIZE + 1,
  ids: allIds.slice(part * PART_SIZE, (part + 1) * PART_SIZE),
}));

/** Every word by how it is displayed, gathered without the search index. */
const displayed = new Map<string, { verb: Verb; word: WrittenWord; cell?: string }[]>();

function gatherWords(id: string) {
  const verb = dictionary.getVerb(id)!;
  const derived = dictionary.getRelated(id).derived.flatMap(({ forms }) => forms);
  const words = [
    ...(verb.hasInfinitive ? [{ verb, word: verb.headword, cell: "infinitive" }] : []),
    ...dictionary.getForms(id).map((word) => ({ verb, word, cell: word.cell })),
    ...derived.map((word) => ({ verb, word })),
  ];
  for (const found of words) {
    for (const key of [found.word.text, found.word.plain]) {
      displayed.set(key, [...(displayed.get(key) ?? []), found]);
    }
  }
}

for (const { ids } of PARTS) beforeAll(() => ids.forEach(gatherWords));

const meanings = ({ senses }: Verb) =>
  senses.flatMap(({ text, perfective }) => [text, perfective ?? text]);
const synonyms = (a: Verb, b: Verb) => meanings(a).some((it) => meanings(b).includes(it));

function isRight(exercise: ChoiceExercise, target: Target, option: Target, as: "text" | "plain") {
  if (exercise === "heRu") {
    return displayed.get(target.word[as])!.some(({ verb }) => synonyms(verb, option.verb));
  }
  return displayed
    .get(option.word[as])!
    .some(({ verb, word }) =>
      exercise === "ruHe" ? synonyms(verb, target.verb) : word.audioKey === target.word.audioKey,
    );
}

describe.each(PARTS)("the verbs from rank $from", ({ from, ids }) => {
  test.each(["heRu", "ruHe", "listen"] as const)(
    "%s has four distinct options and one right answer, with marks on and off",
    (exercise) => {
      const random = seededRandom(from);
      const faulty = ids.filter((id) => {
        // A list of the verb's own relatives is the likeliest to hold a second right answer.
        const family = dictionary.getRelated(id).verbs.map((relative) => relative.id);
        const material = materialOf([id, ...family], { dictionary, random });
        const targets = targetsOf(dictionary, dictionary.getVerb(id)!);
        const target = targets[Math.floor(random() * targets.length)]!;
        const options = optionsFor(material, exercise, target);
        return (["text", "plain"] as const).some((as) => {
          const shown = options.map((it) => (exercise === "heRu" ? glossOf(it.verb) : it.word[as]));
          const right = options.filter((option) => isRight(exercise, target, option, as));
          return new Set(shown).size !== 4 || right.length !== 1 || right[0] !== target;
        });
      });
      expect(faulty).toEqual([]);
    },
  );

  test("Identify asks only forms that have one cell and one binyan", () => {
    const material = materialOf([], { dictionary });
    const faulty = ids.filter((id) => {
      const target = makeQuestion(material, "identify", id)?.target;
      if (!target) return true;
      return displayed
        .get(target.word.text)!
        .some(
          ({ verb, cell }) => cell && (cell !== target.cell || verb.binyan !== target.verb.binyan),
        );
    });
    expect(faulty).toEqual([]);
  });
});
