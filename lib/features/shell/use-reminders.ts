import { router } from "expo-router";
import { useEffect } from "react";
import { onReminderTap } from "@/lib/device/reminders";
import { keepRemindersScheduled } from "@/lib/stores/reminders";

function openHub(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/study");
}

export function useReminders(): void {
  useEffect(() => keepRemindersScheduled(), []);
  useEffect(() => onReminderTap(openHub), []);
}
