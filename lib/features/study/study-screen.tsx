import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";

export function StudyScreen(): ReactElement {
  const { t } = useTranslation("study");
  return <Screen title={t("title")} />;
}
