import { Platform } from "react-native";
import { notifications } from "@/tests/support/fake-notifications";
import { askReminderPermission, hasReminderPermission } from "./reminders";

const TEXT = { channel: "Reminders", title: "Review", body: "Verbs are due" };

test("on Android, a channel that is switched off counts as a refusal", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  expect(await hasReminderPermission()).toBe(true);
  notifications.channelOff = true;
  expect(await hasReminderPermission()).toBe(false);
  expect(await askReminderPermission(TEXT)).toBe(false);
});
