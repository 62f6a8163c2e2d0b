import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { ChipGroup } from "@/lib/components/chip-group";
import { Text } from "@/lib/components/text";
import { BINYANIM, CELL_FEATURES, CELLS, TENSES } from "@/lib/core/conjugation/grammar";
import type { Binyan, Cell, Tense } from "@/lib/core/conjugation/grammar";
import { capitalize, pronounLabel } from "@/lib/i18n/grammar-labels";
import { SPACE } from "@/lib/theme/metrics";
import { submitAnswer } from "./session-store";

function Field({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function IdentifyForm({ answered }: { answered: boolean }): ReactElement {
  const { t } = useTranslation("study");
  const { t: grammar } = useTranslation("grammar");
  const [tense, setTense] = useState<Tense | null>(null);
  const [cell, setCell] = useState<Cell | null>(null);
  const [binyan, setBinyan] = useState<Binyan | null>(null);
  const tenseLabel = capitalize(grammar("terms.tense"));
  const binyanLabel = capitalize(grammar("terms.binyan"));

  function chooseTense(chosen: Tense): void {
    if (chosen !== tense) setCell(null);
    setTense(chosen);
  }

  return (
    <>
      <Field label={binyanLabel}>
        <ChipGroup
          label={binyanLabel}
          values={BINYANIM}
          titleOf={(value) => grammar(`binyan.${value}`)}
          value={binyan}
          onChange={setBinyan}
          disabled={answered}
        />
      </Field>
      <Field label={tenseLabel}>
        <ChipGroup
          label={tenseLabel}
          values={TENSES}
          titleOf={(value) => grammar(`tenseShort.${value}`)}
          value={tense}
          onChange={chooseTense}
          disabled={answered}
        />
      </Field>
      <Field label={t("session.person")}>
        {tense ? (
          <ChipGroup
            label={t("session.person")}
            values={CELLS.filter((value) => CELL_FEATURES[value].tense === tense)}
            titleOf={(value) => pronounLabel(grammar, value)}
            value={cell}
            onChange={setCell}
            disabled={answered}
          />
        ) : (
          <Text tone="muted" style={styles.waiting}>
            {t("session.tenseFirst")}
          </Text>
        )}
      </Field>
      {!answered && (
        <Button
          title={t("session.check")}
          disabled={!cell || !binyan}
          onPress={() => cell && binyan && submitAnswer({ kind: "analysis", cell, binyan })}
          style={styles.check}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.xs },
  check: { marginTop: "auto" },
  waiting: { paddingHorizontal: SPACE.xs, paddingVertical: 13 },
});
