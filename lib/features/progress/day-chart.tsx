import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { Text } from "@/lib/components/text";
import type { DayCount } from "@/lib/core/statistics/tally";
import { dayLabel } from "@/lib/i18n/date-labels";
import { useTheme } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";

const HEIGHT = 96;
/** Of a day's width, which is 1 in the drawing's units. */
const BAR_WIDTH = 0.7;
const WRONG_OPACITY = 0.35;

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

function Key({ label, opacity }: { label: string; opacity: number }): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, useTheme().fill.accent, { opacity }]} />
      <Caption>{label}</Caption>
    </View>
  );
}

/** A bar of answers for each day, the right ones at its foot. */
export function DayChart({ days, now }: { days: readonly DayCount[]; now: Date }): ReactElement {
  const { t } = useTranslation("progress");
  const { t: study } = useTranslation("study");
  const { colors } = useTheme();
  const most = Math.max(...days.map(({ attempts }) => attempts));
  const total = days.reduce((sum, { attempts }) => sum + attempts, 0);
  const right = days.reduce((sum, { correct }) => sum + correct, 0);
  const description = days
    .filter(({ attempts }) => attempts > 0)
    .map(({ day, ...count }) => t("chart.day", { day: dayLabel(study, day, now), ...count }));

  function bar(index: number, count: number, opacity: number): ReactElement {
    const height = (HEIGHT * count) / Math.max(most, 1);
    const frame = { x: index + (1 - BAR_WIDTH) / 2, y: HEIGHT - height, width: BAR_WIDTH, height };
    return <Rect {...frame} fill={colors.accent} opacity={opacity} />;
  }

  return (
    <View style={styles.chart}>
      <Caption>{t("chart.most", { most })}</Caption>
      <View accessible role="img" aria-label={[t("chart.label"), ...description].join(". ")}>
        <Svg
          width="100%"
          height={HEIGHT + 1}
          viewBox={`0 0 ${days.length} ${HEIGHT + 1}`}
          preserveAspectRatio="none"
        >
          {days.map(({ attempts, correct }, index) => (
            <G key={index}>
              {bar(index, attempts, WRONG_OPACITY)}
              {bar(index, correct, 1)}
            </G>
          ))}
          <Rect y={HEIGHT} width={days.length} height={1} fill={colors.muted} />
        </Svg>
      </View>
      <View style={styles.axis}>
        <Caption>{dayLabel(study, days[0]?.day ?? now, now)}</Caption>
        <Caption>{dayLabel(study, now, now)}</Caption>
      </View>
      <View style={styles.legend}>
        <Key label={t("chart.right", { value: right })} opacity={1} />
        <Key label={t("chart.wrong", { value: total - right })} opacity={WRONG_OPACITY} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs, padding: SPACE.md },
  axis: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});
