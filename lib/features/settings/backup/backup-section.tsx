import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import { startExport, startImport } from "./backup-actions";
import { BackupDialog } from "./backup-dialog";
import { showStep } from "./backup-steps";

export function BackupSection(): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <>
      <Section title={t("heading")}>
        <SettingRow
          label={t("export.label")}
          hint={t("export.hint")}
          onPress={() => void startExport()}
        />
        <SettingRow
          label={t("import.label")}
          hint={t("import.hint")}
          onPress={() => void startImport()}
        />
        <SettingRow
          label={t("reset.label")}
          tone="danger"
          onPress={() => showStep({ kind: "confirmReset" })}
        />
      </Section>
      <BackupDialog />
    </>
  );
}
