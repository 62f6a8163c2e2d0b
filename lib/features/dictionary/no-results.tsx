import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "@/lib/components/empty-state";
import { MAX_QUERY_LENGTH } from "@/lib/core/search/types";
import { useStudyList } from "@/lib/stores/study-list";
import type { Search } from "./use-search";

function otherLanguage(query: string): "tryRussian" | "tryHebrew" | "tryEither" {
  if (/[א-ת\uFB1D-\uFB4F]/.test(query)) return "tryRussian";
  return /[а-яё]/i.test(query) ? "tryHebrew" : "tryEither";
}

function Explanation({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation("dictionary");
  const listIsEmpty = useStudyList(({ items }) => items.size === 0);
  const { status, hiddenCount } = search.result;
  if (status === "tooLong") {
    const hint = t("tooLong.hint", { max: MAX_QUERY_LENGTH });
    return <EmptyState icon="error" title={t("tooLong.title")} hint={hint} />;
  }
  if (hiddenCount === 0) {
    const hint = t(`nothing.${otherLanguage(search.query)}`);
    return <EmptyState icon="search" title={t("nothing.title")} hint={hint} />;
  }
  const action = { title: t("filters.clear"), onPress: search.clearFilters };
  if (search.browsing && search.filters.inMyList && listIsEmpty) {
    const text = { title: t("emptyList.title"), hint: t("emptyList.hint") };
    return <EmptyState icon="listAdd" {...text} action={action} />;
  }
  const title = t("filters.hidden", { count: hiddenCount });
  return <EmptyState icon="search" title={title} action={action} />;
}

/** Why the list is empty, and what to do next. It scrolls, since a keyboard leaves little room. */
export function NoResults({ search }: { search: Search }): ReactElement {
  return (
    <ScrollView
      aria-live="polite"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Explanation search={search} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
