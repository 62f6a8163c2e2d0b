import { dictionary } from "@/lib/device/bundled-dictionary";
import { smallDictionary } from "@/tests/support/small-dictionary";
import { materialOf, seededRandom, targetOf } from "@/tests/support/study";
import type { Verb } from "../dictionary/types";
import type { WrittenWord } from "../hebrew/written-word";
import { optionsFor } from "./options";
import { makeQuestion } from "./question";
import { glossOf, targetsOf } from "./targets";
import type { ChoiceExercise, Material, Target } from "./types";

const verbIdsOf = (options: Target[]) => options.map(({ verb }) => verb.id);

function offered(material: Material, exercise: ChoiceExercise, target: Target, times = 50) {
  return Array.from({ length: times }, () => optionsFor(material, exercise, target)).flat();
}

describe("over the whole dictionary", () => {
  const ids = dictionary.listVerbIds();
  /** Every word by how it is displayed, gathered without the search index. */
  const displayed = new Map<string, { verb: Verb; word: WrittenWord; cell?: string }[]>();

  beforeAll(() => {
    for (const id of ids) {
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
  });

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

  test.each(["heRu", "ruHe", "listen"] as const)(
    "%s has four distinct options and one right answer, with marks on and off",
    (exercise) => {
      const random = seededRandom(7);
      const faulty = ids.filter((id) => {
        const verb = dictionary.getVerb(id)!;
        // A list of the verb's own relatives is the likeliest to hold a second right answer.
        const family = dictionary.getRelated(id).verbs.map((relative) => relative.id);
        const targets = targetsOf(dictionary, verb);
        const target = targets[Math.floor(random() * targets.length)]!;
        const options = optionsFor(materialOf([id, ...family], { random }), exercise, target);
        return (["text", "plain"] as const).some((as) => {
          const shown = options.map((it) => (exercise === "heRu" ? glossOf(it.verb) : it.word[as]));
          const right = options.filter((option) => isRight(exercise, target, option, as));
          return new Set(shown).size !== 4 || right.length !== 1 || right[0] !== target;
        });
      });
      expect(faulty).toEqual([]);
    },
    180_000,
  );

  test("Identify asks only forms that have one cell and one binyan", () => {
    const material = materialOf([]);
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
  }, 180_000);
});

test("לומר and להגיד are never offered together", () => {
  const synonyms = ["amr-paal", "ngd-hifil-2"];
  const material = materialOf([...synonyms, "ktb-paal", "lmd-paal", "shmr-paal"]);
  const ids = [...material.items.keys()];
  const together = Array.from({ length: 200 }, (_, n) =>
    verbIdsOf(optionsFor(material, "ruHe", targetOf(ids[n % ids.length]!))),
  ).filter((options) => synonyms.every((id) => options.includes(id)));
  expect(together).toEqual([]);
});

test("wrong options come from the list's verbs of the same binyan, then from the rest of it", () => {
  const paal = ["ktb-paal", "lmd-paal", "shmr-paal", "hlk-paal"];
  const from = (list: string[]) =>
    new Set(verbIdsOf(offered(materialOf(list), "heRu", targetOf("ktb-paal"))));
  expect(from([...paal, "dbr-piel"])).toEqual(new Set(paal));
  const mixed = [...paal.slice(0, 3), "dbr-piel"];
  expect(from(mixed)).toEqual(new Set(mixed));
});

test("with fewer than four verbs listed, they come from the dictionary's same binyan", () => {
  const options = offered(materialOf(["dbr-piel", "ktb-paal"]), "ruHe", targetOf("dbr-piel"));
  expect(new Set(options.map(({ verb }) => verb.binyan))).toEqual(new Set(["piel"]));
  expect(new Set(verbIdsOf(options)).size).toBeGreaterThan(50);
});

describe("a second right answer is kept out", () => {
  const small = smallDictionary([
    "count | ספר paal | לספור | считать/посчитать (вслух)",
    "tell | ספר piel | לספר | рассказывать/рассказать",
    "narrate | תאר piel | לתאר | рассказывать (подробно)",
    "hinted | חשב paal | לחשוב | считать (полагать)",
    "aspect | חשב piel | לחשב | посчитать",
    "write | כתב paal | לכתוב | писать",
    "keep | שמר paal | לשמור | хранить",
    "close | סגר paal | לסגור | закрывать",
  ]);
  const material = materialOf(["count"], { dictionary: small });
  const others = (exercise: ChoiceExercise, cell: Target["cell"]) =>
    new Set(verbIdsOf(offered(material, exercise, targetOf("count", cell, small))));

  test("whatever its hint or aspect", () => {
    expect(others("ruHe", null)).not.toContain("hinted");
    expect(others("ruHe", null)).not.toContain("aspect");
  });

  test("when the prompt could be another verb's form: תספרו", () => {
    const listed = materialOf(["count", "tell", "narrate", "write"], { dictionary: small });
    const options = offered(listed, "heRu", targetOf("count", "future.2mp", small));
    expect(new Set(verbIdsOf(options))).toEqual(new Set(["count", "write", "keep", "close"]));
  });

  test("when an option could be read as what was heard: ספרת", () => {
    const target = targetOf("count", "past.2fs", small);
    const alike = offered(material, "listen", target).filter(({ word }) => word.plain === "ספרת");
    expect(new Set(alike)).toEqual(new Set([target]));
  });
});
