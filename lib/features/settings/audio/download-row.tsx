import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingRow } from "@/lib/components/setting-row";
import { askForPack, usePackTask } from "@/lib/stores/audio-download";
import { useAudioPack } from "@/lib/stores/audio-pack";
import { PackProgress } from "./pack-progress";
import { useMegabytes } from "./use-megabytes";

/** Starts a download, then shows how it goes. */
export function DownloadRow({ address }: { address: string }): ReactElement {
  const { t } = useTranslation("audio");
  const megabytes = useMegabytes();
  const task = usePackTask((state) => state.task);
  const { index, hasFiles } = useAudioPack();

  if (task.step === "asking") return <PackProgress status={t("pack.asking")} />;
  if (task.step === "downloading") {
    const status = t("pack.progress", { percent: task.percent, size: megabytes(task.size) });
    return <PackProgress status={status} percent={task.percent} />;
  }
  const action = hasFiles ? "resume" : "download";
  return (
    <SettingRow
      label={t(`pack.${index ? "update" : action}`)}
      hint={index ? t("pack.updateHint") : undefined}
      tone="accent"
      disabled={task.step === "deleting"}
      onPress={() => void askForPack(address)}
    />
  );
}
