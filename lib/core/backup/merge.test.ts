import fc from "fast-check";
import { makeAttempt } from "@/tests/support/attempts";
import { anyUserData, makeItem } from "@/tests/support/user-data";
import { DEFAULT_SETTINGS } from "../user-data/settings";
import type { StudyItem } from "../user-data/study-item";
import { mergeProgress, replaceSettings, usableProgress } from "./merge";

const listOf = (...studyItems: StudyItem[]) => ({ studyItems, attempts: [] });

test("the later due date wins as an instant, not as text, and the phone wins a tie", () => {
  const earlier = makeItem("a", { dueAt: "2026-03-05T04:00:00+03:00" });
  const later = makeItem("a", { dueAt: "2026-03-05T02:00:00Z" });
  const asLate = makeItem("a", { dueAt: "2026-03-05T04:00:00.000+02:00", reps: 7 });
  expect(mergeProgress(listOf(earlier), listOf(later))).toEqual(listOf(later));
  expect(mergeProgress(listOf(later), listOf(earlier))).toEqual(listOf(later));
  expect(mergeProgress(listOf(later), listOf(asLate))).toEqual(listOf(later));
});

test("a merge has each verb and attempt once, in time order, and a second changes nothing", () => {
  fc.assert(
    fc.property(anyUserData, anyUserData, (phone, file) => {
      const merged = mergeProgress(phone, file);
      const ids = [...phone.attempts, ...file.attempts].map(({ id }) => id);
      const verbs = [...phone.studyItems, ...file.studyItems].map(({ verbId }) => verbId);
      const times = merged.attempts.map(({ at }) => Date.parse(at));

      expect(merged.attempts.map(({ id }) => id).sort()).toEqual([...new Set(ids)].sort());
      expect(phone.attempts.every((attempt) => merged.attempts.includes(attempt))).toBe(true);
      expect(merged.studyItems.map(({ verbId }) => verbId)).toEqual([...new Set(verbs)]);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(mergeProgress(merged, file)).toEqual(merged);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test("a file loses its repeats and unknown verbs, each of which is counted once", () => {
  const later = makeItem("ktb-paal", { dueAt: "2027-01-01T02:00:00Z" });
  const file = {
    studyItems: [makeItem("ktb-paal"), makeItem("gone"), later, makeItem("gone")],
    attempts: [
      makeAttempt(1),
      makeAttempt(1, { correct: false }),
      makeAttempt(2, { verbId: "gone" }),
      makeAttempt(3, { verbId: "only-in-history" }),
    ],
  };
  expect(usableProgress(file, new Set(["ktb-paal"]))).toEqual({
    studyItems: [later],
    attempts: [makeAttempt(1)],
    unknownVerbs: 2,
  });
});

test.each([true, false])("Replace keeps the phone's own facts (may notify: %s)", (mayNotify) => {
  const phone = { ...DEFAULT_SETTINGS, language: "ru", audioPackVersion: "here" } as const;
  const file = { theme: 2, remindersOn: true, audioPackVersion: "there" };
  expect(replaceSettings(phone, file, mayNotify)).toEqual({
    ...phone,
    theme: 2,
    remindersOn: mayNotify,
  });
});
