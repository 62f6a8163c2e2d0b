import { act, fireEvent, screen } from "@testing-library/react-native";
import { Swipeable } from "react-native-gesture-handler";
import { loadAttempts } from "@/lib/stores/attempts";
import { resetProgress } from "@/lib/stores/backup";
import { makeAttempt } from "@/tests/support/attempts";
import { press, settle } from "@/tests/support/render-app";
import { dueItem } from "@/tests/support/study";
import { chooseOption, itemOf, renderWith } from "@/tests/support/study-app";

const ITEM = dueItem("ktb-paal", "2027-03-26T04:00", 22);
const at = new Date("2027-03-07T18:30").toISOString();
const SAVED = {
  verbs: [ITEM],
  attempts: [
    makeAttempt(0, { at, sessionId: "a" }),
    makeAttempt(1, { at, sessionId: "b", correct: false }),
    makeAttempt(2, { at, sessionId: "b", exercise: "write" }),
  ],
};

const rowOf = (name: RegExp) => screen.getByRole("row", { name });

test("shows each verb's schedule and statistics", async () => {
  await renderWith("/progress", SAVED);
  expect(screen.getByText("Review · due March 26")).toBeOnTheScreen();
  await press("button", /Interval 22 days · 67% correct/);
  for (const figure of ["3", "2", "yesterday at 18:30", "22 days"]) {
    expect(screen.getAllByText(figure).length).toBeGreaterThan(0);
  }
});

test("shows each exercise's sessions and accuracy, and charts all or one", async () => {
  await renderWith("/progress", SAVED);
  expect(rowOf(/^Hebrew → Russian/)).toHaveTextContent("Hebrew → Russian250%");
  expect(screen.getByRole("img", { name: /yesterday: 2 of 3 correct/ })).toBeOnTheScreen();
  await press("button", /^Exercise/);
  await press("radio", "Write");
  expect(screen.getByRole("img", { name: /yesterday: 1 of 1 correct/ })).toBeOnTheScreen();
});

test("a swipe removes a verb and keeps its attempts, and Undo brings back its schedule", async () => {
  await renderWith("/progress", SAVED);
  fireEvent(screen.UNSAFE_getByType(Swipeable), "swipeableWillOpen", "right");
  await settle();
  expect(screen.getByText("Add verbs from the dictionary")).toBeOnTheScreen();
  expect(await loadAttempts()).toHaveLength(3);
  expect(rowOf(/^Write/)).toHaveTextContent("Write1100%");
  await press("button", "Undo");
  expect(itemOf("ktb-paal")).toEqual(ITEM);
});

test("a verb can be removed with no gesture", async () => {
  await renderWith("/progress", SAVED);
  await press("button", /Interval 22 days/);
  await press("button", "Remove from list");
  expect(itemOf("ktb-paal")).toBeUndefined();
});

test("the figures follow new answers, a changed grade counting once, and a reset", async () => {
  await renderWith("/progress", { ...SAVED, verbs: ["ktb-paal"] });
  await press("tab", "Study");
  await press("button", "Start review");
  await chooseOption("right");
  await press("radio", "Easy");
  await press("button", "Back");
  await press("tab", "Progress");
  expect(screen.getByText("Interval 4 days · 75% correct")).toBeOnTheScreen();

  await act(resetProgress);
  await settle();
  expect(screen.getByText(/Statistics appear after your first session/)).toBeOnTheScreen();
});
