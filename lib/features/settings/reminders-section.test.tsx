import { act, fireEvent, screen } from "@testing-library/react-native";
import { resetProgress } from "@/lib/stores/backup";
import { RESCHEDULE_DELAY_MS } from "@/lib/stores/reminders";
import { notifications, tapReminder } from "@/tests/support/fake-notifications";
import { press, settle } from "@/tests/support/render-app";
import { dueItem } from "@/tests/support/study";
import { chooseOption, renderWith } from "@/tests/support/study-app";

const ON = { verbs: ["ktb-paal"], settings: { remindersOn: true } };

async function firstReminder() {
  await settle(RESCHEDULE_DELAY_MS);
  return notifications.scheduled[0]?.at;
}

test("the toggle and the time schedule reminders from the first day with something due", async () => {
  await renderWith("/settings", { verbs: [dueItem("ktb-paal", "2027-03-11T04:00")] });
  await press("switch", "Review reminders");
  expect(await firstReminder()).toEqual(new Date("2027-03-11T19:00"));

  await press("button", /^Reminder time/);
  const timestamp = new Date("2024-01-15T08:15").getTime();
  fireEvent(screen.getByTestId("time-picker"), "change", { nativeEvent: { timestamp } });
  await press("button", "OK");
  expect(await firstReminder()).toEqual(new Date("2027-03-11T08:15"));
  expect(notifications.scheduled).toHaveLength(30);

  await press("switch", "Review reminders");
  expect(await firstReminder()).toBeUndefined();
});

test("reminders are set at start, move after an answer, and go with the data", async () => {
  await renderWith("/session/review", ON);
  expect(await firstReminder()).toEqual(new Date("2027-03-08T19:00"));
  expect(notifications.scheduled[0]?.title).toBe("Time to review your verbs");
  await chooseOption("right");
  expect(await firstReminder()).toEqual(new Date("2027-03-09T19:00"));
  await act(resetProgress);
  expect(await firstReminder()).toBeUndefined();
});

test("a permission that was taken away turns the toggle off and says so", async () => {
  notifications.permission = "denied";
  await renderWith("/settings", ON);
  expect(await firstReminder()).toBeUndefined();
  expect(screen.getByRole("switch", { name: "Review reminders" })).not.toBeChecked();
  expect(screen.getByText(/Reminders are off/)).toBeOnTheScreen();
});

test("a failure to schedule is shown, and the next change tries again", async () => {
  notifications.broken = true;
  await renderWith("/settings", ON);
  await firstReminder();
  expect(screen.getByText("Reminders could not be set")).toBeOnTheScreen();
  notifications.broken = false;
  await press("switch", "Transcription");
  expect(await firstReminder()).toEqual(new Date("2027-03-08T19:00"));
});

test("a tapped reminder opens the hub, from a cold start and from a session", async () => {
  tapReminder();
  const app = await renderWith("/", ON);
  expect(app.getPathname()).toBe("/study");
  await press("button", "Start review");
  act(tapReminder);
  await settle();
  expect(app.getPathname()).toBe("/study");
});
