import { screen } from "@testing-library/react-native";
import { useSettings } from "@/lib/stores/settings";
import { notifications } from "../support/fake-notifications";
import { press, renderApp, restartApp, settle } from "../support/render-app";
import { chooseOption, itemOf, renderWith, typeAnswer } from "../support/study-app";

test("acceptance 6: an empty study list prompts to add verbs, and no session can start", async () => {
  const app = await renderApp("/study");
  expect(screen.getByText("Add verbs from the dictionary")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Start review|Write/ })).toBeNull();
  await press("button", "Open the dictionary");
  expect(app.getPathname()).toBe("/");

  const linked = await restartApp("/session/write");
  expect(linked.getPathname()).toBe("/study");
});

test("acceptance 7: Good on a new verb makes it due tomorrow, with an interval of 1 day", async () => {
  await renderWith("/study", { verbs: ["ktb-paal"], now: "2027-03-08T12:00" });
  expect(screen.getByText("Due today: 1")).toBeOnTheScreen();
  await press("button", "Start review");
  await chooseOption("right");
  await press("radio", "Good");
  await press("button", "Next");
  expect(screen.getByText("1 of 1")).toBeOnTheScreen();
  await press("button", "Done");
  expect(screen.getByText("Next review: tomorrow at 04:00")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start review" })).toBeDisabled();

  await restartApp("/progress");
  expect(new Date(itemOf("ktb-paal")!.dueAt)).toEqual(new Date("2027-03-09T04:00"));
  expect(screen.getByText("Review · due tomorrow")).toBeOnTheScreen();
  expect(screen.getByText("Interval 1 day · 100% correct")).toBeOnTheScreen();
});

test("acceptance 8: Write accepts vowel marks, and asks for Hebrew in place of Cyrillic", async () => {
  await renderWith("/study", { verbs: ["ktb-paal"] });
  await press("button", /^Write/);
  expect(screen.getByText("infinitive")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();

  typeAnswer("лихтов");
  await press("button", "Check");
  expect(screen.getByText("Type in Hebrew")).toBeOnTheScreen();
  expect(itemOf("ktb-paal")).toMatchObject({ state: "new" });

  typeAnswer("לִכְתֹּב");
  await press("button", "Check");
  expect(screen.getByText("Correct")).toBeOnTheScreen();
});

test("acceptance 9: with notifications denied, the toggle reverts and the app explains", async () => {
  notifications.permission = "denied";
  await renderWith("/settings", { verbs: ["ktb-paal"] });
  await press("switch", "Review reminders");
  expect(screen.getByText(/Open the phone's system settings/)).toBeOnTheScreen();
  await press("button", "Cancel");
  await settle(1000);
  expect(screen.getByRole("switch", { name: "Review reminders" })).not.toBeChecked();
  expect(useSettings.getState().remindersOn).toBe(false);
  expect(notifications.scheduled).toEqual([]);
});
