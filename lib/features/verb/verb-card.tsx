import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Screen } from "@/lib/components/screen";
import { SegmentedTabs } from "@/lib/components/segmented-tabs";
import type { CardTarget } from "@/lib/core/dictionary/card-target";
import type { Verb } from "@/lib/core/dictionary/types";
import { useSettings } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";
import { DisplayToggles } from "./display-toggles";
import { FormsTab } from "./forms-tab";
import { RelatedTab } from "./related-tab";
import { ShowVowelsContext } from "./show-vowels";
import { TenseBar } from "./tense-bar";
import { useCardScroll } from "./use-card-scroll";
import { VerbHeader } from "./verb-header";
import { VerbTitle } from "./verb-title";

const TABS = ["forms", "related"] as const;

export function VerbCard({ verb, target }: { verb: Verb; target: CardTarget }): ReactElement {
  const { t } = useTranslation("verb");
  const [showVowels, setShowVowels] = useState(() => useSettings.getState().showVowels);
  const [tab, setTab] = useState<(typeof TABS)[number]>(target.derived ? "related" : "forms");
  const { scrollView, scrollProps, anchor, tense, jumpTo, pastHeadword } = useCardScroll();
  return (
    <ShowVowelsContext value={showVowels}>
      <Screen
        back
        subject={pastHeadword && <VerbTitle verb={verb} />}
        actions={<DisplayToggles showVowels={showVowels} onVowels={setShowVowels} />}
        footer={tab === "forms" && <TenseBar current={tense} onJump={jumpTo} />}
      >
        <ScrollView ref={scrollView} testID="card" {...scrollProps}>
          <View ref={anchor("content")} collapsable={false} style={styles.content}>
            <VerbHeader verb={verb} />
            <SegmentedTabs
              options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === "forms" ? (
              <FormsTab verb={verb} markedCells={target.cells} anchor={anchor} current={tense} />
            ) : (
              <RelatedTab verb={verb} markedWord={target.derived} anchor={anchor} />
            )}
          </View>
        </ScrollView>
      </Screen>
    </ShowVowelsContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.md },
});
