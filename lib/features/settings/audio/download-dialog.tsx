import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, Dialog } from "@/lib/components/dialog";
import { cancelPackTask, startPackDownload, usePackTask } from "@/lib/stores/audio-download";
import { useMegabytes } from "./use-megabytes";

/** The pack's size before a download, or the reason why one failed. */
export function DownloadDialog({ address }: { address: string | null }): ReactElement | null {
  const { t } = useTranslation(["audio", "common"]);
  const megabytes = useMegabytes();
  const task = usePackTask((state) => state.task);

  if (task.step === "failed") {
    return (
      <Dialog
        visible
        title={t("pack.name")}
        message={t(`faults.${task.fault}`)}
        actions={[{ title: t("common:close"), onPress: cancelPackTask }]}
        onClose={cancelPackTask}
      />
    );
  }
  if (task.step !== "offering" || address === null) return null;
  return (
    <ConfirmDialog
      visible
      title={t("offer.title")}
      message={t("offer.message", { size: megabytes(task.manifest.size) })}
      confirmTitle={t("offer.confirm")}
      onConfirm={() => void startPackDownload(address, task.manifest)}
      onClose={cancelPackTask}
    />
  );
}
