import { screen } from "@testing-library/react-native";
import { THEMES } from "@/lib/theme/themes";
import { press, renderApp, restartApp } from "../support/render-app";

test("acceptance 12: the third theme persists across all screens after a restart", async () => {
  await renderApp("/settings");
  expect(screen.getByTestId("screen")).toHaveStyle(THEMES[0].fill.page);
  await press("button", /^Theme/);
  await press("radio", "Sand");

  await restartApp();
  for (const tab of ["Dictionary", "Study", "Education", "Progress", "Settings"]) {
    await press("tab", tab);
    expect(screen.getByRole("tab", { name: tab })).toBeSelected();
    expect(screen.getByTestId("screen")).toHaveStyle(THEMES[2]!.fill.page);
  }
  expect(screen.getByText("Sand")).toBeOnTheScreen();
});
