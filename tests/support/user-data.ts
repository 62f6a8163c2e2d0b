import fc from "fast-check";
import type { BackupFile, UserData } from "@/lib/core/backup/backup-file";
import { EXERCISES, GRADES } from "@/lib/core/user-data/attempt";
import { DEFAULT_SETTINGS, DIRECTIONS, LANGUAGE_SETTINGS } from "@/lib/core/user-data/settings";
import { newStudyItem, STUDY_STATES, type StudyItem } from "@/lib/core/user-data/study-item";

export const VERB_IDS = ["ktb-paal", "lmd-paal", "dbr-piel", "hlk-paal", "bwa-paal"];

export function makeItem(verbId: string, change: Partial<StudyItem> = {}): StudyItem {
  return { ...newStudyItem(verbId, new Date("2026-01-01T10:00:00Z")), ...change };
}

export function makeBackup(change: Partial<BackupFile> = {}): BackupFile {
  return {
    format: "hv-progress",
    version: 1,
    exportedAt: "2026-02-01T10:00:00.000Z",
    dictionaryVersion: "test",
    studyItems: [],
    attempts: [],
    settings: DEFAULT_SETTINGS,
    ...change,
  };
}

export const noPause = () => Promise.resolve();

const plain = { noNullPrototype: true };
const verbId = fc.constantFrom(...VERB_IDS);
const name = fc.string({ unit: "grapheme", minLength: 1, maxLength: 3 });
const timestamp = fc
  .tuple(
    fc.date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true }),
    fc.constantFrom("Z", ".000Z", ".25+03:00", "-08:00"),
  )
  .map(([date, ending]) => date.toISOString().slice(0, 19) + ending);

const studyItem = fc.record(
  {
    verbId,
    addedAt: timestamp,
    state: fc.constantFrom(...STUDY_STATES),
    ease: fc.double({ min: 1.3, max: 3, noNaN: true }),
    intervalDays: fc.double({ min: 0, max: 365, noNaN: true }),
    dueAt: timestamp,
    lapses: fc.nat(),
    reps: fc.nat(),
    introducedAt: fc.option(timestamp, { nil: undefined }),
  },
  plain,
);

const attempt = fc.record(
  {
    id: fc.oneof(name, fc.constantFrom("a", "b", "c")),
    verbId,
    formId: fc.option(name),
    exercise: fc.constantFrom(...EXERCISES),
    correct: fc.boolean(),
    grade: fc.option(fc.constantFrom(...GRADES)),
    at: timestamp,
    ms: fc.nat(),
    sessionId: fc.option(name, { nil: undefined }),
  },
  plain,
);

/** Any state of the app, with histories from empty to a few pages. */
export const anyUserData: fc.Arbitrary<UserData> = fc.record(
  {
    studyItems: fc.uniqueArray(studyItem, { selector: (item) => item.verbId, maxLength: 5 }),
    attempts: fc.oneof(
      { weight: 4, arbitrary: fc.uniqueArray(attempt, { selector: ({ id }) => id }) },
      fc.uniqueArray(attempt, { selector: ({ id }) => id, minLength: 199, maxLength: 401 }),
    ),
    settings: fc.record(
      {
        theme: fc.integer({ min: 0, max: 4 }),
        remindersOn: fc.boolean(),
        reminderTime: fc.constantFrom("00:00", "19:00", "23:59"),
        showVowels: fc.boolean(),
        sessionSize: fc.integer({ min: 5, max: 50 }),
        audioPackVersion: fc.option(name),
        language: fc.constantFrom(...LANGUAGE_SETTINGS),
        direction: fc.constantFrom(...DIRECTIONS),
        showTranscription: fc.boolean(),
      },
      plain,
    ),
  },
  plain,
);
