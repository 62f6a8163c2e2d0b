import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation("dictionary");
  return <Screen title={t("title")} />;
}
