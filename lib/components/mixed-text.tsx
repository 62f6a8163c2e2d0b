import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import { isolatedRuns } from "@/lib/i18n/bidi";
import { HEBREW_FONT, HEBREW_LINE_HEIGHT, HEBREW_SIZES } from "@/lib/theme/metrics";
import { Text, type TextProps } from "./text";

interface MixedTextProps extends Omit<TextProps, "children"> {
  children: string;
}

/** A Russian or English sentence whose Hebrew is isolated and set in the Hebrew font. */
export function MixedText({ children, style, ...rest }: MixedTextProps): ReactElement {
  const runs = isolatedRuns(children);
  return (
    <Text style={[runs.length > 1 && styles.roomForMarks, style]} {...rest}>
      {runs.map(({ text, hebrew }, index) =>
        hebrew ? (
          <NativeText key={index} style={styles.hebrew}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  roomForMarks: { lineHeight: Math.ceil(HEBREW_SIZES.inline * HEBREW_LINE_HEIGHT) },
  hebrew: { fontFamily: HEBREW_FONT, fontSize: HEBREW_SIZES.inline, fontWeight: "400" },
});
