import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { VerbSummary } from "@/lib/core/dictionary/types";
import { isolateHebrew } from "@/lib/i18n/bidi";
import { useTheme } from "@/lib/stores/settings";
import { useIsStudied } from "@/lib/stores/study-list";
import { SPACE } from "@/lib/theme/metrics";
import { HebrewText } from "./hebrew-text";
import { Icon } from "./icons";
import { Pressable, type PressableProps } from "./pressable";
import { RootText } from "./root-text";
import { Text } from "./text";
import { useTextRoom } from "./text-room";

const PADDING = 5;
const TEXT_HEIGHT = 62;

/** What a row with no children needs, unless the screen is `cramped`. */
export function verbRowHeight(fontScale: number): number {
  return Math.ceil(TEXT_HEIGHT * Math.max(fontScale, 1)) + 2 * PADDING;
}

interface VerbRowProps extends Omit<PressableProps, "children"> {
  verb: VerbSummary;
  showVowels: boolean;
  /** These two follow the binyan, each in its own colour. */
  remark?: string | null;
  warning?: string | null;
  /** Goes under the verb, across the row. */
  children?: ReactNode;
}

/** A verb in a list: its Russian gloss and binyan at the left, its headword and root at the right. */
export function VerbRow({
  verb,
  showVowels,
  remark,
  warning,
  children,
  style,
  ...rest
}: VerbRowProps): ReactElement {
  const { t } = useTranslation("grammar");
  const theme = useTheme();
  const { cramped } = useTextRoom();
  const studied = useIsStudied(verb.id);
  return (
    <Pressable style={[styles.row, theme.fill.surface, style]} {...rest}>
      <View style={!cramped && styles.sideBySide}>
        <View>
          <HebrewText singleLine>{showVowels ? verb.infinitive : verb.infinitivePlain}</HebrewText>
          <RootText root={verb.root} size={15} style={styles.root} />
        </View>
        <View style={!cramped && styles.russian}>
          <Text numberOfLines={cramped ? 4 : 2} style={styles.gloss}>
            {isolateHebrew(verb.translations.join(", "))}
          </Text>
          <View style={styles.binyan}>
            <Text variant="caption" tone="muted">
              {t(`binyan.${verb.binyan}`)}
            </Text>
            {remark ? (
              <Text variant="caption" tone="accent" style={styles.remark}>
                {isolateHebrew(remark)}
              </Text>
            ) : null}
            {warning ? (
              <Text variant="caption" tone="suffix">
                {warning}
              </Text>
            ) : null}
            {studied && <Icon name="listed" size={16} tone="accent" />}
          </View>
        </View>
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: PADDING },
  // Reversed, so that a screen reader starts with the Hebrew.
  sideBySide: { flexDirection: "row-reverse", alignItems: "center", gap: 12 },
  russian: { flex: 1 },
  gloss: { lineHeight: 20 },
  binyan: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
  remark: { flexShrink: 1 },
  root: { lineHeight: 20 },
});
