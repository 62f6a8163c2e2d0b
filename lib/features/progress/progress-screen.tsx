import { useIsFocused } from "expo-router";
import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { EmptyStudyList } from "@/lib/components/empty-study-list";
import { renderListScroller } from "@/lib/components/list-scroller";
import { Screen } from "@/lib/components/screen";
import { Divider, SectionHeading } from "@/lib/components/section";
import { useNow } from "@/lib/components/use-now";
import { turnsOf } from "@/lib/core/scheduling/queue";
import type { StudyItem } from "@/lib/core/user-data/study-item";
import { knownItems, useStudyList } from "@/lib/stores/study-list";
import { SPACE } from "@/lib/theme/metrics";
import { ExerciseStatistics } from "./exercise-statistics";
import { StudyRow } from "./study-row";
import { useStatistics, type Statistics } from "./use-statistics";
import { VerbStatistics } from "./verb-statistics";

interface ReportProps {
  items: ReadonlyMap<string, StudyItem>;
  statistics: Statistics | null;
  now: Date;
  focused: boolean;
}

function Report({ items, statistics, now }: ReportProps): ReactElement {
  const { t } = useTranslation("progress");
  const turns = useMemo(() => turnsOf(items.values(), now), [items, now]);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = openId === null ? undefined : items.get(openId);

  return (
    <Screen title={t("title")}>
      <GestureHandlerRootView>
        <FlatList
          data={turns}
          extraData={statistics}
          keyExtractor={({ item }) => item.verbId}
          renderItem={({ item: { item, at }, index }) => (
            <StudyRow
              item={item}
              dueAt={at}
              count={statistics?.tally.ofVerb(item.verbId)}
              now={now}
              first={index === 0}
              last={index === turns.length - 1}
              onOpen={setOpenId}
            />
          )}
          ListHeaderComponent={
            <>
              <ExerciseStatistics statistics={statistics} now={now} />
              {turns.length > 0 && <SectionHeading title={t("list", { size: turns.length })} />}
            </>
          }
          ListEmptyComponent={EmptyStudyList}
          renderScrollComponent={renderListScroller}
          ItemSeparatorComponent={Divider}
          initialNumToRender={6}
          windowSize={5}
          contentContainerStyle={styles.content}
        />
      </GestureHandlerRootView>
      {opened && (
        <VerbStatistics
          item={opened}
          count={statistics?.tally.ofVerb(opened.verbId)}
          now={now}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}

/** Behind a session, drawing it again would double the cost of each answer. */
const ReportWhileFocused = memo(Report, (_, next) => !next.focused);

export function ProgressScreen(): ReactElement {
  const items = useStudyList(knownItems);
  const statistics = useStatistics();
  const now = useNow();
  const focused = useIsFocused();
  return <ReportWhileFocused items={items} statistics={statistics} now={now} focused={focused} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.sm } });
