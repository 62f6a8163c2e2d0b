import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { MixedText } from "@/lib/components/mixed-text";
import { SegmentedTabs } from "@/lib/components/segmented-tabs";
import { SpeakerButton } from "@/lib/components/speaker-button";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import { glossOf } from "@/lib/core/exercises/targets";
import type { Question } from "@/lib/core/exercises/types";
import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { playWord, stopAudio } from "@/lib/stores/audio";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { targetLabel } from "./labels";
import { useSession } from "./session-store";

function Sound({ word }: { word: WrittenWord }): ReactElement {
  const { t } = useTranslation("study");
  const theme = useTheme();
  useEffect(() => {
    void playWord(word);
    return stopAudio;
  }, [word]);
  return (
    <SpeakerButton
      word={word}
      label={t("session.replay")}
      size={40}
      style={[styles.replay, theme.fill.surface]}
    />
  );
}

function ListeningMode(): ReactElement {
  const { t } = useTranslation("study");
  const types = useSession((state) => state.typesWhatIsHeard);
  return (
    <SegmentedTabs
      label={t("session.answerBy")}
      options={[
        { value: "choose", label: t("session.choose") },
        { value: "type", label: t("session.type") },
      ]}
      value={types ? "type" : "choose"}
      onChange={(mode) => useSession.setState({ typesWhatIsHeard: mode === "type" })}
    />
  );
}

function Subject({ question: { exercise, target } }: { question: Question }): ReactElement {
  const { t } = useTranslation("grammar");
  const { cramped } = useTextRoom();
  if (exercise === "listen") return <Sound word={target.word} />;
  if (exercise === "heRu" || exercise === "identify") {
    return (
      <HebrewWord
        testID="prompt"
        word={target.word}
        size="headword"
        align="center"
        highlight={false}
        showVowels={exercise === "identify" || undefined}
      />
    );
  }
  return (
    <>
      <MixedText testID="prompt" variant={cramped ? "label" : "title"} style={styles.text}>
        {glossOf(target.verb)}
      </MixedText>
      <Text variant="label" tone="accent" style={styles.text}>
        {targetLabel(t, target)}
      </Text>
    </>
  );
}

interface PromptProps {
  question: Question;
  answered: boolean;
}

export function Prompt({ question, answered }: PromptProps): ReactElement {
  const { t } = useTranslation("study");
  return (
    <>
      <View style={[styles.prompt, question.exercise !== "identify" && styles.spacious]}>
        <Text variant="caption" tone="muted" style={styles.text}>
          {t(`session.task.${question.exercise}`)}
        </Text>
        <Subject question={question} />
      </View>
      {question.exercise === "listen" && !answered && <ListeningMode />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { justifyContent: "center", gap: SPACE.sm, padding: SPACE.sm },
  // Not above chips, which would move under the finger as their rows come and go.
  spacious: { flexGrow: 2 },
  text: { textAlign: "center" },
  replay: { alignSelf: "center", width: 120, height: 72, borderRadius: RADIUS },
});
