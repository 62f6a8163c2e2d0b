import { Redirect, useLocalSearchParams } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Screen } from "@/lib/components/screen";
import { TapShield } from "@/lib/components/tap-shield";
import { Text } from "@/lib/components/text";
import { useTextRoom } from "@/lib/components/text-room";
import { currentResult, scoreOf, SESSION_KINDS } from "@/lib/core/exercises/session";
import { SPACE } from "@/lib/theme/metrics";
import { ChoiceTiles } from "./choice-tiles";
import { Feedback } from "./feedback";
import { IdentifyForm } from "./identify-form";
import { returnToHub } from "./navigation";
import { Prompt } from "./prompt";
import { closeSession, startSession, useSession } from "./session-store";
import { Summary } from "./summary";
import { TypedAnswer } from "./typed-answer";

export function SessionScreen(): ReactElement | null {
  const { t } = useTranslation("study");
  const params = useLocalSearchParams();
  const { cramped } = useTextRoom();
  const kind = SESSION_KINDS.find((known) => known === params.kind);
  const session = useSession((state) => state.session);
  const typesWhatIsHeard = useSession((state) => state.typesWhatIsHeard);

  useLayoutEffect(() => {
    if (kind) startSession(kind);
    return closeSession;
  }, [kind]);

  if (!kind) return <Redirect href="/study" />;
  if (!session) return null;
  const { question, results, length } = session;
  const name = kind === "review" ? t("session.review") : t(`exercise.${kind}`);
  // Large text would break the name, and the question needs the room more.
  const title = cramped ? undefined : name;
  if (!question) {
    if (results.length === 0) return <Redirect href="/study" />;
    return <Summary title={title} score={scoreOf(session)} />;
  }

  const result = currentResult(session);
  const number = results.length + (result ? 0 : 1);
  const typed =
    question.exercise === "write" || (question.exercise === "listen" && typesWhatIsHeard);
  return (
    <Screen
      key={number}
      title={title}
      back={returnToHub}
      actions={
        <Text tone="muted" style={styles.counter}>
          {t("session.counter", { number, length })}
        </Text>
      }
      scroll
      footer={result ? <Feedback result={result} /> : typed && <TypedAnswer question={question} />}
    >
      <Prompt question={question} answered={result !== undefined} />
      {"options" in question && !typed && <ChoiceTiles {...question} answer={result?.answer} />}
      {question.exercise === "identify" && <IdentifyForm answered={result !== undefined} />}
      <TapShield />
    </Screen>
  );
}

const styles = StyleSheet.create({ counter: { paddingHorizontal: SPACE.sm } });
