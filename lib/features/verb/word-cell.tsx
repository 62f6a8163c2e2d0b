import { memo, use, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { HebrewText } from "@/lib/components/hebrew-text";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Pressable } from "@/lib/components/pressable";
import { SpeakerIcon, useSpeaker } from "@/lib/components/speaker-button";
import { Text } from "@/lib/components/text";
import type { WrittenWord } from "@/lib/core/hebrew/written-word";
import { i18n } from "@/lib/i18n/i18n";
import { useSettings } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";
import { ShowVowelsContext } from "./show-vowels";
import { CELL_PADDING, otherSpelling } from "./table-layout";

interface SoundProps {
  transcription: string;
  dimmed: boolean;
}

/** The part of a cell that the vowel toggle leaves alone. */
const Sound = memo(function Sound({ transcription, dimmed }: SoundProps): ReactElement {
  const showTranscription = useSettings((settings) => settings.showTranscription);
  return (
    <View style={styles.sound}>
      <SpeakerIcon dimmed={dimmed} size={16} />
      {showTranscription && (
        <Text variant="caption" tone="muted" style={styles.transcription}>
          {transcription}
        </Text>
      )}
    </View>
  );
});

interface WordCellProps {
  word: WrittenWord;
  fontSize: number;
  /** What a screen reader says after the word. */
  description: string;
  /** The line above the word. */
  children?: ReactNode;
  /** A short remark at the left of the word. */
  tag?: string;
  /** A full spelling that stands just above, and is not repeated. */
  spellingAbove?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A word with its full spelling and transcription. A tap anywhere on it says the word. */
export function WordCell({
  word,
  fontSize,
  description,
  children,
  tag,
  spellingAbove,
  style,
}: WordCellProps): ReactElement {
  const showVowels = use(ShowVowelsContext);
  const { play, dimmed, hint } = useSpeaker(word);
  const spelling = otherSpelling(word, showVowels);
  const hebrew = <HebrewWord word={word} showVowels={showVowels} size={fontSize} />;
  return (
    <Pressable
      label={`${showVowels ? word.text : word.plain}, ${description}`}
      accessibilityHint={hint ?? i18n.t("verb:listen")}
      onPress={play}
      style={[styles.cell, style]}
    >
      {children}
      {tag === undefined ? (
        hebrew
      ) : (
        <View style={styles.tagged}>
          <Text variant="caption" tone="muted" style={styles.tag}>
            {tag}
          </Text>
          {hebrew}
        </View>
      )}
      <View style={styles.under}>
        <Sound transcription={word.transcription} dimmed={dimmed} />
        {spelling !== null && spelling !== spellingAbove && (
          <HebrewText size={16} tone="muted" style={styles.spelling}>
            {spelling}
          </HebrewText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: "flex-start",
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACE.xs,
    paddingBottom: 6,
  },
  tagged: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  tag: { flexGrow: 1, fontSize: 13, fontStyle: "italic" },
  // Where both do not fit one line, the spelling stays next to the word.
  under: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
    columnGap: SPACE.xs,
  },
  sound: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 20,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
  },
  transcription: { flexShrink: 1 },
  spelling: { lineHeight: 20 },
});
