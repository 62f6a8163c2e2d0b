import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Attempt } from "@/lib/core/user-data/attempt";
import { DEFAULT_SETTINGS, type Settings } from "@/lib/core/user-data/settings";
import type { StudyItem } from "@/lib/core/user-data/study-item";
import { useSession } from "@/lib/features/study/session-store";
import { attemptValues } from "@/lib/stores/attempts";
import { SETTINGS_NAME } from "@/lib/stores/settings";
import { userStorage } from "@/lib/stores/storage";
import { STUDY_ITEMS_NAME, useStudyList } from "@/lib/stores/study-list";
import { renderApp, settle } from "./render-app";
import { listOf } from "./study";

interface Saved {
  verbs?: readonly (string | StudyItem)[];
  settings?: Partial<Settings>;
  attempts?: readonly Attempt[];
  /** Local time. By default a Monday. */
  now?: string;
}

/** Starts the app over this saved data. */
export async function renderWith(url: string, saved: Saved) {
  const { verbs = [], settings, attempts = [], now = "2027-03-08T12:00" } = saved;
  jest.useFakeTimers({ now: new Date(now) });
  await userStorage.open();
  await userStorage.replaceAll(
    new Map([
      ...attemptValues(attempts),
      [STUDY_ITEMS_NAME, [...listOf(verbs).values()]],
      [SETTINGS_NAME, { ...DEFAULT_SETTINGS, ...settings }],
    ]),
  );
  return renderApp(url);
}

export const itemOf = (verbId: string) => useStudyList.getState().items.get(verbId);

export const currentQuestion = () => useSession.getState().session!.question!;

export async function chooseOption(which: "right" | "wrong", taps = 1) {
  const question = currentQuestion();
  const options = "options" in question ? question.options : [];
  const index = options.findIndex((option) => (option === question.target) === (which === "right"));
  const tile = screen.getAllByTestId("option")[index]!;
  // In one batch, as when a second tap lands before the screen is drawn again.
  await act(() => {
    for (let tap = 0; tap < taps; tap++) fireEvent.press(tile);
    return Promise.resolve();
  });
  await settle();
}

export function typeAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText("Your answer"), text);
}
