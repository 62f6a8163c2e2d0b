import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/lib/components/choice-row";
import { Section } from "@/lib/components/section";
import { SettingRow } from "@/lib/components/setting-row";
import type { Slot } from "@/lib/core/conjugation/pattern";
import type { Verb } from "@/lib/core/dictionary/types";
import { slotsOf, tenseOf, withTense } from "@/lib/core/lessons/lesson-verbs";
import type { Lesson } from "@/lib/core/lessons/types";
import { pronounLabel } from "@/lib/i18n/grammar-labels";
import { useSettings } from "@/lib/stores/settings";
import { VerbPicker } from "./verb-picker";

interface ExampleChoicesProps {
  lesson: Lesson;
  verb: Verb;
  slot: Slot;
  onVerb: (id: string) => void;
  onSlot: (slot: Slot) => void;
}

/** Which verb and which of its forms to build. */
export function ExampleChoices({
  lesson,
  verb,
  slot,
  onVerb,
  onSlot,
}: ExampleChoicesProps): ReactElement {
  const { t } = useTranslation("education");
  const { t: grammar } = useTranslation("grammar");
  const showVowels = useSettings((settings) => settings.showVowels);
  const [picking, setPicking] = useState(false);
  const slots = slotsOf(verb);
  const tenses = [...new Set(slots.map(tenseOf))].map((value) => ({
    value,
    label: grammar(value === "infinitive" ? "terms.infinitive" : `tense.${value}`),
  }));
  const persons = slots
    .filter((cell) => cell !== "infinitive")
    .filter((cell) => tenseOf(cell) === tenseOf(slot))
    .map((value) => ({ value, label: pronounLabel(grammar, value) }));

  return (
    <>
      <Section title={t("example.title")}>
        <SettingRow
          label={t("example.verb")}
          hint={`${showVowels ? verb.infinitive : verb.infinitivePlain} — ${verb.translations[0] ?? ""}`}
          value={t("example.change")}
          onPress={() => setPicking(true)}
        />
        <ChoiceRow
          label={t("example.form")}
          options={tenses}
          value={tenseOf(slot)}
          onChange={(tense) => onSlot(withTense(slot, tense))}
        />
        {persons.length > 0 && (
          <ChoiceRow<Slot>
            label={t("example.person")}
            options={persons}
            value={slot}
            onChange={onSlot}
          />
        )}
      </Section>
      {picking && <VerbPicker lesson={lesson} onPick={onVerb} onClose={() => setPicking(false)} />}
    </>
  );
}
