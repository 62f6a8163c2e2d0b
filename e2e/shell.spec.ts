import { currentScreen, expect, expectAccessible, openApp, openTab, test } from "./helpers";

const TABS = ["Dictionary", "Study", "Education", "Progress", "Settings"];

test("acceptance 12: the third theme persists across all screens after a restart", async ({
  page,
}) => {
  await openApp(page, "/settings");
  await expect(currentScreen(page)).toHaveCSS("background-color", "rgb(238, 238, 242)");
  await page.getByRole("button", { name: "Theme" }).click();
  await page.getByRole("radio").nth(2).click();

  await openApp(page);
  for (const tab of TABS) {
    await openTab(page, tab);
    await expect(currentScreen(page)).toHaveCSS("background-color", "rgb(238, 224, 196)");
  }
});

test("the tabs and a dialog pass the accessibility checks", async ({ page }) => {
  await openApp(page);
  for (const tab of TABS) {
    await openTab(page, tab);
    await expectAccessible(page);
  }
  await page.getByRole("button", { name: "Theme" }).click();
  await expect(page.getByRole("radio", { name: "Light" })).toBeChecked();
  await expectAccessible(page);
});

test("a dialog closes on Escape and on a tap outside, which presses nothing else", async ({
  page,
}) => {
  await openApp(page, "/settings");
  const dialog = page.getByRole("dialog", { name: "Language" });
  for (const close of [() => page.keyboard.press("Escape"), () => page.touchscreen.tap(40, 820)]) {
    await page.getByRole("button", { name: "Language" }).click();
    await expect(dialog).toBeVisible();
    await close();
    await expect(dialog).toBeHidden();
  }
  await expect(page).toHaveURL("/settings");
});

test("an unknown address leads back to the dictionary", async ({ page }) => {
  await openApp(page, "/no/such/page");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/");
});

test.describe("in a browser set to Hebrew", () => {
  test.use({ locale: "he-IL" });

  test("the interface is Russian and runs left to right", async ({ page }) => {
    await openApp(page);
    await expect(page.locator("html")).toHaveAttribute("lang", "ru");
    const first = await page.getByRole("tab", { name: "Словарь" }).boundingBox();
    expect(first?.x).toBe(0);
  });
});
