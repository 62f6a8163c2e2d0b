import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";

export function EducationScreen(): ReactElement {
  const { t } = useTranslation("education");
  return <Screen title={t("title")} />;
}
