import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pressable } from "@/lib/components/pressable";
import { Text } from "@/lib/components/text";
import { GRADES, type Grade } from "@/lib/core/user-data/attempt";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { changeGrade } from "./session-store";

export function GradePicker({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation("study");
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={t("feedback.grade")} style={styles.grades}>
      {GRADES.map((option) => {
        const checked = option === grade;
        return (
          <Pressable
            key={option}
            role="radio"
            checked={checked}
            onPress={() => changeGrade(option)}
            style={[styles.grade, theme.fill.surface, checked && theme.border.accent]}
          >
            <Text variant="caption" tone={checked ? "accent" : "text"} style={styles.title}>
              {t(`grade.${option}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grades: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  grade: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS,
  },
  title: { fontWeight: "600", textAlign: "center" },
});
