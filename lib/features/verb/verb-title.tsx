import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Text } from "@/lib/components/text";
import type { Verb } from "@/lib/core/dictionary/types";
import { ShowVowelsContext } from "./show-vowels";

/** Keeps the verb in the top bar once its header has scrolled away. */
export function VerbTitle({ verb }: { verb: Verb }): ReactElement {
  return (
    <View>
      <HebrewWord
        word={verb.headword}
        showVowels={use(ShowVowelsContext)}
        size={20}
        align="left"
        allowFontScaling={false}
        style={styles.headword}
      />
      <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {verb.senses.map(({ text }) => text).join(", ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headword: { lineHeight: 29, paddingHorizontal: 0 },
});
