import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { RootText } from "@/lib/components/root-text";
import { Section } from "@/lib/components/section";
import { SpeakerButton } from "@/lib/components/speaker-button";
import { Text } from "@/lib/components/text";
import type { Slot } from "@/lib/core/conjugation/pattern";
import type { Verb } from "@/lib/core/dictionary/types";
import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { workedExample } from "@/lib/core/lessons/worked-example";
import { SPACE } from "@/lib/theme/metrics";
import { MarkedWord } from "./marked-word";
import { StepBlock } from "./step-block";

function Reading({ word }: { word: WrittenWord }): ReactElement {
  const { t } = useTranslation("education");
  return (
    <View style={styles.reading}>
      <View style={styles.spellings}>
        <Text variant="label">{word.transcription}</Text>
        <MixedText variant="caption" tone="muted">
          {t("example.plain", { word: word.plain })}
        </MixedText>
      </View>
      <SpeakerButton word={word} />
    </View>
  );
}

/** The numbered steps, from the root to the finished form. */
export function ExampleSteps({ verb, slot }: { verb: Verb; slot: Slot }): ReactElement {
  const { t } = useTranslation("education");
  const { openingRu, steps, result } = useMemo(() => workedExample(verb, slot), [verb, slot]);
  return (
    <Section>
      {steps.length > 1 && (
        <Text variant="caption" tone="muted" style={styles.notice}>
          {t("example.drafts")}
        </Text>
      )}
      <StepBlock
        testID="example-step"
        heading={t("example.step", { number: 1 })}
        caption={t("example.root")}
        word={<RootText root={verb.root} size="table" tone="text" />}
        explanation={openingRu}
      />
      {steps.map(({ rule, letters, explanationRu }, index) => {
        const finished = index === steps.length - 1;
        return (
          <StepBlock
            key={rule}
            testID="example-step"
            heading={t("example.step", { number: index + 2 })}
            caption={t(finished ? "example.result" : "example.draft")}
            word={<MarkedWord letters={letters} tone={finished ? "text" : "muted"} />}
            explanation={explanationRu}
          >
            {finished && <Reading word={result} />}
          </StepBlock>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingVertical: 12 },
  reading: { flexDirection: "row", alignItems: "center", paddingTop: SPACE.xs },
  spellings: { flex: 1 },
});
