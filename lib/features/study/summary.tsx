import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { Screen } from "@/lib/components/screen";
import { Section } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import { TapShield } from "@/lib/components/tap-shield";
import type { Score } from "@/lib/core/exercises/session";
import { SPACE } from "@/lib/theme/metrics";
import { returnToHub } from "./navigation";

interface SummaryProps {
  title: string | undefined;
  score: Score;
}

export function Summary({ title, score }: SummaryProps): ReactElement {
  const { t } = useTranslation("study");
  const { correct, total, rescheduled } = score;
  return (
    <Screen title={title} back={returnToHub} scroll>
      <View style={styles.sheet}>
        <Section title={t("summary.heading")}>
          <SettingRow
            label={t("summary.score")}
            value={t("session.counter", { number: correct, length: total })}
          />
          <SettingRow label={t("summary.rescheduled")} value={String(rescheduled)} />
        </Section>
        <Button title={t("summary.done")} onPress={returnToHub} />
      </View>
      <TapShield />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, justifyContent: "center", gap: SPACE.md, paddingBottom: 2 * SPACE.lg },
});
