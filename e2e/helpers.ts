import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Locator, type Page } from "@playwright/test";

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** The screen in front. Those behind it stay in the page, hidden from the accessibility tree. */
export function currentScreen(page: Page): Locator {
  return page.getByTestId("screen").filter({ has: page.getByRole("main") });
}

/** Loads the app, or restarts it over the same storage. */
export async function openApp(page: Page, url = "/") {
  await page.goto(url);
  await expect(currentScreen(page)).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  const tab = page.getByRole("navigation").getByRole("tab", { name });
  await tab.click();
  await expect(tab).toHaveAttribute("aria-selected", "true");
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}
