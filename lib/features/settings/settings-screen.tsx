import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";
import { AboutSection } from "./about-section";
import { AppearanceSection } from "./appearance-section";
import { AudioSection } from "./audio/audio-section";
import { BackupSection } from "./backup/backup-section";
import { ReadingSection } from "./reading-section";
import { RemindersSection } from "./reminders-section";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("title")} scroll>
      <AppearanceSection />
      <ReadingSection />
      <AudioSection />
      <RemindersSection />
      <BackupSection />
      <AboutSection />
    </Screen>
  );
}
