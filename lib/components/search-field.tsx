import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "./icon-button";
import { Icon } from "./icons";
import { useTheme } from "@/lib/stores/settings";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** The built-in keyboard is typing, so the system's stays down and the caret at the end. */
  builtInKeyboard: boolean;
  onBuiltInKeyboard: (open: boolean) => void;
}

export function SearchField({
  value,
  onChange,
  builtInKeyboard,
  onBuiltInKeyboard,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation(["dictionary", "common"]);
  const theme = useTheme();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear(): void {
    onChange("");
    input.current?.focus();
  }

  function switchKeyboard(): void {
    // A field reads `inputMode` only as it takes the focus.
    input.current?.blur();
    onBuiltInKeyboard(!builtInKeyboard);
  }

  const outline = theme.border[focused || builtInKeyboard ? "accent" : "surface"];
  return (
    <View style={[styles.pill, theme.fill.surface]}>
      <View style={[styles.outline, outline]} />
      <Icon name="search" size={22} tone="muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t("search.label")}
        placeholder={t("search.placeholder")}
        placeholderTextColor={theme.colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode={builtInKeyboard ? "none" : "text"}
        selection={builtInKeyboard ? { start: value.length, end: value.length } : undefined}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        spellCheck={false}
        keyboardAppearance={theme.dark ? "dark" : "light"}
        cursorColor={theme.colors.accent}
        style={[styles.input, theme.text.text]}
      />
      {value !== "" && (
        <IconButton icon="close" size={22} tone="muted" label={t("search.clear")} onPress={clear} />
      )}
      <IconButton
        icon="keyboard"
        tone={builtInKeyboard ? "accent" : "muted"}
        label={t("common:keyboard.label")}
        aria-expanded={builtInKeyboard}
        onPress={switchKeyboard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    borderRadius: TOUCH_TARGET / 2,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderRadius: TOUCH_TARGET / 2,
    pointerEvents: "none",
  },
  // The pill's outline shows the focus, in place of the browser's.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.sm,
    paddingRight: 0,
    paddingVertical: 0,
    fontSize: 17,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
