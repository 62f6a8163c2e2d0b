import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pressable } from "@/lib/components/pressable";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import { TENSES, type Tense } from "@/lib/core/conjugation/grammar";
import { capitalize } from "@/lib/i18n/grammar-labels";
import { useTheme } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";

/** What the four names need when they are written out. */
const FULL_NAMES_WIDTH = 380;

interface TenseBarProps {
  current: Tense;
  onJump: (tense: Tense) => void;
}

/** Shows which table is in view, and jumps to another. */
export function TenseBar({ current, onJump }: TenseBarProps): ReactElement {
  const { t } = useTranslation("verb");
  const { t: grammar } = useTranslation("grammar");
  const theme = useTheme();
  const { width, fontScale } = useTextRoom();
  const fullNames = width / fontScale >= FULL_NAMES_WIDTH;
  return (
    <View role="tablist" aria-label={t("jump.label")} style={[styles.bar, theme.border.divider]}>
      {TENSES.map((tense) => {
        const selected = tense === current;
        const name = capitalize(grammar(`tenseShort.${tense}`));
        return (
          <Pressable
            key={tense}
            role="tab"
            label={name}
            selected={selected}
            onPress={() => onJump(tense)}
            style={styles.tab}
          >
            {selected && <View style={[styles.indicator, theme.fill.accent]} />}
            <Text
              variant="caption"
              tone={selected ? "accent" : "muted"}
              maxFontSizeMultiplier={1.6}
            >
              {fullNames ? name : t(`jump.${tense}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, alignItems: "center" },
  indicator: {
    position: "absolute",
    top: 0,
    left: SPACE.sm,
    right: SPACE.sm,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
