import type { TFunction } from "i18next";
import { Platform } from "react-native";
import type { DialogAction } from "@/lib/components/dialog";
import type { Progress } from "@/lib/core/backup/backup-file";
import { finishExport, finishMerge, finishReplace, finishReset } from "./backup-actions";
import { showStep, type Step } from "./backup-steps";

export interface StepText {
  title: string;
  /** A false one is left out. */
  paragraphs: (string | false)[];
  actions: DialogAction[];
}

interface Context {
  t: TFunction<["backup", "common"]>;
  language: string;
  /** Some stored data could not be read. */
  readFailed: boolean;
}

export function closeStep(): void {
  showStep(null);
}

export function describeStep(step: Step, { t, language, readFailed }: Context): StepText {
  const ok = { title: t("common:ok"), onPress: closeStep };
  const cancel = { title: t("common:cancel"), onPress: closeStep };
  const unreadableWillGo = readFailed && t("unreadableWillGo");

  function counts({ studyItems, attempts }: Progress, unknownVerbs: number): string {
    return [
      t("counts.verbs", { total: studyItems.length }),
      t("counts.attempts", { total: attempts.length }),
      ...(unknownVerbs > 0 ? [t("counts.unknownVerbs", { total: unknownVerbs })] : []),
    ].join("\n");
  }

  switch (step.kind) {
    case "working":
      return { title: t(`working.${step.task}`), paragraphs: [], actions: [] };
    case "confirmExport": {
      const { file } = step;
      return {
        title: t("export.partialTitle"),
        paragraphs: [
          file.unreadable && t("export.unreadable"),
          file.leftOut > 0 && t("export.tooLarge", { leftOut: file.leftOut }),
        ],
        actions: [cancel, { title: t("export.confirm"), onPress: () => void finishExport(file) }],
      };
    }
    case "chooseMode": {
      const { file } = step;
      const date = new Date(file.exportedAt).toLocaleDateString(language, {
        day: "numeric",
        month: "long",
        year: "numeric",
      });
      return {
        title: t("import.chooseTitle"),
        paragraphs: [
          `${t("import.savedOn", { date })}\n${counts(file, file.unknownVerbs)}`,
          t("import.mergeHint"),
          t("import.replaceHint"),
          unreadableWillGo,
        ],
        actions: [
          cancel,
          { title: t("import.replace"), tone: "danger", onPress: () => void finishReplace(file) },
          { title: t("import.merge"), onPress: () => void finishMerge(file) },
        ],
      };
    }
    case "imported":
      return {
        title: t("import.doneTitle"),
        paragraphs: [
          counts(step.result, step.unknownVerbs),
          step.remindersRefused && t("import.remindersOff"),
        ],
        actions: [ok],
      };
    case "confirmReset":
      return {
        title: t("reset.title"),
        paragraphs: [t("reset.message"), unreadableWillGo],
        actions: [
          cancel,
          { title: t("reset.confirm"), tone: "danger", onPress: () => void finishReset() },
        ],
      };
    case "refused":
    case "failed": {
      const inBrowser = step.cause === "noRoom" && Platform.OS === "web";
      return {
        title: t(`failed.${step.kind === "failed" ? step.task : step.cause}`),
        paragraphs: [t(`causes.${inBrowser ? "noRoomInBrowser" : step.cause}`), t("unchanged")],
        actions: [ok],
      };
    }
  }
}
