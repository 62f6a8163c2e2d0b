import { memo, use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewText } from "@/lib/components/hebrew-text";
import { HebrewWord } from "@/lib/components/hebrew-word";
import { Section } from "@/lib/components/section";
import { SpeakerButton } from "@/lib/components/speaker-button";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import type { Sense, Verb } from "@/lib/core/dictionary/types";
import { isolateHebrew } from "@/lib/i18n/bidi";
import { useSettings, useTheme } from "@/lib/stores/settings";
import { HEBREW_SIZES, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { ShowVowelsContext } from "./show-vowels";
import { fittingSize, otherSpelling } from "./table-layout";
import { VerbActions } from "./verb-actions";
import { VerbFacts } from "./verb-facts";

/** The width that the speaker and the paddings take from the headword's line. */
const BESIDE_HEADWORD = 2 * (SPACE.sm + SPACE.md) + TOUCH_TARGET;

function Headword({ verb }: { verb: Verb }): ReactElement {
  const theme = useTheme();
  const showVowels = use(ShowVowelsContext);
  const showTranscription = useSettings((settings) => settings.showTranscription);
  const { width, fontScale } = useTextRoom();
  const { headword } = verb;
  const room = (width - BESIDE_HEADWORD) / fontScale;
  const spelling = otherSpelling(headword, showVowels);
  return (
    <View>
      <View style={styles.line}>
        <HebrewWord
          role="heading"
          word={headword}
          showVowels={showVowels}
          size={fittingSize([headword], room, HEBREW_SIZES.headword)}
          style={styles.headword}
        />
        <SpeakerButton word={headword} style={theme.fill.marked} />
      </View>
      <View style={[styles.line, styles.wrapping]}>
        {spelling !== null && (
          <HebrewText size={20} tone="muted" style={styles.spelling}>
            {spelling}
          </HebrewText>
        )}
        {showTranscription && (
          <Text tone="muted" style={styles.transcription}>
            {headword.transcription}
          </Text>
        )}
      </View>
    </View>
  );
}

/** «гладить / погладить (утюгом)». */
function SenseLine({ sense, number }: { sense: Sense; number: number | null }): ReactElement {
  const { text, perfective, hint } = sense;
  const rest = [perfective && ` / ${perfective}`, hint && ` (${isolateHebrew(hint)})`].join("");
  return (
    <View accessible style={styles.sense}>
      {number !== null && (
        <Text variant="caption" tone="muted">
          {number}
        </Text>
      )}
      <Text variant={(number ?? 1) === 1 ? "subtitle" : "body"} style={styles.senseText}>
        {text}
        <Text tone="muted" style={styles.aside}>
          {rest}
        </Text>
      </Text>
    </View>
  );
}

export const VerbHeader = memo(function VerbHeader({ verb }: { verb: Verb }): ReactElement {
  const { t } = useTranslation("verb");
  const { t: grammar } = useTranslation("grammar");
  return (
    <Section>
      <View style={styles.top}>
        <Headword verb={verb} />
        <View style={styles.senses}>
          {verb.style && (
            <Text variant="caption" tone="suffix" style={styles.remark}>
              {grammar(`style.${verb.style}`)}
            </Text>
          )}
          {verb.senses.map((sense, index) => (
            <SenseLine
              key={index}
              sense={sense}
              number={verb.senses.length > 1 ? index + 1 : null}
            />
          ))}
          {!verb.hasInfinitive && (
            <Text variant="caption" tone="muted" style={styles.remark}>
              {t("noInfinitive")}
            </Text>
          )}
        </View>
      </View>
      <VerbFacts verb={verb} />
      <VerbActions verb={verb} />
    </Section>
  );
});

const styles = StyleSheet.create({
  top: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: 10 },
  // Reversed, so that a screen reader starts with the Hebrew.
  line: { flexDirection: "row-reverse", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  headword: { flex: 1 },
  spelling: { lineHeight: 24 },
  transcription: { flexGrow: 1, flexShrink: 1, lineHeight: 24 },
  senses: { gap: 2 },
  sense: { flexDirection: "row", alignItems: "baseline", gap: SPACE.sm },
  senseText: { flex: 1 },
  aside: { fontWeight: "400" },
  remark: { fontStyle: "italic" },
});
