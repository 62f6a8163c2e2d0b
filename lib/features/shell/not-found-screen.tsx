import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/lib/components/empty-state";
import { Screen } from "@/lib/components/screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back scroll>
      <EmptyState
        icon="notFound"
        title={t("notFound.title")}
        hint={t("notFound.hint")}
        action={{ title: t("notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
