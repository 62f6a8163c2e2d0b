import { useCallback, useRef, useState, type RefCallback, type RefObject } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { TENSES, type Tense } from "@/lib/core/conjugation/grammar";

type AnchorName = "content" | "marked" | Tense;

/** Gives the `ref` for a view that the card scrolls to. All lie inside `content`. */
export type Anchor = (name: AnchorName) => RefCallback<View>;

/** By now the headword has scrolled out of sight. */
const HEADWORD_BOTTOM = 72;
/** A table is the one being read once its top is this far down the view. */
const READING_LINE = 0.4;
/** Where the marked cell comes to rest. It is above the reading line, so its tense is current. */
const MARKED_LINE = 0.3;

interface CardScroll {
  scrollView: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  anchor: Anchor;
  tense: Tense;
  jumpTo: (tense: Tense) => void;
  pastHeadword: boolean;
}

/** Follows the reader down the card, jumps between tenses, and opens at the marked cell. */
export function useCardScroll(): CardScroll {
  const scrollView = useRef<ScrollView>(null);
  const views = useRef(new Map<AnchorName, View | null>());
  const tops = useRef(new Map<Tense, number>());
  const heights = useRef({ view: 0, content: 0 });
  /** Where to scroll as soon as it has been laid out. */
  const destination = useRef<"marked" | Tense | null>("marked");
  /** Where the last jump ended. A short table cannot always reach the reading line. */
  const jumpedTo = useRef<number | null>(null);
  const [tense, setTense] = useState<Tense>("past");
  const [pastHeadword, setPastHeadword] = useState(false);

  const anchor = useCallback<Anchor>((name) => (view) => void views.current.set(name, view), []);

  function measure(name: AnchorName, onPlace: (top: number, height: number) => void): void {
    const content = views.current.get("content");
    if (!content) return;
    views.current.get(name)?.measureLayout(content, (_x, top, _w, height) => onPlace(top, height));
  }

  function scrollTo(y: number): void {
    scrollView.current?.scrollTo({ y, animated: false });
  }

  function reachDestination(): void {
    const name = destination.current;
    if (name === null) return;
    if (name === "marked") destination.current = null;
    measure(name, (top, height) => {
      const { view, content } = heights.current;
      if (name === "marked") {
        // A cell that is already in view leaves the header on the screen.
        if (top + height > view) scrollTo(top - view * MARKED_LINE);
      } else if (top + height <= content) {
        destination.current = null;
        scrollTo((jumpedTo.current = Math.min(top, content - view)));
      }
    });
  }

  // Measured afresh, since `onLayout` on the web misses a view that moves but keeps its size.
  function remeasure(change: Partial<typeof heights.current>): void {
    const { view, content } = Object.assign(heights.current, change);
    if (view === 0 || content === 0) return;
    for (const name of TENSES) measure(name, (top) => tops.current.set(name, top));
    reachDestination();
  }

  function jumpTo(target: Tense): void {
    setTense(target);
    destination.current = target;
    reachDestination();
  }

  function follow(offset: number): void {
    setPastHeadword(offset > HEADWORD_BOTTOM);
    if (jumpedTo.current !== null && Math.abs(offset - jumpedTo.current) < 2) return;
    jumpedTo.current = null;
    const line = offset + heights.current.view * READING_LINE;
    const passed = TENSES.filter((name) => (tops.current.get(name) ?? Infinity) <= line);
    setTense(passed[passed.length - 1] ?? "past");
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => follow(nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => remeasure({ view: nativeEvent.layout.height }),
    onContentSizeChange: (_width, content) => remeasure({ content }),
  };
  return { scrollView, scrollProps, anchor, tense, jumpTo, pastHeadword };
}
