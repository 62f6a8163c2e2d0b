import type { Page } from "@playwright/test";
import { currentScreen, expect, expectAccessible, openApp, test } from "./helpers";

function field(page: Page) {
  return page.getByRole("searchbox", { name: "Search" });
}

function firstResult(page: Page) {
  return page.getByTestId("result").first();
}

function scrollTop(page: Page) {
  return page.getByTestId("results").evaluate((list) => list.scrollTop);
}

async function scrollListTo(page: Page, top: number) {
  await page.getByTestId("results").evaluate((list, y) => (list.scrollTop = y), top);
}

test("acceptance 1: offline, כתב puts the verb with that root first", async ({ page }) => {
  await openApp(page);
  await page.context().setOffline(true);
  await field(page).fill("כתב");
  for (const text of ["לִכְתֹּב", "כ־ת־ב", "pa'al", "писать"]) {
    await expect(firstResult(page)).toContainText(text);
  }
  await expectAccessible(page);
});

test("acceptance 2: писать lists the verb, and zzz finds nothing", async ({ page }) => {
  await openApp(page);
  await field(page).fill("писать");
  await expect(firstResult(page)).toContainText("לִכְתֹּב");
  await field(page).fill("zzz");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await expect(page.getByTestId("result")).toHaveCount(0);
  await expectAccessible(page);
});

for (const [query, id, form] of [
  ["כתב", "ktb-paal", "כָּתַבְתִּי"],
  ["דיברתי", "dbr-piel", "דִּבַּרְתִּי"],
  ["писать", "ktb-paal", "כָּתַבְתִּי"],
] as const) {
  test(`${query} leads to the right table`, async ({ page }) => {
    await openApp(page);
    await field(page).pressSequentially(query);
    await firstResult(page).click();
    await expect(page).toHaveURL(new RegExp(`/verb/${id}`));
    await expect(page.getByTestId("past.1s")).toContainText(form);
  });
}

test("a form opens the card at its cell, marked", async ({ page }) => {
  await openApp(page);
  await field(page).fill("ידברו");
  await firstResult(page).click();
  await expect(page.getByTestId("future.3mp").getByTestId("marked")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("tab", { name: "Future" })).toHaveAttribute("aria-selected", "true");
});

for (const query of ["", "לה"]) {
  test(`Back restores the query "${query}" and the scroll position`, async ({ page }) => {
    await openApp(page);
    await field(page).fill(query);
    await expect(async () => {
      await scrollListTo(page, 5000);
      expect(await scrollTop(page)).toBe(5000);
    }).toPass();
    const rowInView = () =>
      page.evaluate(() => document.elementFromPoint(200, 300)?.closest("button")?.textContent);
    await expect.poll(rowInView).toBeTruthy();
    const row = await rowInView();

    await page.touchscreen.tap(200, 300);
    await expect(page.getByRole("tab", { name: "Forms" })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
    await expect(field(page)).toHaveValue(query);
    await expect.poll(rowInView).toBe(row);
    expect(await scrollTop(page)).toBe(5000);
  });
}

test("the list reaches its last verb with few rows drawn, and new results start at the top", async ({
  page,
}) => {
  await openApp(page);
  const list = page.getByTestId("results");
  await expect(async () => {
    await scrollListTo(page, 1e7);
    expect(await scrollTop(page)).toBeGreaterThan(4000 * 60);
  }).toPass();
  await expect(list.getByTestId("result").last()).toBeInViewport();
  expect(await list.getByTestId("result").count()).toBeLessThan(120);
  await field(page).fill("ל");
  expect(await scrollTop(page)).toBe(0);
});

test("fast typing on a slow phone drops no letter", async ({ page }) => {
  await openApp(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  await field(page).pressSequentially("разговаривать");
  await expect(field(page)).toHaveValue("разговаривать");
  await expect(firstResult(page)).toContainText("разговаривать");
});

test("the reason reads left to right, with the Hebrew first", async ({ page }) => {
  await openApp(page);
  await field(page).fill("דיברתי");
  const line = firstResult(page).getByText("past tense, I");
  const [whole, hebrew] = await Promise.all([
    line.boundingBox(),
    line.locator("span").boundingBox(),
  ]);
  expect(hebrew?.x).toBeCloseTo(whole!.x, 0);
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [query, cell] of [
    ["דיברתם", "past.2mp"],
    ["מדברות", "present.fp"],
  ] as const) {
    test(`a card opened at ${cell} stays there while its later tables are drawn`, async ({
      page,
    }) => {
      await openApp(page);
      await field(page).fill(query);
      await firstResult(page).click();
      await expect(page.getByTestId("imperative")).toBeAttached();
      await expect(page.getByTestId(cell).getByTestId("marked")).toBeInViewport({ ratio: 1 });
    });
  }

  test("the built-in keyboard types, and leaves results in view", async ({ page }) => {
    await openApp(page);
    await page.getByRole("button", { name: "Hebrew keyboard" }).click();
    for (const name of "כתב") await page.getByRole("button", { name, exact: true }).tap();
    await expect(field(page)).toHaveValue("כתב");
    await expect(field(page)).toHaveAttribute("inputmode", "none");
    await expect(page.getByRole("navigation")).toBeHidden();
    await expect(currentScreen(page).getByTestId("result").nth(1)).toBeInViewport({ ratio: 0.9 });
    await expectAccessible(page);
  });
});
