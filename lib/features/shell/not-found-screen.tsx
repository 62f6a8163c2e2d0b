import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MissingPage } from "@/lib/components/missing-page";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return <MissingPage title={t("notFound.title")} />;
}
