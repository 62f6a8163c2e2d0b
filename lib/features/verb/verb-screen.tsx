import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MissingPage } from "@/lib/components/missing-page";
import { readCardParams } from "@/lib/core/dictionary/card-target";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { VerbCard } from "./verb-card";

export function VerbScreen(): ReactElement {
  const { t } = useTranslation("verb");
  const { id, cell, derived } = useLocalSearchParams<{
    id: string;
    cell?: string;
    derived?: string;
  }>();
  const verb = useMemo(() => dictionary.getVerb(id), [id]);
  const target = useMemo(() => readCardParams({ cell, derived }), [cell, derived]);
  if (verb) return <VerbCard key={[id, cell, derived].join()} verb={verb} target={target} />;
  return <MissingPage title={t("unknown.title")} />;
}
