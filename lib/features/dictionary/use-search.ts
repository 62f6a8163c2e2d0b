import { useMemo, useState } from "react";
import type { Binyan } from "@/lib/core/conjugation/grammar";
import { cleanTyped } from "@/lib/core/hebrew/typed-text";
import type { ListOrder, SearchResult } from "@/lib/core/search/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { useStudyList } from "@/lib/stores/study-list";

export interface Filters {
  binyanim: readonly Binyan[];
  inMyList: boolean;
}

const NO_FILTERS: Filters = { binyanim: [], inMyList: false };

export interface Search {
  query: string;
  setQuery: (query: string) => void;
  filters: Filters;
  setFilters: (filters: Filters) => void;
  clearFilters: () => void;
  order: ListOrder;
  setOrder: (order: ListOrder) => void;
  /** Nothing is typed, so the result is the whole dictionary, filtered and in `order`. */
  browsing: boolean;
  result: SearchResult;
  /** Changes with what was asked, but not when the study list does. */
  key: string;
}

/** The result is worked out in the same render as the query, so it is never stale. */
export function useSearch(): Search {
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  const [order, setOrder] = useState<ListOrder>("alphabetical");
  const listed = useStudyList(({ items }) => (filters.inMyList ? items : undefined));
  const ids = useMemo(() => listed && new Set(listed.keys()), [listed]);
  const result = useMemo(
    () => dictionary.search(query, { binyanim: filters.binyanim, ids, order }),
    [query, filters.binyanim, ids, order],
  );
  return {
    query,
    setQuery,
    filters,
    setFilters,
    clearFilters: () => setFilters(NO_FILTERS),
    order,
    setOrder,
    browsing: result.count > 0 ? result.rowAt(0).match === null : cleanTyped(query) === "",
    result,
    key: JSON.stringify([query, filters, order]),
  };
}
