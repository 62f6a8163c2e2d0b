import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { Section } from "@/lib/components/section";
import { Text } from "@/lib/components/text";
import { useTheme } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";

/** In the order of a Hebrew word on the screen: the prefix is at the right. */
const PARTS = [
  { part: "suffix", tone: "suffix" },
  { part: "stem", tone: "text" },
  { part: "prefix", tone: "prefix" },
] as const;

export function ColourKey(): ReactElement {
  const { t } = useTranslation("grammar");
  const theme = useTheme();
  return (
    <View style={styles.key}>
      {PARTS.map(({ part, tone }) => (
        <View key={part} style={styles.part}>
          <View style={[styles.swatch, theme.fill[tone]]} />
          <Text variant="caption" tone={tone}>
            {t(`terms.${part}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const Legend = memo(function Legend({ hasInfix }: { hasInfix: boolean }): ReactElement {
  const { t } = useTranslation("verb");
  const notes = [
    ...(hasInfix ? ["infix" as const] : []),
    "spelling",
    "variants",
    "stress",
    "voice",
  ] as const;
  return (
    <Section title={t("legend.title")}>
      <View style={styles.notes}>
        {notes.map((note) => (
          <MixedText key={note} variant="caption" style={styles.note}>
            {t(`legend.${note}`)}
          </MixedText>
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  part: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  swatch: { width: 8, height: 8, borderRadius: 4 },
  note: { lineHeight: 22 },
  notes: { gap: 12, padding: SPACE.md },
});
