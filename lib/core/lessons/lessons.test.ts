import { dictionary } from "@/lib/device/bundled-dictionary";
import { readLessonFiles } from "@/scripts/data/read-lessons";
import { BINYANIM } from "../conjugation/grammar";
import type { Verb } from "../dictionary/types";
import { stripMarks } from "../hebrew/typed-text";
import { buildLessons } from "./build-lessons";
import { lessonIdFor } from "./lesson-id";
import { acceptsVerb, openingSlot, slotsOf, verbCriteria, withTense } from "./lesson-verbs";

const lessons = dictionary.getLessons();
const texts = lessons.flatMap(({ summary, introduction, steps }) => [
  summary,
  introduction,
  ...steps.map(({ explanationRu }) => explanationRu),
]);
const verbs = dictionary.listVerbIds().flatMap((id) => dictionary.getVerb(id) ?? []);
const verb = (id: string): Verb => dictionary.getVerb(id)!;
const lesson = (id: string) => lessons.find((candidate) => candidate.id === id)!;

describe("the bundled lessons", () => {
  it("cover the seven binyanim, then ten kinds of root", () => {
    expect(lessons.map(({ binyan }) => binyan)).toEqual([
      ...BINYANIM,
      ...Array<null>(10).fill(null),
    ]);
  });

  it("show the pattern on a model root, with its slots marked", () => {
    const future = lesson("paal").steps.find(({ template }) => stripMarks(template) === "יקטל");
    expect(future?.template).toBe("יִקְטֹל");
    expect(future?.letters.map(({ radical }) => radical)).toEqual([false, true, true, true]);
  });

  it("put Russian between Hebrew words, so that their order is never in doubt", () => {
    const sideBySide = /[\u0590-\u05FF]{3,}[ ,:—]+[\u0590-\u05FF]{3,}/;
    expect(texts.filter((text) => sideBySide.test(text))).toEqual([]);
  });

  it("quote only pointed words that the dictionary has", () => {
    const known = new Set(
      verbs.flatMap(({ id, infinitive }) => [
        infinitive,
        ...dictionary.getForms(id).map(({ text }) => text),
      ]),
    );
    const quoted = texts
      .flatMap((text) => text.match(/[\u0590-\u05FF]+/g) ?? [])
      .filter((word) => word !== stripMarks(word));
    expect(quoted.length).toBeGreaterThan(300);
    expect(quoted.filter((word) => !known.has(word))).toEqual([]);
  });
});

describe("a verb's lesson", () => {
  it.each([
    ["ktb-paal", "paal"],
    ["qwm-paal", "hollow"],
    ["essh-paal", "lamed-he"],
    ["shme-paal", "guttural"],
    ["shmsh-hitpael", "swap"],
    ["gnn-hifil", "doubled"],
    ["mdd-paal", "paal"],
    ["bhr-hifil", "hifil"],
    ["ntn-paal", "pe-nun"],
    ["hlk-paal", "pe-yod"],
    ["shkb-paal", "paal"],
  ])("for %s is %s", (id, expected) => {
    expect(lessonIdFor(verb(id))).toBe(expected);
  });

  it("accepts the verb, lists it, and opens on a form that it has", () => {
    const listed = new Map(
      lessons.map(({ id }) => [id, new Set(dictionary.listVerbIds(verbCriteria(id)))]),
    );
    const misfits = verbs.filter((candidate) => {
      const id = lessonIdFor(candidate);
      const opens = slotsOf(candidate).includes(openingSlot(lesson(id), candidate));
      return !(acceptsVerb(id, candidate) && listed.get(id)?.has(candidate.id) && opens);
    });
    expect(misfits.map(({ id }) => id)).toEqual([]);
  });

  it("opens on a form in which the kind of root shows", () => {
    expect(openingSlot(lesson("pe-nun"), verb("npl-paal"))).toBe("future.3ms");
    expect(openingSlot(lesson("pe-nun"), verb("ncl-nifal"))).toBe("past.3ms");
  });
});

it.each([
  ["past.2fs", "future", "future.2fs"],
  ["future.3fp", "present", "present.fp"],
  ["future.3fp", "past", "past.3p"],
  ["past.1p", "imperative", "imperative.2mp"],
  ["infinitive", "future", "future.3ms"],
  ["past.1s", "infinitive", "infinitive"],
] as const)("the nearest form to %s in the %s is %s", (slot, tense, expected) => {
  expect(withTense(slot, tense)).toBe(expected);
});

describe("a bad lesson file stops the build with its cause", () => {
  const files = readLessonFiles();
  const isPual = ({ name }: { name: string }) => name.endsWith("/pual.yaml");

  it.each([
    [/^title: .*/m, "title: ''", "title: Too small"],
    [/^summary:/m, "sumary:", 'file: Unrecognized key: "sumary"'],
    [/^title: .*/m, "title: a: b", "Nested mappings are not allowed"],
    ["form: past.3ms", "form: past.4ms", "steps.0.form: expected infinitive or a cell"],
    ["form: past.3ms", "form: infinitive", '"קטל pual" has no infinitive'],
    ["קטל pual", "קטל poal", '"poal" is not a binyan'],
    [/verb: .*/, "verb: none", "the example none is not in the lexicon"],
    [/verb: .*/, "verb: ktb-paal", "the example ktb-paal is not a pual verb"],
  ])("%s → %s", (from, to, cause) => {
    const edited = files.map((file) =>
      isPual(file) ? { ...file, text: file.text.replace(from, to) } : file,
    );
    expect(() => buildLessons(edited, verbs)).toThrow(`data/lessons/pual.yaml: ${cause}`);
  });

  it("a misnamed file", () => {
    const renamed = files.map((file) => (isPual(file) ? { ...file, name: "poal.yaml" } : file));
    expect(() => buildLessons(renamed, verbs)).toThrow(
      "data/lessons/pual.yaml: the file is missing\npoal.yaml: no lesson has this name",
    );
  });
});
