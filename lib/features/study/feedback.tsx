import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Icon } from "@/lib/components/icons";
import { MixedText } from "@/lib/components/mixed-text";
import { SpeakerButton } from "@/lib/components/speaker-button";
import { TapShield } from "@/lib/components/tap-shield";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import type { Result } from "@/lib/core/exercises/session";
import { glossOf } from "@/lib/core/exercises/targets";
import { useSettings, useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { GradePicker } from "./grade-picker";
import { formLabel } from "./labels";
import { goToNextQuestion } from "./session-store";
import { VERDICT_LOOKS } from "./verdict-looks";

/** Right or wrong, the right answer, the self-grade of a review item, and Next. */
export function Feedback({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation("study");
  const { t: grammar } = useTranslation("grammar");
  const theme = useTheme();
  const { cramped } = useTextRoom();
  const showTranscription = useSettings((settings) => settings.showTranscription);
  const { question, answer, outcome, attempt } = result;
  const { verb, word } = question.target;
  const verdict = attempt.correct ? "correct" : "wrong";
  const look = VERDICT_LOOKS[verdict];
  const heading = t(`feedback.${verdict}`);
  const grades = attempt.grade && <GradePicker grade={attempt.grade} />;

  useEffect(() => AccessibilityInfo.announceForAccessibility(heading), [heading]);

  return (
    <View testID="feedback" style={[styles.sheet, theme.fill[look.ground]]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Icon name={look.icon} tone={look.tone} />
          <Text role="alert" variant="subtitle" tone={look.tone}>
            {heading}
          </Text>
        </View>
        <View style={[styles.row, styles.spread]}>
          <Text tone="muted" style={styles.transcription}>
            {showTranscription && word.transcription}
          </Text>
          <View style={styles.row}>
            <HebrewWord
              word={word}
              size={32}
              showVowels={question.exercise === "identify" || undefined}
              style={styles.word}
            />
            <SpeakerButton word={word} />
          </View>
        </View>
        <MixedText variant="label">{glossOf(verb)}</MixedText>
        <Text variant="caption" tone="muted">
          {`${formLabel(grammar, question.target)} · ${grammar(`binyan.${verb.binyan}`)}`}
        </Text>
        {answer.kind === "typed" && !attempt.correct && (
          <MixedText tone="muted">{t("feedback.yourAnswer", { text: answer.text })}</MixedText>
        )}
        {outcome === "finalLetter" && <MixedText>{t("feedback.finalLetter")}</MixedText>}
        {cramped && <View style={styles.scrolledGrades}>{grades}</View>}
      </ScrollView>
      {!cramped && grades}
      <Button title={t("feedback.next")} onPress={goToNextQuestion} />
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: "70%",
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  content: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  spread: { flexWrap: "wrap", justifyContent: "space-between" },
  scrolledGrades: { marginTop: SPACE.sm, marginHorizontal: -SPACE.sm },
  transcription: { flexShrink: 1 },
  word: { flexShrink: 1 },
});
