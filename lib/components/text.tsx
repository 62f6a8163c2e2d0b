import type { ReactElement } from "react";
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { useTheme } from "@/lib/stores/settings";
import type { Tone } from "@/lib/theme/palettes";

export interface TextProps extends NativeTextProps {
  variant?: "title" | "subtitle" | "label" | "body" | "caption";
  tone?: Tone;
}

/** Left to itself, the web turns a line that starts with Hebrew around. */
const LEFT_TO_RIGHT = Platform.OS === "web" ? { dir: "ltr" } : {};

/** Russian or English text. See also `HebrewText` and `MixedText`. */
export function Text({ variant = "body", tone = "text", style, ...rest }: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText {...LEFT_TO_RIGHT} style={[styles[variant], theme.text[tone], style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  label: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 19 },
});
