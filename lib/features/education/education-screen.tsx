import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/screen";
import { Section } from "@/lib/components/section";
import type { Lesson } from "@/lib/core/lessons/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { LinkRow } from "./link-row";

function lessonRow({ id, title, summary }: Lesson): ReactElement {
  return (
    <LinkRow
      key={id}
      title={title}
      hint={summary}
      onPress={() => router.navigate({ pathname: "/lesson/[id]", params: { id } })}
    />
  );
}

export function EducationScreen(): ReactElement {
  const { t } = useTranslation("education");
  const lessons = dictionary.getLessons();
  return (
    <Screen title={t("title")} scroll>
      <Section title={t("groups.binyanim")}>
        {lessons.filter(({ binyan }) => binyan !== null).map(lessonRow)}
      </Section>
      <Section title={t("groups.roots")}>
        {lessons.filter(({ binyan }) => binyan === null).map(lessonRow)}
      </Section>
    </Screen>
  );
}
