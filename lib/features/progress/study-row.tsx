import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Swipeable } from "react-native-gesture-handler";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Icon } from "@/lib/components/icons";
import { Pressable } from "@/lib/components/pressable";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import type { Count } from "@/lib/core/statistics/tally";
import type { StudyItem } from "@/lib/core/user-data/study-item";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { dayLabel } from "@/lib/i18n/date-labels";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { accuracyLabel, intervalLabel } from "./labels";
import { removeWithUndo } from "./remove-verb";

/** How far a row is dragged before letting go removes it. */
const SWIPE_DISTANCE = 96;

interface StudyRowProps {
  item: StudyItem;
  /** In milliseconds. For a new verb it follows the daily limit. */
  dueAt: number;
  count: Count | undefined;
  now: Date;
  first: boolean;
  last: boolean;
  onOpen: (verbId: string) => void;
}

function RemoveGround(): ReactElement {
  return (
    <View style={[styles.remove, useTheme().fill.dangerGround]}>
      <Icon name="delete" tone="danger" />
    </View>
  );
}

function Row({ item, dueAt, count, now, first, last, onOpen }: StudyRowProps): ReactElement {
  const { t } = useTranslation("progress");
  const { t: study } = useTranslation("study");
  const theme = useTheme();
  const { cramped } = useTextRoom();
  const { verbId, state, intervalDays } = item;
  const verb = useMemo(() => dictionary.getVerb(verbId), [verbId]);
  // A new verb is never overdue.
  const due = dayLabel(
    study,
    new Date(state === "new" ? Math.max(dueAt, now.getTime()) : dueAt),
    now,
  );
  const figures = [
    ...(intervalDays > 0 ? [t("row.interval", { value: intervalLabel(t, intervalDays) })] : []),
    ...(count?.attempts ? [t("row.accuracy", { value: accuracyLabel(count) })] : []),
  ];
  return (
    <Swipeable
      testID={`swipe-${verbId}`}
      renderRightActions={() => <RemoveGround />}
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableWillOpen={() => removeWithUndo(verbId)}
      containerStyle={[first && styles.first, last && styles.last]}
    >
      <Pressable
        accessibilityHint={t("row.hint")}
        onPress={() => onOpen(verbId)}
        style={[styles.row, theme.fill.surface]}
      >
        <View style={cramped ? styles.stacked : styles.verb}>
          <Text numberOfLines={2} style={!cramped && styles.gloss}>
            {verb?.translations[0] ?? verbId}
          </Text>
          {verb && <HebrewWord word={verb.headword} highlight={false} />}
        </View>
        <Text variant="caption" tone={dueAt <= now.getTime() ? "accent" : "muted"}>
          {`${t(`state.${state}`)} · ${t("row.due", { value: due })}`}
        </Text>
        {figures.length > 0 && (
          <Text variant="caption" tone="muted">
            {figures.join(" · ")}
          </Text>
        )}
      </Pressable>
    </Swipeable>
  );
}

export const StudyRow = memo(Row);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  verb: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  stacked: { flexDirection: "column-reverse" },
  gloss: { flex: 1 },
  remove: { flex: 1, alignItems: "flex-end", justifyContent: "center", padding: SPACE.lg },
});
