import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { Text } from "@/lib/components/text";
import { useNow } from "@/lib/components/use-now";
import { workload } from "@/lib/core/scheduling/queue";
import { momentLabel } from "@/lib/i18n/date-labels";
import { useTheme } from "@/lib/stores/settings";
import { knownItems, useStudyList } from "@/lib/stores/study-list";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { openSession } from "./navigation";

export function DueCard(): ReactElement {
  const { t } = useTranslation("study");
  const theme = useTheme();
  const now = useNow();
  const items = useStudyList(knownItems);
  const { dueNow, dueToday, nextDueAt } = workload(items.values(), now);
  const when = nextDueAt && dueNow === 0 ? momentLabel(t, nextDueAt, now) : t("when.now");
  return (
    <View style={[styles.card, theme.fill.surface]}>
      <Text variant="subtitle">{t("hub.dueToday", { due: dueToday })}</Text>
      <Text tone="muted">{t("hub.nextDue", { when })}</Text>
      <Button
        title={t("hub.startReview")}
        disabled={dueNow === 0}
        onPress={() => openSession("review")}
        style={styles.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS },
  start: { marginTop: SPACE.sm },
});
