import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Icon } from "@/lib/components/icons";
import { MixedText } from "@/lib/components/mixed-text";
import { Pressable } from "@/lib/components/pressable";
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

export function ChoiceTiles({ exercise, target, options, answer }: ChoiceTilesProps): ReactElement {
  const { t } = useTranslation("study");
  const theme = useTheme();
  const inRussian = exercise === "heRu";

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
          inRussian ? styles.wide : styles.half,
          theme.fill[look?.ground ?? "surface"],
        ]}
      >
        {inRussian ? (
          <MixedText style={styles.gloss}>{glossOf(option.verb)}</MixedText>
        ) : (
          <HebrewWord word={option.word} size="table" align="center" highlight={false} />
        )}
        {look && (
          <View style={styles.mark}>
            <Icon name={look.icon} tone={look.tone} size={20} />
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label={t("session.options")} style={styles.tiles}>
      {options.map(tile)}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: { flexGrow: 1, paddingVertical: SPACE.sm, borderRadius: RADIUS },
  wide: { flexBasis: "100%", minHeight: 64, paddingHorizontal: SPACE.lg + SPACE.xs },
  half: { flexBasis: "45%", minHeight: 104, paddingHorizontal: SPACE.xs },
  gloss: { textAlign: "center" },
  mark: { position: "absolute", top: SPACE.xs, right: SPACE.xs },
});
