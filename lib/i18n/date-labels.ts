import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import type { TFunction } from "i18next";

/** «19:00», as Settings stores it too. */
export function timeLabel(date: Date): string {
  return lightFormat(date, "HH:mm");
}

/** «завтра» or «26 марта». `t` comes from `useTranslation("study")`. */
export function dayLabel(t: TFunction<"study">, date: Date, now: Date): string {
  const days = differenceInCalendarDays(date, now);
  if (days === 0) return t("when.today");
  if (days === 1) return t("when.tomorrow");
  if (days === -1) return t("when.yesterday");
  return t(date.getFullYear() === now.getFullYear() ? "when.date" : "when.dateWithYear", { date });
}

/** «завтра в 04:00». */
export function momentLabel(t: TFunction<"study">, date: Date, now: Date): string {
  return t("when.moment", { day: dayLabel(t, date, now), time: timeLabel(date) });
}
