import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HebrewText } from "@/lib/components/hebrew-text";
import { MixedText } from "@/lib/components/mixed-text";
import { RootText } from "@/lib/components/root-text";
import { Text } from "@/lib/components/text";
import type { RootType } from "@/lib/core/conjugation/grammar";
import type { Verb } from "@/lib/core/dictionary/types";
import { SPACE } from "@/lib/theme/metrics";

/** Kinds of root that are named after a letter, though ללכת and לקחת only follow their rules. */
const FIRST_LETTERS: Partial<Record<RootType, string>> = { "pe-yod": "י", "pe-nun": "נ" };

function Fact({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" tone="muted" style={styles.name}>
        {name}
      </Text>
      {children}
    </View>
  );
}

/** The root, the binyan, the prepositions and the kind of root. */
export function VerbFacts({ verb }: { verb: Verb }): ReactElement {
  const { t } = useTranslation("verb");
  const { t: grammar } = useTranslation("grammar");

  function nameOf(type: RootType): string {
    const letter = FIRST_LETTERS[type];
    if (letter && letter !== verb.root[0]) return t("likeFirstLetter", { letter });
    return grammar(`rootType.${type}`);
  }

  return (
    <View style={styles.facts}>
      <View style={styles.row}>
        <Fact name={grammar("terms.root")}>
          <RootText root={verb.root} tone="text" align="left" style={styles.hebrew} />
        </Fact>
        <Fact name={grammar("terms.binyan")}>
          <Text style={styles.value}>{grammar(`binyan.${verb.binyan}`)}</Text>
        </Fact>
        {verb.prepositions.length > 0 && (
          <Fact name={t("prepositions")}>
            <HebrewText size="inline" align="left" style={styles.hebrew}>
              {verb.prepositions.join(", ")}
            </HebrewText>
          </Fact>
        )}
      </View>
      <MixedText variant="caption" tone="muted" style={styles.types}>
        {verb.rootTypes.map(nameOf).join(" · ")}
      </MixedText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: 2 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.lg },
  fact: { maxWidth: "100%" },
  name: { fontSize: 13 },
  value: { lineHeight: 26 },
  hebrew: { lineHeight: 26, paddingHorizontal: 0 },
  types: { lineHeight: 22 },
});
