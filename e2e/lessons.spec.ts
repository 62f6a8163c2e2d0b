import { currentScreen, expect, expectAccessible, openApp, test } from "./helpers";

test("a lesson builds the verb and the form that the learner picks", async ({ page }) => {
  await openApp(page, "/education");
  await page.getByRole("button", { name: "Последняя буква" }).first().click();
  await expect(page.getByTestId("pattern-step").first()).toContainText("קָטָה");
  await expectAccessible(page);

  await page.getByRole("button", { name: /^Verb/ }).click();
  await page.getByRole("searchbox").fill("строить");
  await expectAccessible(page);
  await page.getByRole("button", { name: "לִבְנוֹת" }).click();
  await page.getByRole("button", { name: /^Person/ }).click();
  await page.getByRole("radio", { name: "she" }).click();
  await expect(page.getByTestId("example-step").last()).toContainText("בָּנְתָה");
});

test("How it's built opens the lesson at this verb's steps", async ({ page }) => {
  await openApp(page, "/verb/clm-hitpael");
  await page.getByRole("link", { name: "How it's built" }).click();
  const steps = currentScreen(page).getByTestId("example-step");
  await expect(steps.first()).toBeInViewport();
  await expect(steps.last()).toContainText("מִצְטַלֵּם");
});
