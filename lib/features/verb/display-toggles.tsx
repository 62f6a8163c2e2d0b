import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewText } from "@/lib/components/hebrew-text";
import { Pressable } from "@/lib/components/pressable";
import { Text } from "@/lib/components/text";
import type { Tone } from "@/lib/theme/palettes";
import { updateSettings, useSettings, useTheme } from "@/lib/stores/settings";
import { RADIUS } from "@/lib/theme/metrics";

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  /** A sample of what the toggle shows. */
  glyph: (tone: Tone) => ReactNode;
}

function Toggle({ label, on, onChange, glyph }: ToggleProps): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="switch"
      label={label}
      checked={on}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View
        aria-hidden
        style={[styles.cap, on && theme.fill.marked, theme.border[on ? "accent" : "divider"]]}
      >
        {glyph(on ? "accent" : "muted")}
      </View>
    </Pressable>
  );
}

interface DisplayTogglesProps {
  showVowels: boolean;
  onVowels: (on: boolean) => void;
}

/** In the top bar, so that they can be reached from any table. */
export function DisplayToggles({ showVowels, onVowels }: DisplayTogglesProps): ReactElement {
  const { t } = useTranslation("verb");
  const showTranscription = useSettings((settings) => settings.showTranscription);
  return (
    <>
      <Toggle
        label={t("transcription")}
        on={showTranscription}
        onChange={(on) => updateSettings({ showTranscription: on })}
        glyph={(tone) => (
          <Text tone={tone} allowFontScaling={false}>
            [а́]
          </Text>
        )}
      />
      <Toggle
        label={t("vowels")}
        on={showVowels}
        onChange={onVowels}
        glyph={(tone) => (
          <HebrewText size={22} tone={tone} align="center" allowFontScaling={false}>
            אָ
          </HebrewText>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", borderRadius: RADIUS },
  cap: {
    width: 40,
    height: 38,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
  },
});
