import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { i18n } from "@/lib/i18n/i18n";
import { hasClip, playWord, type SpokenWord } from "@/lib/stores/audio";
import { useAudioPack } from "@/lib/stores/audio-pack";
import { useNetwork } from "@/lib/stores/network";
import { TOUCH_TARGET } from "@/lib/theme/metrics";
import { Icon } from "./icons";
import { Pressable } from "./pressable";

export interface Speaker {
  play: () => void;
  /** There is no clip and no network. The control stays enabled, so that a tap can say why. */
  dimmed: boolean;
  /** For the control's `accessibilityHint`. */
  hint: string | undefined;
}

/** For a control of your own, such as a whole cell, with a `SpeakerIcon` inside it. */
export function useSpeaker(word: SpokenWord): Speaker {
  const online = useNetwork((network) => network.online);
  // Read through the pack's store, so that it is asked again when the pack comes or goes.
  const dimmed = useAudioPack(() => !online && !hasClip(word.audioKey));
  return {
    play: () => void playWord(word),
    dimmed,
    hint: dimmed ? i18n.t("audio:offline") : undefined,
  };
}

export function SpeakerIcon({ dimmed, size }: { dimmed: boolean; size?: number }): ReactElement {
  if (!dimmed) return <Icon name="speaker" size={size} tone="accent" />;
  return (
    <View testID="dimmed-speaker" style={styles.dimmed}>
      <Icon name="speaker" size={size} tone="muted" />
    </View>
  );
}

interface SpeakerButtonProps {
  word: SpokenWord;
  /** In place of "Listen: <word>", where the word must not be given away. */
  label?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function SpeakerButton({ word, label, size, style }: SpeakerButtonProps): ReactElement {
  const { t } = useTranslation("audio");
  const { play, dimmed, hint } = useSpeaker(word);
  return (
    <Pressable
      label={label ?? t("listen", { word: word.text })}
      accessibilityHint={hint}
      onPress={play}
      style={[styles.button, style]}
    >
      <SpeakerIcon dimmed={dimmed} size={size} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: TOUCH_TARGET / 2 },
  dimmed: { opacity: 0.45 },
});
