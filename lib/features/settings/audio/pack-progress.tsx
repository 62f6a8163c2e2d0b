import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { ProgressBar } from "@/lib/components/progress-bar";
import { Text } from "@/lib/components/text";
import { cancelPackTask } from "@/lib/stores/audio-download";
import { SPACE } from "@/lib/theme/metrics";

interface PackProgressProps {
  status: string;
  percent?: number;
}

export function PackProgress({ status, percent }: PackProgressProps): ReactElement {
  const { t } = useTranslation(["audio", "common"]);
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Text>{status}</Text>
        {percent !== undefined && <ProgressBar label={t("pack.name")} fraction={percent / 100} />}
      </View>
      <Button variant="text" title={t("common:cancel")} onPress={cancelPackTask} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  status: { flex: 1, gap: SPACE.sm },
});
