import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/lib/components/icons";
import { Pressable } from "@/lib/components/pressable";
import { SectionHeading } from "@/lib/components/section";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import { canListen } from "@/lib/core/exercises/question";
import { EXERCISES, type Exercise } from "@/lib/core/user-data/attempt";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { openSession } from "./navigation";
import { studyMaterial } from "./session-store";

const ICONS: Record<Exercise, IconName> = {
  heRu: "fromHebrew",
  ruHe: "fromRussian",
  write: "keyboard",
  identify: "identify",
  listen: "listening",
};

function Tile({ exercise, locked }: { exercise: Exercise; locked: boolean }): ReactElement {
  const { t } = useTranslation("study");
  const theme = useTheme();
  const { cramped } = useTextRoom();
  return (
    <Pressable
      disabled={locked}
      onPress={() => openSession(exercise)}
      style={[styles.tile, cramped && styles.wide, theme.fill.surface]}
    >
      <Icon
        name={locked ? "locked" : ICONS[exercise]}
        size={36}
        tone={locked ? "muted" : "accent"}
      />
      <Text variant="label" style={styles.text}>
        {t(`exercise.${exercise}`)}
      </Text>
      <Text variant="caption" tone="muted" style={styles.text}>
        {locked ? t("hub.noClips") : t(`hub.about.${exercise}`)}
      </Text>
    </Pressable>
  );
}

export function ExerciseTiles(): ReactElement {
  const { t } = useTranslation("study");
  // The list and the clips change only on other screens, so coming back is the time to look.
  const silent = useIsFocused() && !canListen(studyMaterial());
  return (
    <View>
      <SectionHeading title={t("hub.exercises")} />
      <View style={styles.tiles}>
        {EXERCISES.map((exercise) => (
          <Tile key={exercise} exercise={exercise} locked={exercise === "listen" && silent} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: {
    flexBasis: "45%",
    flexGrow: 1,
    minHeight: 124,
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS,
  },
  wide: { flexBasis: "100%" },
  text: { textAlign: "center" },
});
