import { router } from "expo-router";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { VerbRow } from "@/lib/components/verb-row";
import { cardParams } from "@/lib/core/dictionary/card-target";
import type { SearchRow } from "@/lib/core/search/types";
import { useSettings, useTheme } from "@/lib/stores/settings";
import { matchRemark, readingLines, readingsOf } from "./explain-match";

function openCard({ verb, match }: SearchRow): void {
  Keyboard.dismiss();
  const target = cardParams(readingsOf(match).map(({ place }) => place));
  router.navigate({ pathname: "/verb/[id]", params: { id: verb.id, ...target } });
}

interface ResultRowProps {
  row: SearchRow;
  /** Without it the row is as tall as its text. */
  height: number | undefined;
  /** The list's own, since `useTranslation` is too slow to call in every row. */
  t: TFunction<"dictionary">;
  grammar: TFunction<"grammar">;
}

export const ResultRow = memo(function ResultRow({
  row,
  height,
  t,
  grammar,
}: ResultRowProps): ReactElement {
  const theme = useTheme();
  const showVowels = useSettings((settings) => settings.showVowels);
  return (
    <VerbRow
      testID="result"
      verb={row.verb}
      showVowels={showVowels}
      remark={matchRemark(t, row.match)}
      warning={row.match?.approximate ? t("match.approximate") : null}
      onPress={() => openCard(row)}
      style={[styles.row, theme.border.divider, { height }]}
    >
      {readingLines(grammar, row.match).map((line, index) => (
        <MixedText key={index} variant="caption" tone="accent" style={styles.reading}>
          {line}
        </MixedText>
      ))}
    </VerbRow>
  );
});

const styles = StyleSheet.create({
  reading: { lineHeight: 26 },
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
});
