import { makeAttempt } from "@/tests/support/attempts";
import { EXERCISES, type Attempt } from "../user-data/attempt";
import { accuracyOf, Tally } from "./tally";

const NOW = new Date("2027-07-10T12:00");
const at = (time: string) => new Date(time).toISOString();

function tallyOf(...attempts: Partial<Attempt>[]) {
  const tally = new Tally(NOW);
  attempts.forEach((change, index) => tally.add(makeAttempt(index, change)));
  return tally;
}

test("an answer at 00:30 is charted on its local day", () => {
  const days = tallyOf({ at: at("2027-07-10T00:30") }).byDay(EXERCISES, NOW);
  expect(days.filter(({ attempts }) => attempts > 0)).toEqual([
    { day: new Date("2027-07-10T00:00"), attempts: 1, correct: 1 },
  ]);
});

test("the chart has 30 days, for one exercise or all", () => {
  const tally = tallyOf(
    { at: at("2027-06-10T23:59") },
    { at: at("2027-06-11T00:00") },
    { at: at("2027-06-11T09:00"), exercise: "write", correct: false },
  );
  expect(tally.byDay(EXERCISES, NOW)).toHaveLength(30);
  expect(tally.byDay(EXERCISES, NOW)[0]).toMatchObject({ attempts: 2, correct: 1 });
  expect(tally.byDay(["write"], NOW)[0]).toMatchObject({ attempts: 1, correct: 0 });
});

test("a verb has its attempts, right answers and latest time, in whatever order they come", () => {
  const tally = tallyOf(
    { verbId: "a", at: at("2027-07-02T10:00") },
    { verbId: "a", at: at("2027-07-01T10:00"), correct: false },
    { verbId: "a", at: at("2027-06-01T10:00") },
    { verbId: "b" },
  );
  const lastSeen = Date.parse("2027-07-02T10:00");
  expect(tally.ofVerb("a")).toEqual({ attempts: 3, correct: 2, lastSeen });
  expect(accuracyOf(tally.ofVerb("a"))).toBe(67);
  expect(accuracyOf(tally.ofVerb("c"))).toBeNull();
});

test("sessions are told by their ids, or by pauses where a backup has none", () => {
  const tally = tallyOf(
    { sessionId: "one" },
    { sessionId: "two" },
    { sessionId: "one" },
    { exercise: "write", at: at("2027-07-01T10:00") },
    { exercise: "write", at: at("2027-07-01T10:20") },
    { exercise: "write", at: at("2027-07-01T10:40") },
    { exercise: "write", at: at("2027-07-01T18:00") },
  );
  expect(tally.ofExercise("heRu")).toEqual({ sessions: 2, attempts: 3, correct: 3 });
  expect(tally.ofExercise("write").sessions).toBe(2);
});
