import { attemptSchema } from "./attempt";
import { DEFAULT_SETTINGS, settingsSchema } from "./settings";
import { newStudyItem, studyItemSchema } from "./study-item";

const item = newStudyItem("verb", new Date("2027-03-25T21:30:00Z"));
const attempt = {
  id: "1",
  verbId: "verb",
  formId: null,
  exercise: "write",
  correct: true,
  grade: null,
  at: "2027-03-25T23:30:00+02:00",
  ms: 900,
};

test("settings without the optional fields take their defaults", () => {
  const { language, direction, showTranscription, ...required } = DEFAULT_SETTINGS;
  expect(settingsSchema.parse(required)).toEqual({
    ...required,
    language,
    direction,
    showTranscription,
  });
});

test.each([
  { reminderTime: "24:00" },
  { reminderTime: "19:00:00" },
  { sessionSize: 4 },
  { sessionSize: 51 },
])("settings refuse %j", (change) => {
  expect(settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...change }).success).toBe(false);
});

test("a new study item is valid and due at once", () => {
  expect(studyItemSchema.parse(item)).toMatchObject({
    state: "new",
    ease: 2.5,
    dueAt: "2027-03-25T21:30:00.000Z",
  });
});

test.each([
  { ease: 1.2 },
  { intervalDays: 366 },
  { lapses: -1 },
  { dueAt: "2027-02-30T04:00:00Z" },
])("a study item refuses %j", (change) => {
  expect(studyItemSchema.safeParse({ ...item, ...change }).success).toBe(false);
});

test("an attempt needs no session id, but a known exercise", () => {
  expect(attemptSchema.parse(attempt)).toEqual(attempt);
  expect(attemptSchema.safeParse({ ...attempt, exercise: "guess" }).success).toBe(false);
});
