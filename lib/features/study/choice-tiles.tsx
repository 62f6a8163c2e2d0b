import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Icon } from "@/lib/components/icons";
import { MixedText } from "@/lib/components/mixed-text";
import { Pressable } from "@/lib/components/pressable";
import { useTextRoom } from "@/lib/components/text-room";
import { glossOf } from "@/lib/core/exercises/targets";
import type { Answer, ChoiceExercise, Target } from "@/lib/core/exercises/types";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { VERDICT_LOOKS } from "./verdict-looks";
import { submitAnswer } from "./session-store";

interface ChoiceTilesProps {
  exercise: ChoiceExercise;
  target: Target;
  options: readonly Target[];
  answer: Answer | undefined;
}

/** Generous widths of a letter, in points, by which a tile tells that no word would break. */
const LETTER_WIDTH = { russian: 9.5, hebrew: 16 } as const;
const BORDER = 2;
const TILE_INSET = 2 * (SPACE.xs + BORDER);

function wordWidths({ verb, word }: Target, inRussian: boolean): number[] {
  if (!inRussian) return [word.plain.length * LETTER_WIDTH.hebrew];
  return glossOf(verb)
    .split(" ")
    .map(({ length }) => length * LETTER_WIDTH.russian);
}

/** Two by two, or one under another where a word is too long for that. They fill the room left. */
export function ChoiceTiles({ exercise, target, options, answer }: ChoiceTilesProps): ReactElement {
  const { t } = useTranslation("study");
  const theme = useTheme();
  const { width, fontScale } = useTextRoom();
  const inRussian = exercise === "heRu";
  const longestWord = Math.max(...options.flatMap((option) => wordWidths(option, inRussian)));
  const inPairs = 2 * (longestWord * fontScale + TILE_INSET) + 3 * SPACE.sm <= width;
  const rows = inPairs ? [options.slice(0, 2), options.slice(2)] : options.map((it) => [it]);

  function tile(option: Target, index: number): ReactElement {
    const chosen = answer?.kind === "option" && answer.option === option;
    const right = answer !== undefined && option === target;
    const look = right || chosen ? VERDICT_LOOKS[right ? "correct" : "wrong"] : null;
    return (
      <Pressable
        key={index}
        testID="option"
        disabled={answer !== undefined}
        onPress={() => submitAnswer({ kind: "option", option })}
        style={[
          styles.tile,
          theme.fill[look?.ground ?? "surface"],
          theme.border[look?.tone ?? "surface"],
        ]}
      >
        {inRussian ? (
          <MixedText style={styles.gloss}>{glossOf(option.verb)}</MixedText>
        ) : (
          <HebrewWord word={option.word} size="table" align="center" highlight={false} />
        )}
        {look && (
          <View style={styles.mark}>
            <Icon name={look.icon} tone={look.tone} size={18} />
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label={t("session.options")} style={styles.tiles}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(tile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 3, gap: SPACE.sm },
  row: { flexGrow: 1, flexDirection: "row", gap: SPACE.sm },
  tile: {
    flex: 1,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 12,
    borderWidth: BORDER,
    borderRadius: RADIUS,
  },
  gloss: { textAlign: "center" },
  mark: { position: "absolute", top: 0, right: 0 },
});
