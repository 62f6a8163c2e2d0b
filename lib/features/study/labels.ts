import type { TFunction } from "i18next";
import type { Target } from "@/lib/core/exercises/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { cellLabel } from "@/lib/i18n/grammar-labels";

/** «инфинитив» or «прошедшее время, ты (ж.)». */
export function targetLabel(t: TFunction<"grammar">, { cell }: Target): string {
  return cell ? cellLabel(t, cell) : t("terms.infinitive");
}

/** Names every cell that has this form: תִּכְתֹּב is both «ты» and «она». */
export function formLabel(t: TFunction<"grammar">, target: Target): string {
  if (!target.cell) return targetLabel(t, target);
  return dictionary
    .getForms(target.verb.id)
    .filter(({ text }) => text === target.word.text)
    .map(({ cell }) => cellLabel(t, cell))
    .join("; ");
}
