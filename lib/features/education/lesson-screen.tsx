import { router, useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MissingPage } from "@/lib/components/missing-page";
import type { Verb } from "@/lib/core/dictionary/types";
import { acceptsVerb } from "@/lib/core/lessons/lesson-verbs";
import type { Lesson } from "@/lib/core/lessons/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { LessonView } from "./lesson-view";

/** The verb that the address asks for, if it is of the lesson's kind, or else the lesson's own. */
function exampleVerb(lesson: Lesson, askedId: string): Verb | undefined {
  const asked = dictionary.getVerb(askedId);
  return asked && acceptsVerb(lesson.id, asked) ? asked : dictionary.getVerb(lesson.example.verbId);
}

export function LessonScreen(): ReactElement {
  const { t } = useTranslation("education");
  const { id, verb: askedId = "" } = useLocalSearchParams<{ id: string; verb?: string }>();
  const lesson = dictionary.getLessons().find((candidate) => candidate.id === id);
  const verb = useMemo(() => lesson && exampleVerb(lesson, askedId), [lesson, askedId]);
  if (lesson && verb) {
    return (
      <LessonView
        key={id}
        lesson={lesson}
        verb={verb}
        onVerb={(picked) => router.setParams({ verb: picked })}
        startAtExample={verb.id === askedId}
      />
    );
  }
  return (
    <MissingPage
      title={t("unknown.title")}
      wayOut={{ title: t("unknown.action"), href: "/education" }}
    />
  );
}
