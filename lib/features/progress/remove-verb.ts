import { dictionary } from "@/lib/device/bundled-dictionary";
import { i18n } from "@/lib/i18n/i18n";
import { putStudyItem, removeFromStudyList } from "@/lib/stores/study-list";
import { showToast } from "@/lib/stores/toast";

export function removeWithUndo(verbId: string): void {
  const item = removeFromStudyList(verbId);
  if (!item) return;
  const verb = dictionary.getSummary(verbId)?.infinitivePlain ?? verbId;
  showToast(i18n.t("progress:removed", { verb }), {
    label: i18n.t("undo"),
    onPress: () => putStudyItem(item),
  });
}
