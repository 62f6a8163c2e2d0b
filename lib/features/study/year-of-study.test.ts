import { addDays } from "date-fns/addDays";
import { currentResult } from "@/lib/core/exercises/session";
import { GRADES, type Attempt } from "@/lib/core/user-data/attempt";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { loadAttempts } from "@/lib/stores/attempts";
import { loadUserData } from "@/lib/stores/load-user-data";
import { updateSettings } from "@/lib/stores/settings";
import { useStorageStatus } from "@/lib/stores/storage";
import { addToStudyList, useStudyList } from "@/lib/stores/study-list";
import { memoryStorage } from "@/tests/support/memory-storage";
import { resetStores } from "@/tests/support/stores";
import { seededRandom } from "@/tests/support/study";
import {
  changeGrade,
  goToNextQuestion,
  startSession,
  submitAnswer,
  useSession,
} from "./session-store";

const realRandom = Math.random;

afterEach(() => {
  Math.random = realRandom;
});

async function restart() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  resetStores();
  await loadUserData();
}

test("a year with restarts and failed writes loses no saved answer", async () => {
  const random = seededRandom(11);
  Math.random = random;
  jest.useFakeTimers();
  const verbIds = dictionary.listVerbIds();
  const saved: Attempt[] = [];
  /** Answers given while the app was showing that it could not save. */
  let unsaved: Attempt[] = [];
  const savedReps = new Map<string, number>();
  const seen = { failures: 0, restarts: 0 };

  await restart();
  updateSettings({ sessionSize: 10 });
  memoryStorage.failWhen = ({ method }) => method === "set" && random() < 0.15;
  for (let day = 0; day < 365; day++) {
    jest.setSystemTime(addDays(new Date("2027-01-01T19:00"), day));
    addToStudyList(verbIds[day]!);
    startSession("review");
    for (let question; (question = useSession.getState().session?.question);) {
      const { target } = question;
      submitAnswer(
        random() < 0.8 ? { kind: "option", option: target } : { kind: "typed", text: "אאא" },
      );
      if (random() < 0.2) changeGrade(GRADES[Math.floor(random() * GRADES.length)]!);
      unsaved.push(currentResult(useSession.getState().session!)!.attempt);
      await jest.advanceTimersByTimeAsync(3000);

      if (useStorageStatus.getState().writeFailed) seen.failures++;
      else {
        saved.push(...unsaved.splice(0));
        useStudyList.getState().items.forEach(({ reps }, id) => savedReps.set(id, reps));
      }
      if (random() < 0.04) {
        seen.restarts++;
        unsaved = [];
        await restart();
      } else goToNextQuestion();
    }
  }

  await restart();
  const history = await loadAttempts();
  const savedIds = new Set(saved.map(({ id }) => id));
  expect(history.filter(({ id }) => savedIds.has(id))).toEqual(saved);
  expect(new Set(history.map(({ id }) => id)).size).toBe(history.length);
  const { items } = useStudyList.getState();
  expect([...savedReps].filter(([id, reps]) => (items.get(id)?.reps ?? -1) < reps)).toEqual([]);
  expect(saved.length).toBeGreaterThan(2000);
  expect(Math.min(seen.failures, seen.restarts)).toBeGreaterThan(50);
}, 180_000);
