import type { ReactElement } from "react";
import { Text } from "react-native";
import { HebrewText } from "@/lib/components/hebrew-text";
import { ROLE_TONES } from "@/lib/components/hebrew-word";
import type { MarkedLetters } from "@/lib/core/lessons/types";
import { useTheme } from "@/lib/stores/settings";
import type { Tone } from "@/lib/theme/palettes";

const SIZE = 34;

interface MarkedWordProps {
  letters: MarkedLetters;
  tone?: Tone;
}

/** A word with its root slots shaded. It is always pointed, since the vowels are the lesson. */
export function MarkedWord({ letters, tone = "text" }: MarkedWordProps): ReactElement {
  const theme = useTheme();
  return (
    <HebrewText size={SIZE} tone={tone} singleLine>
      {letters.map(({ text, role, radical }, index) => (
        <Text
          key={index}
          testID={radical ? "root-slot" : undefined}
          style={[theme.text[ROLE_TONES[role] ?? tone], radical && theme.fill.marked]}
        >
          {text}
        </Text>
      ))}
    </HebrewText>
  );
}
