import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from "react-native";
import { Dialog } from "@/lib/components/dialog";
import { ProgressBar } from "@/lib/components/progress-bar";
import { useTheme } from "@/lib/stores/settings";
import { useStorageStatus } from "@/lib/stores/storage";
import { SPACE } from "@/lib/theme/metrics";
import { useBackupStep, type Step } from "./backup-steps";
import { closeStep, describeStep } from "./describe-step";

function StepDialog({ step }: { step: Step }): ReactElement {
  const { t, i18n } = useTranslation(["backup", "common"]);
  const { colors } = useTheme();
  const readFailed = useStorageStatus((status) => status.readFailed);
  const { title, paragraphs, actions } = describeStep(step, {
    t,
    language: i18n.language,
    readFailed,
  });

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  if (step.kind !== "working") {
    const message = paragraphs.filter(Boolean).join("\n\n");
    return <Dialog visible title={title} message={message} actions={actions} onClose={closeStep} />;
  }
  return (
    <Dialog visible title={title} actions={actions}>
      <View style={styles.progress}>
        {/* It turns even while parsing keeps JavaScript busy and the bar stands still. */}
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.bar}>
          <ProgressBar label={title} fraction={step.percent / 100} />
        </View>
      </View>
    </Dialog>
  );
}

/** One dialog for every step, since iOS cannot present a second while the first is closing. */
export function BackupDialog(): ReactElement | null {
  const step = useBackupStep((state) => state.step);
  return step && <StepDialog step={step} />;
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  bar: { flex: 1 },
});
