import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, TextInput, View } from "react-native";
import { HebrewKeyboard } from "@/lib/components/hebrew-keyboard";
import { IconButton } from "@/lib/components/icon-button";
import { MixedText } from "@/lib/components/mixed-text";
import { TapShield } from "@/lib/components/tap-shield";
import { isEmptyAnswer, isInOtherScript } from "@/lib/core/exercises/judge";
import { glossOf } from "@/lib/core/exercises/targets";
import type { Question, Retry } from "@/lib/core/exercises/types";
import { useTheme } from "@/lib/stores/settings";
import { HEBREW_FONT, HEBREW_SIZES, RADIUS, SPACE } from "@/lib/theme/metrics";
import { submitAnswer, useSession } from "./session-store";

/** Room for the longest form with every mark. */
const MAX_LENGTH = 60;

export function TypedAnswer({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation(["study", "grammar"]);
  const theme = useTheme();
  const system = useSession((state) => state.usesSystemKeyboard);
  const [text, setText] = useState("");
  const [focused, setFocused] = useState(false);
  const [retry, setRetry] = useState<Retry | null>(null);

  function explain(reason: Retry | null): string | null {
    if (reason === "notHebrew") return t("session.typeInHebrew");
    if (reason !== "otherVerb") return null;
    const { verb } = question.target;
    if (question.exercise === "listen") return t("session.homophone", { gloss: glossOf(verb) });
    const binyan = t(`grammar:binyan.${verb.binyan}`);
    return t("session.synonym", { binyan, letter: verb.root[0] });
  }

  function change(typed: string): void {
    setText(typed.slice(0, MAX_LENGTH));
    // The hint about another verb stays while the learner types that verb.
    if (retry !== "otherVerb") setRetry(null);
  }

  function check(): void {
    const reason = submitAnswer({ kind: "typed", text });
    const explanation = explain(reason);
    setRetry(reason);
    if (reason === "otherVerb") setText("");
    if (explanation) AccessibilityInfo.announceForAccessibility(explanation);
  }

  const message = explain(isInOtherScript(text) ? "notHebrew" : retry);
  const outline = focused || !system ? "accent" : "surface";
  return (
    <View>
      {message !== null && (
        <MixedText role="alert" variant="caption" tone="danger" style={styles.message}>
          {message}
        </MixedText>
      )}
      <View style={[styles.field, theme.fill.surface, theme.border[outline]]}>
        <IconButton
          icon={system ? "fromHebrew" : "keyboard"}
          tone="accent"
          label={t(system ? "session.builtInKeyboard" : "session.systemKeyboard")}
          onPress={() => useSession.setState({ usesSystemKeyboard: !system })}
        />
        <TextInput
          // A field takes up a change of keyboard only when it gains focus anew.
          key={String(system)}
          aria-label={t("session.answer")}
          placeholder={t("session.answer")}
          placeholderTextColor={theme.colors.muted}
          value={text}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={check}
          submitBehavior="submit"
          inputMode={system ? "text" : "none"}
          enterKeyHint="done"
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance={theme.dark ? "dark" : "light"}
          cursorColor={theme.colors.accent}
          maxFontSizeMultiplier={1.5}
          style={[styles.input, text === "" ? styles.blank : styles.hebrew, theme.text.text]}
        />
        <IconButton
          icon="check"
          tone="onAccent"
          label={t("session.check")}
          disabled={isEmptyAnswer(text)}
          onPress={check}
          style={[styles.check, theme.fill.accent]}
        />
      </View>
      {!system && <HebrewKeyboard value={text} onChange={change} />}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
  field: { flexDirection: "row", margin: 6, borderWidth: 2, borderRadius: RADIUS },
  // The field's border shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingHorizontal: SPACE.sm,
    textAlign: "right",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  blank: { fontSize: 16 },
  hebrew: { fontFamily: HEBREW_FONT, fontSize: HEBREW_SIZES.table, writingDirection: "rtl" },
  check: { width: 56, margin: 2, borderRadius: RADIUS - 2 },
});
