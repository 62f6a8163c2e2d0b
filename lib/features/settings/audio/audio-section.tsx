import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/lib/components/dialog";
import { Section } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import { totalSize } from "@/lib/core/audio/clip-index";
import { AUDIO_PACK_URL } from "@/lib/device/app-info";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { deletePack, usePackTask } from "@/lib/stores/audio-download";
import { useAudioPack } from "@/lib/stores/audio-pack";
import { DownloadDialog } from "./download-dialog";
import { DownloadRow } from "./download-row";
import { useMegabytes } from "./use-megabytes";

export function AudioSection(): ReactElement {
  const { t } = useTranslation("audio");
  const megabytes = useMegabytes();
  const focused = useIsFocused();
  const { index, hasFiles } = useAudioPack();
  const busy = usePackTask(({ running }) => running !== null);
  const [confirming, setConfirming] = useState(false);
  const isCurrent = index?.dictionaryVersion === dictionary.version;

  return (
    <>
      <Section title={t("heading")}>
        <SettingRow label={t("voice.label")} hint={t("voice.hint")} />
        {index ? (
          <SettingRow
            label={t("pack.name")}
            hint={t("pack.installed")}
            value={megabytes(totalSize(index.shards))}
          />
        ) : (
          <SettingRow
            label={t("pack.name")}
            hint={t(AUDIO_PACK_URL === null ? "pack.noAddress" : "pack.about")}
          />
        )}
        {AUDIO_PACK_URL !== null && !isCurrent && <DownloadRow address={AUDIO_PACK_URL} />}
        {hasFiles && !busy && (
          <SettingRow label={t("pack.delete")} tone="danger" onPress={() => setConfirming(true)} />
        )}
      </Section>
      {/* A failure waits for the learner's return, rather than cover an exercise. */}
      {focused && <DownloadDialog address={AUDIO_PACK_URL} />}
      <ConfirmDialog
        visible={confirming}
        title={t("deletion.title")}
        message={t("deletion.message")}
        confirmTitle={t("deletion.confirm")}
        destructive
        onConfirm={() => void deletePack()}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
