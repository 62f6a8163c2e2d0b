import type { ReactElement } from "react";
import { Screen } from "@/lib/components/screen";
import { NoResults } from "./no-results";
import { ResultList } from "./result-list";
import { ResultSummary } from "./result-summary";
import { SearchDock } from "./search-dock";
import { useSearch } from "./use-search";

export function DictionaryScreen(): ReactElement {
  const search = useSearch();
  return (
    <Screen footer={<SearchDock search={search} />}>
      {search.result.count === 0 ? (
        <NoResults search={search} />
      ) : (
        <>
          <ResultSummary search={search} />
          {/* A new list starts at the top, and draws only its first rows. */}
          <ResultList key={search.key} result={search.result} browsing={search.browsing} />
        </>
      )}
    </Screen>
  );
}
