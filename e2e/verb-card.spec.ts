import type { Page } from "@playwright/test";
import { currentScreen, expect, expectAccessible, openApp, test } from "./helpers";

const TENSES = ["past", "present", "future", "imperative"];
const MARK = /[\u05B0-\u05BC\u05C1\u05C2\u05C7]/;

/** The Hebrew texts that break over lines or leave their cell. */
function brokenWords(page: Page) {
  return page.locator('[data-testid*="."] [lang="he"]').evaluateAll((words) =>
    words
      .filter((word) => {
        if (word.textContent.includes(" ")) return false;
        const range = document.createRange();
        range.selectNodeContents(word);
        const text = range.getBoundingClientRect();
        const cell = word.closest("button")!.getBoundingClientRect();
        const lineHeight = parseFloat(getComputedStyle(word).lineHeight);
        return (
          word.clientHeight > lineHeight + 1 || text.left < cell.left || text.right > cell.right
        );
      })
      .map((word) => word.textContent),
  );
}

test("acceptance 3: four pointed and highlighted tables, whose marks the toggle removes", async ({
  page,
}) => {
  await openApp(page, "/verb/ktb-paal");
  await page.getByRole("tab", { name: "Forms" }).click();
  for (const tense of TENSES) await expect(page.getByTestId(tense)).toContainText(MARK);
  const cell = page.getByTestId("future.2mp");
  await expect(cell).toContainText("תִּכְתְּבוּ");
  await expect(cell.getByTestId("prefix")).toHaveCSS("color", "rgb(138, 31, 214)");
  await expect(cell.getByTestId("suffix")).toHaveCSS("color", "rgb(173, 68, 0)");
  await expectAccessible(page);

  await page.getByRole("switch", { name: "Vowel marks" }).click();
  for (const tense of TENSES) await expect(page.getByTestId(tense)).not.toContainText(MARK);
  await expect(cell).toContainText("תכתבו");
  await expect(cell.getByTestId("prefix")).toHaveText("ת");
  await expect(page.getByRole("heading", { name: "לכתוב" })).toBeVisible();
  await expect(page.getByText("כ־ת־ב")).toBeVisible();
});

test("acceptance 5: Related lists the root's verbs and the derived words, and opens a verb", async ({
  page,
}) => {
  await openApp(page, "/verb/ktb-paal");
  await page.getByRole("tab", { name: "Related" }).click();
  await expect(page.getByTestId("noun")).toContainText("כְּתִיבָה");
  await expect(page.getByTestId("participle")).toContainText("כּוֹתֵב");
  await page.getByRole("button", { name: "passive participle" }).click();
  await expect(page.getByTestId("passive")).toContainText("כְּתוּבוֹת");
  await expectAccessible(page);

  await page.getByRole("button", { name: "hif'il" }).click();
  await expect(page).toHaveURL("/verb/ktb-hifil");
  await expect(currentScreen(page).getByRole("heading", { name: "לְהַכְתִּיב" })).toBeVisible();
});

test("the tense bar jumps to each table, and follows the scroll", async ({ page }) => {
  await openApp(page, "/verb/hyh-paal");
  for (const name of ["Imperative", "Present", "Future", "Past"]) {
    const tab = page.getByRole("tab", { name });
    await tab.click();
    await expect(page.getByRole("heading", { name })).toBeInViewport();
    await expect(tab).toHaveAttribute("aria-selected", "true");
  }
  await page.getByTestId("imperative").evaluate((table) => table.scrollIntoView());
  await expect(page.getByRole("tab", { name: "Imperative", selected: true })).toBeVisible();
});

// A browser has no text size of its own: at 200% zoom a 390-point screen is 195 wide.
for (const width of [195, 320, 390, 768]) {
  test(`at ${width} points no form breaks or is clipped, and prefixes are at the right`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    for (const id of ["ypyp-hitpael", "shmsh-hitpael", "ebr-hufal", "ktb-paal"]) {
      await openApp(page, `/verb/${id}`);
      await expect(page.getByTestId("imperative")).toBeVisible();
      for (const marks of ["on", "off"]) {
        // The tables that are out of view follow the toggle a moment later.
        const future = expect(page.getByTestId("future"));
        await (marks === "on" ? future : future.not).toContainText(MARK);
        expect(await brokenWords(page), `${id}, marks ${marks}`).toEqual([]);
        await page.getByRole("switch", { name: "Vowel marks" }).click();
      }
    }
    const cell = page.getByTestId("future.2mp");
    const prefix = (await cell.getByTestId("prefix").boundingBox())!;
    const suffix = (await cell.getByTestId("suffix").boundingBox())!;
    expect(prefix.x).toBeGreaterThan(suffix.x);
    expect(prefix.y).toBe(suffix.y);
  });
}
