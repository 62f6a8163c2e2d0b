import { screen, within } from "@testing-library/react-native";
import { firstResult, searchFor } from "../support/dictionary-screen";
import { setOnline } from "../support/fake-network";
import { renderApp } from "../support/render-app";

test("acceptance 1: offline, כתב puts the verb with that root first, with binyan and gloss", async () => {
  setOnline(false);
  await renderApp();
  await searchFor("כתב");
  const row = within(firstResult());
  expect(row.getByText("לִכְתֹּב")).toBeOnTheScreen();
  expect(row.getByText("כ־ת־ב")).toBeOnTheScreen();
  expect(row.getByText("pa'al")).toBeOnTheScreen();
  expect(row.getByText(/^писать/)).toBeOnTheScreen();
});

test("acceptance 2: писать lists the verb, and zzz finds nothing", async () => {
  await renderApp();
  await searchFor("писать");
  expect(within(firstResult()).getByText("לִכְתֹּב")).toBeOnTheScreen();

  await searchFor("zzz");
  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
  expect(screen.getByText(/Hebrew or Russian\.$/)).toBeOnTheScreen();
  expect(screen.queryByTestId("result")).toBeNull();
});
