import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import { APP_VERSION } from "@/lib/device/app-info";

export function AboutSection(): ReactElement {
  const { t } = useTranslation(["settings", "licences"]);
  return (
    <Section title={t("about.heading")}>
      <SettingRow label={t("about.version")} value={APP_VERSION} />
      <SettingRow label={t("licences:title")} onPress={() => router.push("/licences")} />
    </Section>
  );
}
