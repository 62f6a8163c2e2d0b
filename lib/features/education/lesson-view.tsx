import { useMemo, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { Screen } from "@/lib/components/screen";
import type { Slot } from "@/lib/core/conjugation/pattern";
import type { Verb } from "@/lib/core/dictionary/types";
import { openingSlot, slotsOf } from "@/lib/core/lessons/lesson-verbs";
import type { Lesson } from "@/lib/core/lessons/types";
import { SPACE } from "@/lib/theme/metrics";
import { ExampleChoices } from "./example-choices";
import { ExampleLinks } from "./example-links";
import { ExampleSteps } from "./example-steps";
import { LessonPattern } from "./lesson-pattern";

interface LessonViewProps {
  lesson: Lesson;
  verb: Verb;
  onVerb: (id: string) => void;
  /** Opens scrolled to the worked example, for someone who came to see this verb built. */
  startAtExample: boolean;
}

export function LessonView({
  lesson,
  verb,
  onVerb,
  startAtExample,
}: LessonViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const scrollPending = useRef(startAtExample);
  const [chosen, setChosen] = useState<Slot | null>(null);
  const slot = useMemo(
    () => (chosen && slotsOf(verb).includes(chosen) ? chosen : openingSlot(lesson, verb)),
    [lesson, verb, chosen],
  );

  function showExample({ nativeEvent }: LayoutChangeEvent): void {
    if (scrollPending.current)
      scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    scrollPending.current = false;
  }

  const example = { lesson, verb, slot };
  return (
    <Screen title={lesson.title} back>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LessonPattern lesson={lesson} />
        <View onLayout={showExample} style={styles.example}>
          <ExampleChoices {...example} onVerb={onVerb} onSlot={setChosen} />
          <ExampleSteps verb={verb} slot={slot} />
          <ExampleLinks {...example} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.sm },
  example: { gap: SPACE.sm },
});
