import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";

export function EmptyStudyList(): ReactElement {
  const { t } = useTranslation("study");
  return (
    <EmptyState
      icon="listAdd"
      title={t("empty.title")}
      hint={t("empty.hint")}
      action={{ title: t("empty.action"), onPress: () => router.navigate("/") }}
    />
  );
}
