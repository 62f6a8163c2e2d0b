import { router, useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/lib/components/empty-state";
import { Screen } from "@/lib/components/screen";
import { readCardParams } from "@/lib/core/dictionary/card-target";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { VerbCard } from "./verb-card";

export function VerbScreen(): ReactElement {
  const { t } = useTranslation(["verb", "common"]);
  const { id, cell, derived } = useLocalSearchParams<{
    id: string;
    cell?: string;
    derived?: string;
  }>();
  const verb = useMemo(() => dictionary.getVerb(id), [id]);
  const target = useMemo(() => readCardParams({ cell, derived }), [cell, derived]);
  if (verb) return <VerbCard key={[id, cell, derived].join()} verb={verb} target={target} />;
  return (
    <Screen back scroll>
      <EmptyState
        icon="notFound"
        title={t("unknown.title")}
        hint={t("common:notFound.hint")}
        action={{ title: t("common:notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
