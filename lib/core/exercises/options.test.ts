import { dictionary } from "@/lib/device/bundled-dictionary";
import { smallDictionary } from "@/tests/support/small-dictionary";
import { materialOf, targetOf } from "@/tests/support/study";
import { optionsFor } from "./options";
import type { ChoiceExercise, Material, Target } from "./types";

const verbIdsOf = (options: Target[]) => options.map(({ verb }) => verb.id);

function offered(material: Material, exercise: ChoiceExercise, target: Target, times = 50) {
  return Array.from({ length: times }, () => optionsFor(material, exercise, target)).flat();
}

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

test("with fewer than four verbs listed, they are verbs of the same binyan and like frequency", () => {
  const options = offered(materialOf(["dbr-piel", "ktb-paal"]), "ruHe", targetOf("dbr-piel"));
  expect(new Set(options.map(({ verb }) => verb.binyan))).toEqual(new Set(["piel"]));
  expect(new Set(verbIdsOf(options)).size).toBeGreaterThan(25);
  expect(Math.max(...options.map(({ verb }) => verb.frequencyRank))).toBeLessThan(400);
});

test("a vulgar verb is never a wrong option, even from the list", () => {
  const vulgar = ["xrbn-piel", "zyn-piel", "zmbr-piel"];
  const material = materialOf(["dbr-piel", ...vulgar]);
  const ids = verbIdsOf(offered(material, "heRu", targetOf("dbr-piel")));
  expect(ids.filter((id) => vulgar.includes(id))).toEqual([]);
  expect(dictionary.getVerb("zyn-piel")!.translations[0]).toContain("груб");
});

test("relatives, kindred glosses and a synonym's synonyms are not offered", () => {
  const small = smallDictionary([
    "say | אמר paal | לאמור | говорить",
    "speak | דבר piel | לדבר | говорить; разговаривать",
    "chat | פטפט piel | לפטפט | разговаривать; болтать",
    "persuade | שדל piel | לשדל | говорить ласково",
    "relative | אמר nifal | להיאמר | звучать",
    "write | כתב paal | לכתוב | писать",
    "keep | שמר paal | לשמור | хранить",
    "close | סגר paal | לסגור | закрывать",
  ]);
  const material = materialOf(small.listVerbIds().slice(0, 5), { dictionary: small });
  const ids = verbIdsOf(offered(material, "ruHe", targetOf("say", null, small)));
  expect(new Set(ids)).toEqual(new Set(["say", "write", "keep", "close"]));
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
