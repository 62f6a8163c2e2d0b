import { act, screen, within } from "@testing-library/react-native";
import * as haptics from "expo-haptics";
import { CELL_FEATURES } from "@/lib/core/conjugation/grammar";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { pronounLabel } from "@/lib/i18n/grammar-labels";
import { i18n } from "@/lib/i18n/i18n";
import { loadAttempts } from "@/lib/stores/attempts";
import { readUserData } from "@/lib/stores/backup";
import { removeFromStudyList } from "@/lib/stores/study-list";
import { fakeAudio } from "@/tests/support/fake-audio";
import { memoryStorage } from "@/tests/support/memory-storage";
import { press, restartApp, settle } from "@/tests/support/render-app";
import { dueItem, makeItem } from "@/tests/support/study";
import {
  chooseOption,
  currentQuestion,
  itemOf,
  renderWith,
  typeAnswer,
} from "@/tests/support/study-app";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const ONE_VERB = { verbs: ["ktb-paal"] };

test("a wrong answer shows the right form with highlights, vibrates and is graded Again", async () => {
  await renderWith("/session/ruHe", ONE_VERB);
  expect(screen.queryByTestId("prefix")).toBeNull();
  await chooseOption("wrong");
  const feedback = within(screen.getByTestId("feedback"));
  expect(feedback.getByText("Wrong")).toBeOnTheScreen();
  expect(feedback.getByTestId("prefix")).toHaveTextContent("לִ");
  expect(feedback.getByRole("radio", { name: "Again" })).toBeChecked();
  expect(haptics.notificationAsync).toHaveBeenLastCalledWith("error");
  expect(itemOf("ktb-paal")).toMatchObject({ state: "learning", lapses: 1 });
});

test("a changed grade replaces the automatic one, and a repeat has none", async () => {
  await renderWith("/session/heRu", ONE_VERB);
  await chooseOption("wrong");
  await press("radio", "Hard");
  await press("radio", "Easy");
  await press("button", "Next");
  await chooseOption("right");
  expect(screen.queryByRole("radio")).toBeNull();
  await restartApp("/study");
  expect(itemOf("ktb-paal")).toMatchObject({ intervalDays: 4, ease: 2.65, lapses: 0, reps: 1 });
  expect(await loadAttempts()).toMatchObject([
    { correct: false, grade: "easy" },
    { correct: true, grade: null },
  ]);
});

test("a double tap records one answer, and leaving midway keeps it", async () => {
  const app = await renderWith("/study", ONE_VERB);
  await press("button", /^Hebrew → Russian/);
  await settle(1200);
  await chooseOption("right", 2);
  await press("button", "Back");
  expect(app.getPathname()).toBe("/study");
  await restartApp("/study");
  expect(await loadAttempts()).toMatchObject([{ verbId: "ktb-paal", exercise: "heRu", ms: 1200 }]);
  expect(itemOf("ktb-paal")).toMatchObject({ reps: 1 });
});

test("the session size and direction shape a review", async () => {
  await renderWith("/study", { verbs: dictionary.listVerbIds().slice(0, 8) });
  await press("button", /^Session size/);
  await press("radio", "5");
  await press("button", /^Direction/);
  await press("radio", /^Russian → Hebrew/);
  await press("button", "Start review");
  expect(screen.getByText("1 of 5")).toBeOnTheScreen();
  expect(screen.getByText("What is this in Hebrew?")).toBeOnTheScreen();
});

test("the limit of ten new verbs survives a restart, without the history", async () => {
  const verbs = dictionary.listVerbIds().slice(0, 14);
  await renderWith("/session/heRu", { verbs });
  for (let answers = 0; answers < 3; answers++) {
    await chooseOption("right");
    await press("button", "Next");
  }
  memoryStorage.calls.length = 0;
  await restartApp("/study");
  expect(screen.getByText("Due today: 7")).toBeOnTheScreen();
  expect(memoryStorage.calls.filter(({ key }) => key?.includes("attempts"))).toEqual([]);
});

test("the review unlocks when its time comes while the hub is open", async () => {
  await renderWith("/study", { verbs: [dueItem("ktb-paal", "2027-03-08T12:10")] });
  expect(screen.getByText("Next review: today at 12:10")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start review" })).toBeDisabled();
  await settle(10 * 60_000);
  expect(screen.getByRole("button", { name: "Start review" })).toBeEnabled();
});

test("a synonym gets a second try, and a wrong final letter is explained", async () => {
  await renderWith("/session/write", { verbs: ["amr-paal", "zmn-hufal"] });
  typeAnswer("להגיד");
  await press("button", "Check");
  expect(screen.getByText(/another verb is meant/)).toBeOnTheScreen();
  for (const letter of "לומר") await press("button", letter);
  await press("button", "Check");
  await press("button", "Next");

  expect(screen.getByText("past tense, he")).toBeOnTheScreen();
  await press("button", "System keyboard");
  expect(screen.queryByLabelText("Hebrew keyboard")).toBeNull();
  typeAnswer("הוזמנ");
  await press("button", "Check");
  expect(screen.getByText(/Check the final letters/)).toBeOnTheScreen();
  expect(await loadAttempts()).toMatchObject([
    { correct: true, formId: null },
    { correct: false, formId: "zmn-hufal:past.3ms" },
  ]);
});

test("Identify shows vowel marks even when they are off, and takes three choices", async () => {
  await renderWith("/session/identify", { ...ONE_VERB, settings: { showVowels: false } });
  const { word, cell } = currentQuestion().target;
  expect(screen.getByTestId("prompt")).toHaveTextContent(word.text);
  await press("radio", "pa'al");
  await press("radio", CELL_FEATURES[cell!].tense);
  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
  await press("radio", pronounLabel(i18n.getFixedT("en", "grammar"), cell!));
  await press("button", "Check");
  expect(screen.getByText("Correct")).toBeOnTheScreen();
});

test("Listening plays and replays the word, which can be chosen or typed", async () => {
  await renderWith("/session/listen", ONE_VERB);
  const { audioKey } = currentQuestion().target.word;
  await press("button", "Play again");
  expect(fakeAudio.played).toEqual([audioKey, audioKey]);
  await chooseOption("right");
  await press("button", "Next");
  await press("tab", "Type");
  typeAnswer(currentQuestion().target.word.plain);
  await press("button", "Check");
  expect(await loadAttempts()).toMatchObject([{ correct: true }, { correct: true }]);
});

test("with no clips, the Listening tile is locked and says why", async () => {
  fakeAudio.isBundled = () => false;
  await renderWith("/study", ONE_VERB);
  expect(screen.getByRole("button", { name: /Your verbs have no clips/ })).toBeDisabled();
});

test("a failed save is shown during a session, and made good later", async () => {
  await renderWith("/session/heRu", ONE_VERB);
  memoryStorage.failWhen = ({ method }) => method === "set";
  await chooseOption("right");
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  memoryStorage.failWhen = null;
  await settle(5000);
  await restartApp("/study");
  expect(await loadAttempts()).toHaveLength(1);
  expect(itemOf("ktb-paal")).toMatchObject({ state: "review" });
});

test("changing the grade does not bring back a verb that was removed meanwhile", async () => {
  await renderWith("/session/review", ONE_VERB);
  await chooseOption("right");
  await act(() => Promise.resolve(removeFromStudyList("ktb-paal")));
  await press("radio", "Easy");
  expect(itemOf("ktb-paal")).toBeUndefined();
});

test("a verb that the dictionary lacks is not due, and stays in the data", async () => {
  await renderWith("/study", { verbs: [dueItem("gone", "2027-03-01T04:00"), "ktb-paal"] });
  expect(screen.getByText("Due today: 1")).toBeOnTheScreen();
  await press("button", "Start review");
  await chooseOption("right");
  await restartApp("/study");
  expect(screen.getByRole("button", { name: "Start review" })).toBeDisabled();
  expect((await readUserData()).data.studyItems).toHaveLength(2);
});

test("a new verb added while the clock ran ahead can be reviewed at once", async () => {
  const verbs = [makeItem("ktb-paal", { dueAt: "2030-01-01T12:00:00.000Z" })];
  await renderWith("/study", { verbs });
  expect(screen.getByRole("button", { name: "Start review" })).toBeEnabled();
});
