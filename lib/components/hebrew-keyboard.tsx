import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/stores/settings";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { HebrewText } from "./hebrew-text";
import { Icon } from "./icons";
import { Pressable, type PressableProps } from "./pressable";
import { useHideTabBar } from "./tab-bar-visibility";
import { Text } from "./text";

const GERESH = "\u05F3";
const FINAL_LETTERS = "ךםןףץ";

/** The Israeli layout. Each row is listed from its leftmost key. */
const TOP_ROW = [GERESH, ..."קראטוןםפ"];
const MIDDLE_ROW = [..."שדגכעיחלךף"];
const BOTTOM_ROW = [..."זסבהנמצתץ"];

/** One character with the marks on it. */
const LAST_LETTER = /.\p{M}*$/u;

interface HebrewKeyboardProps {
  value: string;
  onChange: (value: string) => void;
  /** Adds a key that puts the keyboard away. */
  onHide?: () => void;
  disabled?: boolean;
}

function Key({ span = 1, children, ...rest }: PressableProps & { span?: number }): ReactElement {
  const theme = useTheme();
  return (
    <Pressable style={[styles.key, { flex: span }]} {...rest}>
      <View style={[styles.cap, theme.fill.surface]}>{children}</View>
    </Pressable>
  );
}

/** Types at the end of `value`. Put it in a screen's footer; the tab bar hides while it is there. */
export function HebrewKeyboard({
  value,
  onChange,
  onHide,
  disabled,
}: HebrewKeyboardProps): ReactElement {
  const { t } = useTranslation();
  useHideTabBar(true);

  function nameOf(letter: string): string {
    if (letter === GERESH) return t("keyboard.geresh");
    return FINAL_LETTERS.includes(letter) ? t("keyboard.finalLetter", { letter }) : letter;
  }

  function letterKey(letter: string): ReactElement {
    return (
      <Key
        key={letter}
        label={nameOf(letter)}
        disabled={disabled}
        onPress={() => onChange(value + letter)}
      >
        <HebrewText size={22} align="center" maxFontSizeMultiplier={1.3}>
          {letter}
        </HebrewText>
      </Key>
    );
  }

  return (
    <View role="group" aria-label={t("keyboard.label")} style={styles.keyboard}>
      <View style={styles.row}>
        {TOP_ROW.map(letterKey)}
        <Key
          label={t("keyboard.backspace")}
          disabled={disabled}
          onPress={() => onChange(value.replace(LAST_LETTER, ""))}
          onLongPress={() => onChange("")}
        >
          <Icon name="backspace" size={22} tone="accent" />
        </Key>
      </View>
      <View style={styles.row}>{MIDDLE_ROW.map(letterKey)}</View>
      <View style={[styles.row, styles.indented]}>{BOTTOM_ROW.map(letterKey)}</View>
      <View style={[styles.row, styles.indented]}>
        <Key span={7} disabled={disabled} onPress={() => onChange(`${value} `)}>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {t("keyboard.space")}
          </Text>
        </Key>
        {onHide && (
          <Key span={2} label={t("keyboard.hide")} onPress={onHide}>
            <Icon name="hideKeyboard" tone="accent" />
          </Key>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { padding: SPACE.xs },
  row: { flexDirection: "row" },
  indented: { paddingHorizontal: "5%" },
  // Ten keys share a phone's width, so the gaps between the caps belong to the keys.
  key: { minWidth: 0, padding: 2, borderRadius: RADIUS },
  cap: { minHeight: 46, alignItems: "center", justifyContent: "center", borderRadius: RADIUS - 2 },
});
