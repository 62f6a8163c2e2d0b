import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MixedText } from "@/lib/components/mixed-text";
import { SPACE } from "@/lib/theme/metrics";

interface StepBlockProps {
  testID: string;
  heading: string;
  caption: string;
  /** The Hebrew, at the right of the heading. */
  word: ReactNode;
  explanation: string;
  /** Goes last. */
  children?: ReactNode;
}

/** One step of a pattern or of a worked example. */
export function StepBlock({
  testID,
  heading,
  caption,
  word,
  explanation,
  children,
}: StepBlockProps): ReactElement {
  return (
    <View testID={testID} style={styles.block}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <MixedText role="heading" aria-level={3} variant="label">
            {heading}
          </MixedText>
          <MixedText variant="caption" tone="muted">
            {caption}
          </MixedText>
        </View>
        {word}
      </View>
      <MixedText style={styles.explanation}>{explanation}</MixedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACE.md, paddingVertical: 12, gap: SPACE.xs },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  explanation: { lineHeight: 27 },
});
