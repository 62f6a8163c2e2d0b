import fc from "fast-check";
import { dueItem, makeItem } from "@/tests/support/study";
import { GRADES } from "../user-data/attempt";
import { studyItemSchema, type StudyItem } from "../user-data/study-item";
import { reviewQueue, workload } from "./queue";
import { reminderTimes } from "./reminder-times";
import { reschedule } from "./reschedule";

const NOON = new Date("2027-03-08T12:00");
const STEP = 10 / 1440;
const idsOf = (items: StudyItem[]) => items.map(({ verbId }) => verbId);
const newItems = (count: number) => Array.from({ length: count }, (_, n) => makeItem(`new${n}`));

describe("reschedule", () => {
  test.each([
    ["new", 0, "again", "learning", STEP, 2.3, "2027-03-08T12:10"],
    ["new", 0, "hard", "learning", STEP, 2.35, "2027-03-08T12:10"],
    ["new", 0, "good", "review", 1, 2.5, "2027-03-09T04:00"],
    ["new", 0, "easy", "review", 4, 2.65, "2027-03-12T04:00"],
    ["learning", STEP, "again", "learning", STEP, 2.3, "2027-03-08T12:10"],
    ["learning", STEP, "hard", "learning", STEP * 1.2, 2.35, "2027-03-08T12:12"],
    ["learning", STEP, "good", "review", 1, 2.5, "2027-03-09T04:00"],
    ["relearning", STEP, "again", "relearning", STEP, 2.3, "2027-03-08T12:10"],
    ["relearning", STEP, "easy", "review", 4, 2.65, "2027-03-12T04:00"],
    ["review", 10, "again", "relearning", STEP, 2.3, "2027-03-08T12:10"],
    ["review", 10, "hard", "review", 12, 2.35, "2027-03-20T04:00"],
    ["review", 10, "good", "review", 25, 2.5, "2027-04-02T04:00"],
    ["review", 10, "easy", "review", 32.5, 2.65, "2027-04-10T04:00"],
    ["review", 300, "good", "review", 365, 2.5, "2028-03-07T04:00"],
    ["review", 0, "good", "review", 2.5, 2.5, "2027-03-11T04:00"],
  ] as const)("%s at %d days, %s", (from, days, grade, state, intervalDays, ease, due) => {
    expect(
      reschedule(makeItem("a", { state: from, intervalDays: days }), grade, NOON),
    ).toMatchObject({
      state,
      intervalDays,
      ease,
      dueAt: new Date(due).toISOString(),
      lapses: grade === "again" ? 1 : 0,
      reps: 1,
    });
  });

  test("Good at 22:30 is due at 08:00 the next morning", () => {
    const item = reschedule(makeItem("a"), "good", new Date("2027-03-08T22:30"));
    expect(reviewQueue([item], new Date("2027-03-09T03:59"))).toEqual([]);
    expect(reviewQueue([item], new Date("2027-03-09T08:00"))).toEqual([item]);
  });

  test("Good on the night that the clocks go forward is due on the next day", () => {
    const { dueAt } = reschedule(makeItem("a"), "good", new Date("2027-03-25T23:30"));
    expect(new Date(dueAt)).toEqual(new Date("2027-03-26T04:00+03:00"));
  });

  test("ease and interval stay in range, and the due time ahead, whatever the grades", () => {
    const steps = fc.array(fc.tuple(fc.constantFrom(...GRADES), fc.nat(1e9)), {
      maxLength: 80,
      size: "max",
    });
    const property = fc.property(steps, (answers) => {
      let item = makeItem("a");
      for (const [grade, late] of answers) {
        const now = new Date(Date.parse(item.dueAt) + late);
        item = studyItemSchema.parse(reschedule(item, grade, now));
        if (item.ease < 1.3 || item.ease > 3) return false;
        if (item.intervalDays < STEP || item.intervalDays > 365) return false;
        if (new Date(item.dueAt) <= now) return false;
      }
      return item.reps === answers.length;
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });
});

describe("the queue", () => {
  test("has overdue items oldest first, then ten new ones", () => {
    const items = [
      ...newItems(12),
      dueItem("now", "2027-03-08T12:00"),
      dueItem("later", "2027-03-08T12:01"),
      { ...dueItem("old", "2027-03-01T04:00"), dueAt: "2027-03-08T13:00:00+09:00" },
    ];
    expect(idsOf(reviewQueue(items, NOON))).toEqual(["old", "now", ...idsOf(newItems(10))]);
    expect(workload(items, NOON)).toEqual({ dueNow: 12, dueToday: 13, nextDueAt: NOON });
  });

  test("counts the new verbs already met today, until local midnight", () => {
    const met = (count: number) =>
      newItems(25).map((item, n) => (n < count ? reschedule(item, "good", NOON) : item));
    const midnight = new Date("2027-03-09T00:00");
    expect(idsOf(reviewQueue(met(8), NOON))).toEqual(["new8", "new9"]);
    expect(workload(met(10), NOON)).toEqual({ dueNow: 0, dueToday: 0, nextDueAt: midnight });
    expect(reviewQueue(met(10), midnight)).toHaveLength(10);
  });
});

describe("reminders", () => {
  const firstTwo = (items: StudyItem[], time: string, now = NOON) =>
    reminderTimes(items, time, now).slice(0, 2);

  test("finished on Monday and due on Thursday: none until Thursday, and again on Friday", () => {
    const times = reminderTimes([dueItem("a", "2027-03-11T04:00")], "19:00", NOON);
    expect(times.slice(0, 2)).toEqual([new Date("2027-03-11T19:00"), new Date("2027-03-12T19:00")]);
    expect(times).toHaveLength(30);
    expect(new Set(times.map((time) => time.getHours()))).toEqual(new Set([19]));
  });

  test("skip a time that has passed, or that comes before anything is due", () => {
    expect(firstTwo(newItems(1), "12:00")[0]).toEqual(new Date("2027-03-09T12:00"));
    expect(firstTwo(newItems(1), "12:01")[0]).toEqual(new Date("2027-03-08T12:01"));
    const tomorrow = [dueItem("a", "2027-03-09T04:00")];
    expect(firstTwo(tomorrow, "03:00")[0]).toEqual(new Date("2027-03-10T03:00"));
    expect(firstTwo(tomorrow, "04:00")[0]).toEqual(new Date("2027-03-09T04:00"));
  });

  test("an empty list has none", () => {
    expect(reminderTimes([], "19:00", NOON)).toEqual([]);
  });
});
