import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyStudyList } from "@/lib/components/empty-study-list";
import { Screen } from "@/lib/components/screen";
import { knownItems, useStudyList } from "@/lib/stores/study-list";
import { DueCard } from "./due-card";
import { ExerciseTiles } from "./exercise-tiles";
import { SessionSettings } from "./session-settings";

export function StudyScreen(): ReactElement {
  const { t } = useTranslation("study");
  const empty = useStudyList((list) => knownItems(list).size === 0);
  return (
    <Screen title={t("title")} scroll>
      {empty ? (
        <EmptyStudyList />
      ) : (
        <>
          <DueCard />
          <ExerciseTiles />
          <SessionSettings />
        </>
      )}
    </Screen>
  );
}
