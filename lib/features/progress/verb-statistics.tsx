import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog } from "@/lib/components/dialog";
import { SettingRow } from "@/lib/components/setting-row";
import type { VerbCount } from "@/lib/core/statistics/tally";
import type { StudyItem } from "@/lib/core/user-data/study-item";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { momentLabel } from "@/lib/i18n/date-labels";
import { SPACE } from "@/lib/theme/metrics";
import { intervalLabel, NO_VALUE } from "./labels";
import { removeWithUndo } from "./remove-verb";

interface VerbStatisticsProps {
  item: StudyItem;
  /** Undefined while the history is being read. */
  count: VerbCount | undefined;
  now: Date;
  onClose: () => void;
}

export function VerbStatistics({ item, count, now, onClose }: VerbStatisticsProps): ReactElement {
  const { t } = useTranslation("progress");
  const { t: study } = useTranslation("study");
  const { t: common } = useTranslation();
  const id = item.verbId;
  const verb = dictionary.getSummary(id);
  const lastSeen = count?.lastSeen ? momentLabel(study, new Date(count.lastSeen), now) : NO_VALUE;

  function remove(): void {
    onClose();
    removeWithUndo(id);
  }

  return (
    <Dialog
      visible
      title={verb?.infinitivePlain ?? id}
      message={verb?.translations.join("; ")}
      onClose={onClose}
      actions={[
        { title: t("verb.remove"), tone: "danger", onPress: remove },
        { title: common("close"), onPress: onClose },
      ]}
    >
      <View style={styles.figures}>
        <SettingRow label={t("verb.attempts")} value={String(count?.attempts ?? NO_VALUE)} />
        <SettingRow label={t("verb.correct")} value={String(count?.correct ?? NO_VALUE)} />
        <SettingRow label={t("verb.lastSeen")} value={lastSeen} />
        <SettingRow label={t("verb.interval")} value={intervalLabel(t, item.intervalDays)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ figures: { paddingHorizontal: SPACE.sm } });
