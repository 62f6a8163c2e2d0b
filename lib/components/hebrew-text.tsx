import type { ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import {
  HEBREW_FONT,
  HEBREW_LINE_HEIGHT,
  HEBREW_SIZES,
  type HebrewSize,
} from "@/lib/theme/metrics";
import type { Tone } from "@/lib/theme/palettes";

export interface HebrewTextProps extends TextProps {
  size?: HebrewSize | number;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** On a phone, shrinks the text to fit its line rather than break it. */
  singleLine?: boolean;
}

const IN_HEBREW =
  Platform.OS === "web" ? { lang: "he", dir: "rtl" } : { accessibilityLanguage: "he" };

/** The web cannot shrink text, and would cut it off instead. */
const SINGLE_LINE = Platform.OS === "web" ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true };

/** The height that the font itself gives a line. */
const FONT_LINE_HEIGHT = 1.36;

export function HebrewText({
  size = "row",
  tone = "text",
  align = "right",
  singleLine = false,
  style,
  ...rest
}: HebrewTextProps): ReactElement {
  const theme = useTheme();
  const fontSize = typeof size === "number" ? size : HEBREW_SIZES[size];
  const lineHeight = Math.ceil(fontSize * HEBREW_LINE_HEIGHT);
  // iOS shrinks a word to almost nothing to fit a fixed line height, so there the room is padding.
  const room =
    singleLine && Platform.OS === "ios"
      ? { paddingVertical: (lineHeight - fontSize * FONT_LINE_HEIGHT) / 2 }
      : { lineHeight };
  return (
    <Text
      {...IN_HEBREW}
      {...(singleLine && SINGLE_LINE)}
      style={[styles.text, theme.text[tone], room, { fontSize, textAlign: align }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A mark may overhang the first or last letter, and Android clips at the view's edge.
  text: { fontFamily: HEBREW_FONT, writingDirection: "rtl", paddingHorizontal: 2 },
});
