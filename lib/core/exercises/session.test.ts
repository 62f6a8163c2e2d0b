import { dueItem, materialOf } from "@/tests/support/study";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { DEFAULT_SETTINGS, type Settings } from "../user-data/settings";
import {
  itemAfter,
  makeResult,
  nextQuestion,
  planSession,
  scoreOf,
  SESSION_KINDS,
  withGrade,
  type SessionKind,
} from "./session";
import type { Material } from "./types";

const NOW = new Date("2027-03-08T12:00");
const COMMON = dictionary.listVerbIds().slice(0, 30);

/** Answers every question rightly. */
function play(kind: SessionKind, material: Material, settings: Partial<Settings> = {}) {
  const items = new Map(material.items);
  let session = planSession("s", kind, { ...DEFAULT_SETTINGS, ...settings }, material, NOW);
  while (session.question) {
    const { question } = session;
    const answer = { kind: "option", option: question.target } as const;
    const result = makeResult(session, { question, answer, outcome: "correct" }, items, NOW);
    const item = itemAfter(result);
    if (item) items.set(item.verbId, item);
    const results = [...session.results, result];
    session = nextQuestion({ ...session, results }, { ...material, items }, NOW);
  }
  const questions = session.results.map(({ question }) => question);
  return { session, items, questions, targets: questions.map(({ target }) => target) };
}

test("seven right answers on one verb reschedule it once", () => {
  const { session, items } = play("heRu", materialOf(["ktb-paal"]), { sessionSize: 7 });
  expect(scoreOf(session)).toEqual({ correct: 7, total: 7, rescheduled: 1 });
  expect(items.get("ktb-paal")).toMatchObject({ intervalDays: 1, reps: 1 });
  expect(session.results.filter(({ attempt }) => attempt.grade)).toHaveLength(1);
});

test("practice on a verb that is not due leaves its schedule alone", () => {
  const material = materialOf([dueItem("ktb-paal", "2027-03-20T04:00")]);
  const { session, items } = play("write", material);
  expect(items).toEqual(material.items);
  expect(itemAfter(withGrade(session.results[0]!, "easy"))).toBeNull();
});

test("an exercise starts with the queue, and introduces only ten new verbs", () => {
  const material = materialOf([...COMMON, dueItem("zmn-hufal", "2027-03-01T04:00")]);
  const { session, targets } = play("ruHe", material);
  expect(targets.slice(0, 11).map(({ verb }) => verb.id)).toEqual([
    "zmn-hufal",
    ...COMMON.slice(0, 10),
  ]);
  expect(scoreOf(session)).toMatchObject({ total: 20, rescheduled: 11 });
});

test.each([
  ["both", ["heRu", "ruHe", "identify", "write", "listen"]],
  ["heRu", ["heRu", "identify", "listen"]],
  ["ruHe", ["ruHe", "write"]],
] as const)("a review in the direction %s mixes %j", (direction, exercises) => {
  const { questions } = play("review", materialOf(COMMON), { direction });
  expect(questions).toHaveLength(10);
  expect(new Set(questions.map(({ exercise }) => exercise))).toEqual(new Set(exercises));
});

test.each(SESSION_KINDS)("%s works with one passive verb, and not with an empty list", (kind) => {
  const { targets } = play(kind, materialOf(["zmn-hufal"]));
  expect(targets).toHaveLength(kind === "review" ? 1 : 20);
  expect(targets.filter(({ cell }) => !cell || cell.startsWith("imperative"))).toEqual([]);
  expect(play(kind, materialOf([])).targets).toEqual([]);
});

test("Write asks for the infinitive of a new verb, then for forms that it has not asked", () => {
  const cells = play("write", materialOf(["ktb-paal"])).targets.map(({ cell }) => cell);
  expect(cells[0]).toBeNull();
  expect(new Set(cells).size).toBe(20);
});

test("Identify skips forms that two cells share, everyday feminine plurals too", () => {
  const { targets } = play("identify", materialOf(["ktb-paal"]), { sessionSize: 50 });
  const cells = targets.map(({ cell }) => cell!);
  expect(cells).toContain("future.1s");
  expect(
    cells.filter((cell) => /^future\.(2ms|3fs)|^(future|imperative)\..[mf]p/.test(cell)),
  ).toEqual([]);
});

test("Listening asks only what has a clip, and a review does without it if nothing has", () => {
  const { audioKey } = dictionary.getVerb("dbr-piel")!.headword;
  const oneClip = materialOf(["ktb-paal", "dbr-piel"], { hasClip: (key) => key === audioKey });
  const heard = play("listen", oneClip).targets.map(({ word }) => word.audioKey);
  expect(heard).toEqual(Array(20).fill(audioKey));

  const { questions } = play("review", materialOf(COMMON, { hasClip: () => false }));
  expect(questions).toHaveLength(10);
  expect(questions.map(({ exercise }) => exercise)).not.toContain("listen");
});

test("a review with one verb in the queue comes round to every exercise", () => {
  const first = (reps: number) =>
    play("review", materialOf([{ ...dueItem("ktb-paal", "2027-03-01T04:00"), reps }])).questions;
  const exercises = [1, 2, 3, 4, 5].flatMap(first).map(({ exercise }) => exercise);
  expect(exercises).toEqual(["ruHe", "identify", "write", "listen", "heRu"]);
});

test("a review skips a verb that left the list, and repeats no other in its place", () => {
  const [kept, removed, last] = COMMON as [string, string, string];
  const started = planSession("s", "review", DEFAULT_SETTINGS, materialOf(COMMON.slice(0, 3)), NOW);
  const material = materialOf([kept, last]);
  const question = started.question!;
  const given = { question, answer: { kind: "typed", text: "" }, outcome: "wrong" } as const;
  const results = [makeResult(started, given, material.items, NOW)];
  const next = nextQuestion({ ...started, results }, material, NOW);
  expect(started.verbIds).toContain(removed);
  expect(next).toMatchObject({
    length: 2,
    verbIds: [],
    question: { target: { verb: { id: last } } },
  });
});
