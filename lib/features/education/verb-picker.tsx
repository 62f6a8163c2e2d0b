import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View, VirtualizedList } from "react-native";
import { EmptyState } from "@/lib/components/empty-state";
import { HebrewKeyboard } from "@/lib/components/hebrew-keyboard";
import { Screen } from "@/lib/components/screen";
import { SearchField } from "@/lib/components/search-field";
import { Divider } from "@/lib/components/section";
import { VerbRow } from "@/lib/components/verb-row";
import { verbCriteria } from "@/lib/core/lessons/lesson-verbs";
import type { Lesson } from "@/lib/core/lessons/types";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { useSettings } from "@/lib/stores/settings";
import { SPACE } from "@/lib/theme/metrics";

interface VerbPickerProps {
  lesson: Lesson;
  /** Called after `onClose`. */
  onPick: (id: string) => void;
  onClose: () => void;
}

/** The dictionary's search, kept to the lesson's verbs, over the whole screen. */
export function VerbPicker({ lesson, onPick, onClose }: VerbPickerProps): ReactElement {
  const { t } = useTranslation(["education", "dictionary"]);
  const showVowels = useSettings((settings) => settings.showVowels);
  const [query, setQuery] = useState("");
  const [keyboardOpen, setKeyboardOpen] = useState(false);
  const ids = useMemo(() => new Set(dictionary.listVerbIds(verbCriteria(lesson.id))), [lesson]);
  const result = useMemo(() => dictionary.search(query, { ids, order: "frequency" }), [query, ids]);

  function renderRow({ item }: { item: number }): ReactElement {
    const { verb } = result.rowAt(item);
    function pick(): void {
      onClose();
      onPick(verb.id);
    }
    return <VerbRow testID="lesson-verb" verb={verb} showVowels={showVowels} onPress={pick} />;
  }

  const dock = (
    <>
      <View style={styles.searchRow}>
        <SearchField
          value={query}
          onChange={setQuery}
          builtInKeyboard={keyboardOpen}
          onBuiltInKeyboard={setKeyboardOpen}
        />
      </View>
      {keyboardOpen && (
        <HebrewKeyboard value={query} onChange={setQuery} onHide={() => setKeyboardOpen(false)} />
      )}
    </>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("picker.title")}
      onRequestClose={() => (keyboardOpen ? setKeyboardOpen(false) : onClose())}
    >
      <Screen title={t("picker.title")} back={onClose} footer={dock}>
        <VirtualizedList<number>
          // A new query starts from the top.
          key={query}
          data={result}
          getItemCount={() => result.count}
          getItem={(_, index) => index}
          keyExtractor={(index) => result.idAt(index)}
          renderItem={renderRow}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t("dictionary:nothing.title")}
              hint={t("picker.hint", { title: lesson.title })}
            />
          }
          windowSize={7}
          keyboardShouldPersistTaps="handled"
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: "row", padding: SPACE.sm },
});
