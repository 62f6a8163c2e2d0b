import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceRow } from "@/lib/components/choice-row";
import { Section } from "@/lib/components/section";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import { EXERCISES, type Exercise } from "@/lib/core/user-data/attempt";
import { SPACE } from "@/lib/theme/metrics";
import { DayChart } from "./day-chart";
import { accuracyLabel } from "./labels";
import type { Statistics } from "./use-statistics";

interface ExerciseStatisticsProps {
  statistics: Statistics | null;
  now: Date;
}

function TableRow({ cells, head }: { cells: string[]; head?: boolean }): ReactElement {
  const { cramped } = useTextRoom();
  return (
    <View role="row" accessible style={[styles.row, cramped && styles.wrapped]}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={head ? "columnheader" : "cell"}
          variant={head ? "caption" : "body"}
          tone={head ? "muted" : "text"}
          style={column > 0 ? styles.figure : cramped ? styles.nameAbove : styles.name}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function ExerciseStatistics({ statistics, now }: ExerciseStatisticsProps): ReactElement {
  const { t } = useTranslation(["progress", "study"]);
  const [charted, setCharted] = useState<Exercise | "all">("all");
  const nameOf = (exercise: Exercise): string => t(`study:exercise.${exercise}`);

  if (!statistics || EXERCISES.every((name) => statistics.tally.ofExercise(name).attempts === 0)) {
    return (
      <Section title={t("exercises.heading")}>
        <Text tone="muted" style={styles.note}>
          {t(statistics ? "exercises.none" : "exercises.loading")}
        </Text>
      </Section>
    );
  }

  const { tally } = statistics;
  return (
    <View style={styles.sections}>
      <Section title={t("exercises.heading")}>
        <View role="table" aria-label={t("exercises.heading")} style={styles.table}>
          <TableRow
            head
            cells={[t("exercises.name"), t("exercises.sessions"), t("exercises.accuracy")]}
          />
          {EXERCISES.map((exercise) => {
            const count = tally.ofExercise(exercise);
            const cells = [nameOf(exercise), String(count.sessions), accuracyLabel(count)];
            return <TableRow key={exercise} cells={cells} />;
          })}
        </View>
      </Section>
      <Section title={t("chart.heading")}>
        <ChoiceRow<Exercise | "all">
          label={t("exercises.name")}
          options={[
            { value: "all", label: t("chart.all") },
            ...EXERCISES.map((value) => ({ value, label: nameOf(value) })),
          ]}
          value={charted}
          onChange={setCharted}
        />
        <DayChart days={tally.byDay(charted === "all" ? EXERCISES : [charted], now)} now={now} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  note: { padding: SPACE.md },
  table: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  row: { flexDirection: "row", gap: SPACE.xs, paddingVertical: SPACE.xs },
  name: { flex: 2.2 },
  wrapped: { flexWrap: "wrap" },
  nameAbove: { width: "100%" },
  figure: { flex: 1, textAlign: "right" },
});
