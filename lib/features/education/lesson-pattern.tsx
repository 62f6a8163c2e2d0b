import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { formatRoot } from "@/lib/components/root-text";
import { Section } from "@/lib/components/section";
import type { Lesson } from "@/lib/core/lessons/types";
import { SPACE } from "@/lib/theme/metrics";
import { MarkedWord } from "./marked-word";
import { StepBlock } from "./step-block";

/** The part of a lesson that is the same for every verb. */
export const LessonPattern = memo(function LessonPattern({
  lesson,
}: {
  lesson: Lesson;
}): ReactElement {
  const { t } = useTranslation("education");
  return (
    <>
      <Section>
        <View style={styles.text}>
          {lesson.introduction.split("\n").map((paragraph) => (
            <MixedText key={paragraph} style={styles.paragraph}>
              {paragraph}
            </MixedText>
          ))}
        </View>
      </Section>
      <Section title={t("pattern.title")}>
        <MixedText variant="caption" tone="muted" style={styles.text}>
          {t("pattern.key")}
        </MixedText>
        {lesson.steps.map((step, index) => (
          <StepBlock
            key={index}
            testID="pattern-step"
            heading={step.heading}
            caption={`${formatRoot(step.root)} · ${step.transcription}`}
            word={<MarkedWord letters={step.letters} />}
            explanation={step.explanationRu}
          />
        ))}
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.md, paddingVertical: 12, gap: SPACE.sm },
  paragraph: { lineHeight: 27 },
});
