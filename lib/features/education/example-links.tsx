import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/lib/components/section";
import type { Slot } from "@/lib/core/conjugation/pattern";
import type { Verb } from "@/lib/core/dictionary/types";
import { lessonIdFor } from "@/lib/core/lessons/lesson-id";
import type { Lesson } from "@/lib/core/lessons/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { LinkRow } from "./link-row";

interface ExampleLinksProps {
  lesson: Lesson;
  verb: Verb;
  slot: Slot;
}

/** The verb's card, and its other lessons: on its binyan and on its kind of root. */
export function ExampleLinks({ lesson, verb, slot }: ExampleLinksProps): ReactElement {
  const { t } = useTranslation("education");
  const ofVerb = [verb.binyan, lessonIdFor(verb)];
  const others = dictionary
    .getLessons()
    .filter(({ id }) => id !== lesson.id && ofVerb.includes(id));
  const card = slot === "infinitive" ? { id: verb.id } : { id: verb.id, cell: slot };
  return (
    <Section>
      <LinkRow
        title={t("example.openCard")}
        onPress={() => router.push({ pathname: "/verb/[id]", params: card })}
      />
      {others.map(({ id, title }) => (
        <LinkRow
          key={id}
          title={t("example.seeAlso", { title })}
          onPress={() => router.push({ pathname: "/lesson/[id]", params: { id, verb: verb.id } })}
        />
      ))}
    </Section>
  );
}
