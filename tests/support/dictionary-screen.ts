import { fireEvent, screen } from "@testing-library/react-native";
import { settle } from "./render-app";

export async function searchFor(query: string) {
  fireEvent.changeText(screen.getByLabelText(/^(Search|Поиск)$/), query);
  await settle();
}

export function firstResult() {
  return screen.getAllByTestId("result")[0]!;
}

export async function openFirstResult() {
  fireEvent.press(firstResult());
  await settle();
}
