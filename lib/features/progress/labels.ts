import { minutesInDay } from "date-fns/constants";
import type { TFunction } from "i18next";
import { accuracyOf, type Count } from "@/lib/core/statistics/tally";

export const NO_VALUE = "—";

export function accuracyLabel(count: Count | undefined): string {
  const accuracy = count ? accuracyOf(count) : null;
  return accuracy === null ? NO_VALUE : `${accuracy}%`;
}

/** Rounded as the due date is. */
export function intervalLabel(t: TFunction<"progress">, days: number): string {
  if (days === 0) return NO_VALUE;
  return days < 1
    ? t("minutes", { count: Math.round(days * minutesInDay) })
    : t("days", { count: Math.round(days) });
}
