import type { TFunction } from "i18next";
import type { Target } from "@/lib/core/exercises/types";
import { cellLabel } from "@/lib/i18n/grammar-labels";

/** «инфинитив» or «прошедшее время, ты (ж.)». */
export function targetLabel(t: TFunction<"grammar">, { cell }: Target): string {
  return cell ? cellLabel(t, cell) : t("terms.infinitive");
}
