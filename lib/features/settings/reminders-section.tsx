import { openSettings } from "expo-linking";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, Dialog } from "@/lib/components/dialog";
import { Section } from "@/lib/components/section";
import { SettingRow, SwitchRow } from "@/lib/components/setting-row";
import { logError } from "@/lib/device/log";
import { REMINDERS_AVAILABLE } from "@/lib/device/reminders";
import { enableReminders } from "@/lib/stores/reminders";
import { updateSettings, useSettings } from "@/lib/stores/settings";
import { TimePicker } from "./time-picker";

type Step = "idle" | "asking" | "refused" | "pickingTime";

export function RemindersSection(): ReactElement {
  const { t } = useTranslation("study");
  const on = useSettings((settings) => settings.remindersOn);
  const time = useSettings((settings) => settings.reminderTime);
  const [step, setStep] = useState<Step>("idle");

  async function toggle(wanted: boolean): Promise<void> {
    if (!wanted) return updateSettings({ remindersOn: false });
    setStep("asking");
    setStep((await enableReminders()) === "refused" ? "refused" : "idle");
  }

  function setTime(reminderTime: string | null): void {
    setStep("idle");
    if (reminderTime !== null) updateSettings({ reminderTime });
  }

  return (
    <>
      <Section title={t("reminders.heading")}>
        <SwitchRow
          label={t("reminders.toggle")}
          hint={t(REMINDERS_AVAILABLE ? "reminders.hint" : "reminders.needPhone")}
          value={REMINDERS_AVAILABLE && (on || step === "asking")}
          onChange={(wanted) => void toggle(wanted)}
        />
        <SettingRow
          label={t("reminders.time")}
          value={time}
          disabled={!REMINDERS_AVAILABLE}
          onPress={() => setStep("pickingTime")}
        />
      </Section>
      {step === "pickingTime" && (
        <TimePicker title={t("reminders.time")} time={time} onDone={setTime} />
      )}
      {REMINDERS_AVAILABLE ? (
        <ConfirmDialog
          visible={step === "refused"}
          title={t("reminders.refusedTitle")}
          message={t("reminders.refused")}
          confirmTitle={t("reminders.openSettings")}
          onConfirm={() => void openSettings().catch((error) => logError("Settings", error))}
          onClose={() => setStep("idle")}
        />
      ) : (
        <Dialog
          visible={step === "refused"}
          title={t("reminders.needPhone")}
          message={t("reminders.notInBrowser")}
          actions={[{ title: t("ok", { ns: "common" }), onPress: () => setStep("idle") }]}
          onClose={() => setStep("idle")}
        />
      )}
    </>
  );
}
