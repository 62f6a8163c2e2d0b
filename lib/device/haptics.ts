import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { logError } from "./log";

export function vibrateForAnswer(correct: boolean): void {
  const type = correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  notificationAsync(type).catch((error: unknown) => logError("Haptics", error));
}
