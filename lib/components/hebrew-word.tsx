import type { ReactElement } from "react";
import { Text } from "react-native";
import type { Role, WrittenWord } from "@/lib/core/hebrew/written-word";
import { useSettings, useTheme } from "@/lib/stores/settings";
import type { Tone } from "@/lib/theme/palettes";
import { HebrewText, type HebrewTextProps } from "./hebrew-text";

interface HebrewWordProps extends Omit<HebrewTextProps, "children" | "singleLine"> {
  word: Pick<WrittenWord, "segments">;
  /** By default, as in Settings. */
  showVowels?: boolean;
  /** Turn off where the colours would give away an answer. */
  highlight?: boolean;
}

export const ROLE_TONES: Record<Role, Tone | null> = {
  prefix: "prefix",
  infix: "prefix",
  stem: null,
  suffix: "suffix",
};

/** The parts are spans of one text, so they are shaped, wrapped and read aloud as one word. */
export function HebrewWord({
  word,
  showVowels,
  highlight = true,
  ...rest
}: HebrewWordProps): ReactElement {
  const theme = useTheme();
  const pointed = useSettings((settings) => showVowels ?? settings.showVowels);
  return (
    <HebrewText singleLine {...rest}>
      {word.segments.map(({ role, text, plain }, index) => {
        const letters = pointed ? text : plain;
        const tone = highlight ? ROLE_TONES[role] : null;
        if (tone === null) return letters;
        return (
          <Text key={index} testID={role} style={theme.text[tone]}>
            {letters}
          </Text>
        );
      })}
    </HebrewText>
  );
}
