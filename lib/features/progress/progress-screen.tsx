import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation("progress");
  return <Screen title={t("title")} />;
}
