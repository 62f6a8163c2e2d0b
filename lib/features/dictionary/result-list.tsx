import { useScrollToTop } from "expo-router";
import { memo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, VirtualizedList } from "react-native";
import { renderListScroller } from "@/lib/components/list-scroller";
import { useTextRoom } from "@/lib/components/text-room";
import { verbRowHeight } from "@/lib/components/verb-row";
import type { SearchResult } from "@/lib/core/search/types";
import { ResultRow } from "./result-row";

interface ResultListProps {
  result: SearchResult;
  /** No row has a match to explain, so all are of one height and none needs measuring. */
  browsing: boolean;
}

/** Its items are row numbers: a row is built only when it is about to be seen. */
export const ResultList = memo(function ResultList({
  result,
  browsing,
}: ResultListProps): ReactElement {
  const { t } = useTranslation("dictionary");
  const { t: grammar } = useTranslation("grammar");
  const list = useRef<VirtualizedList<number>>(null);
  useScrollToTop(list);
  const { fontScale, cramped } = useTextRoom();
  const height = browsing && !cramped ? verbRowHeight(fontScale) : undefined;
  return (
    <VirtualizedList<number>
      ref={list}
      testID="results"
      data={result}
      getItemCount={() => result.count}
      getItem={(_, index) => index}
      keyExtractor={(index) => result.idAt(index)}
      renderItem={({ index }) => (
        <ResultRow row={result.rowAt(index)} height={height} t={t} grammar={grammar} />
      )}
      renderScrollComponent={renderListScroller}
      getItemLayout={
        height === undefined
          ? undefined
          : (_, index) => ({ index, length: height, offset: height * index })
      }
      initialNumToRender={browsing ? 12 : 8}
      windowSize={browsing ? 7 : 3}
      // A keystroke or a frame waits for the batch that is being drawn.
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={browsing ? 16 : 50}
      keyboardShouldPersistTaps="handled"
      // Not `keyboardDismissMode`, which on the web takes the focus away at any scroll.
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
});
