import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/lib/components/icons";
import { Pressable } from "@/lib/components/pressable";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import type { Verb } from "@/lib/core/dictionary/types";
import { lessonIdFor } from "@/lib/core/lessons/lesson-id";
import {
  addToStudyList,
  putStudyItem,
  removeFromStudyList,
  useIsStudied,
} from "@/lib/stores/study-list";
import { hideToast, showToast } from "@/lib/stores/toast";
import { SPACE } from "@/lib/theme/metrics";

interface ActionProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  role?: "button" | "link";
}

function Action({ icon, title, ...rest }: ActionProps): ReactElement {
  return (
    <Pressable style={styles.action} {...rest}>
      <Icon name={icon} size={20} tone="accent" />
      <Text variant="caption" tone="accent" style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

export function VerbActions({ verb }: { verb: Verb }): ReactElement {
  const { t } = useTranslation(["verb", "common"]);
  const { cramped } = useTextRoom();
  const studied = useIsStudied(verb.id);

  function add(): void {
    hideToast();
    addToStudyList(verb.id);
  }

  // Removing drops the verb's schedule, so a slip of the thumb can be undone.
  function remove(): void {
    const item = removeFromStudyList(verb.id);
    if (!item) return;
    showToast(t("list.removed"), { label: t("common:undo"), onPress: () => putStudyItem(item) });
  }

  function openLesson(): void {
    router.push({ pathname: "/lesson/[id]", params: { id: lessonIdFor(verb), verb: verb.id } });
  }

  return (
    <View style={!cramped && styles.sideBySide}>
      <Action
        icon={studied ? "listed" : "listAdd"}
        title={t(studied ? "list.remove" : "list.add")}
        onPress={studied ? remove : add}
      />
      <Action role="link" icon="education" title={t("howBuilt")} onPress={openLesson} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flexShrink: 1, fontWeight: "600" },
});
