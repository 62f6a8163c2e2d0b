import { router } from "expo-router";
import { memo, use, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Section } from "@/lib/components/section";
import { Text } from "@/lib/components/text";
import { VerbRow } from "@/lib/components/verb-row";
import type { DerivedType, Verb } from "@/lib/core/dictionary/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { SPACE } from "@/lib/theme/metrics";
import { DerivedRow } from "./derived-row";
import { ShowVowelsContext } from "./show-vowels";
import type { Anchor } from "./use-card-scroll";

/** Which half of a pair of an active verb and its passive this one is. */
function voiceOf({ binyan }: Verb): "active" | "passive" {
  return ["nifal", "pual", "hufal"].includes(binyan) ? "passive" : "active";
}

interface RelatedTabProps {
  verb: Verb;
  markedWord: DerivedType | null;
  anchor: Anchor;
}

export const RelatedTab = memo(function RelatedTab({
  verb,
  markedWord,
  anchor,
}: RelatedTabProps): ReactElement {
  const { t } = useTranslation("verb");
  const showVowels = use(ShowVowelsContext);
  const { verbs, partnerId, derived } = useMemo(() => dictionary.getRelated(verb.id), [verb]);

  function nothing(message: string): ReactElement {
    return (
      <Text tone="muted" style={styles.nothing}>
        {message}
      </Text>
    );
  }

  return (
    <>
      <Section title={t("related.family")}>
        {verbs.length === 0 && nothing(t("related.noFamily"))}
        {verbs.map((relative) => (
          <VerbRow
            key={relative.id}
            testID="relative"
            verb={relative}
            showVowels={showVowels}
            onPress={() => router.push({ pathname: "/verb/[id]", params: { id: relative.id } })}
            remark={relative.id === partnerId ? t(`related.${voiceOf(relative)}`) : null}
          />
        ))}
      </Section>
      <Section title={t("related.derived")}>
        {derived.length === 0 && nothing(t("related.noDerived"))}
        {derived.map((word) => (
          <DerivedRow
            key={word.id}
            ref={word.type === markedWord ? anchor("marked") : undefined}
            derived={word}
            marked={word.type === markedWord}
          />
        ))}
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  nothing: { padding: SPACE.md },
});
