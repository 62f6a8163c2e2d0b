import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { MAX_IMPORT_BYTES, type BackupFile } from "@/lib/core/backup/backup-file";
import fixture from "../tests/fixtures/backup-v1.json";
import { makeAttempts } from "../tests/support/attempts";
import { expect, expectAccessible, openApp, test } from "./helpers";

const { studyItems, attempts, settings } = fixture;

function button(page: Page, name: string) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true });
}

async function pick(page: Page, text: string, name = "backup.json", mimeType = "application/json") {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import progress" }).click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(text) });
}

async function replaceWith(...file: Parameters<typeof pick>) {
  const [page] = file;
  await pick(...file);
  await button(page, "Replace").click();
  await expect(page.getByRole("heading", { name: "Progress imported" })).toBeVisible();
  await button(page, "OK").click();
}

/** Restarts the app first, so that the file shows what was stored. */
async function exportText(page: Page) {
  await openApp(page, "/settings");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export progress" }).click();
  return readFile(await (await download).path(), "utf8");
}

async function exported(page: Page) {
  return JSON.parse(await exportText(page)) as BackupFile;
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "/settings");
  await replaceWith(page, JSON.stringify(fixture));
});

test("acceptance 10: export, reset and import with Replace restores five verbs and their due dates", async ({
  page,
}) => {
  const text = await exportText(page);
  await page.getByRole("button", { name: "Reset progress" }).click();
  await button(page, "Reset").click();
  await expect(page.getByText("Progress has been reset")).toBeVisible();
  expect(await exported(page)).toMatchObject({ studyItems: [], attempts: [], settings });

  await replaceWith(page, text);
  expect(await exported(page)).toMatchObject({ studyItems, attempts, settings });
});

test("acceptance 11: a text file that is not a backup is not recognised and changes nothing", async ({
  page,
}) => {
  await pick(page, "Milk, bread, tomatoes\n", "shopping.txt", "text/plain");
  await expect(page.getByRole("heading", { name: "File not recognised" })).toBeVisible();
  await expectAccessible(page);
  expect(await exported(page)).toMatchObject({ studyItems, attempts, settings });
});

test("a backup saved again by Notepad under another name imports", async ({ page }) => {
  const shorter = { ...fixture, studyItems: studyItems.slice(0, 2) };
  const text = `\uFEFF${JSON.stringify(shorter, null, 4).replaceAll("\n", "\r\n")}`;
  await replaceWith(page, text, "copy.bin", "application/octet-stream");
  expect((await exported(page)).studyItems).toEqual(shorter.studyItems);
});

test("a 20 MB file paints its progress, and the browser's quota leaves the old data", async ({
  page,
}) => {
  // A frame's callback runs only when the page is about to be painted.
  const painted = await page.evaluateHandle(() => {
    const values = new Set<string | null | undefined>();
    requestAnimationFrame(function record() {
      values.add(document.querySelector("[aria-valuenow]")?.getAttribute("aria-valuenow"));
      requestAnimationFrame(record);
    });
    return values;
  });
  const large = JSON.stringify({ ...fixture, attempts: makeAttempts(108_000) });
  await pick(page, large.padEnd(MAX_IMPORT_BYTES));
  await expect(page.getByText("Answers in the history: 108,000")).toBeVisible({ timeout: 40_000 });
  const percents = await painted.evaluate((values) => [...values].map(Number));
  expect(percents.filter((percent) => percent > 0 && percent < 100).length).toBeGreaterThan(2);
  await expectAccessible(page);

  await button(page, "Replace").click();
  await expect(page.getByText("The browser has no room for this much data")).toBeVisible();
  expect(await exported(page)).toMatchObject({ studyItems, attempts, settings });
});

test("the licences open from Settings and pass the accessibility checks", async ({ page }) => {
  await page.getByRole("button", { name: "Licences" }).click();
  await expect(page.getByText("written by a language model")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "@babel/core" }).click();
  await expect(page.getByText("Permission is hereby granted")).toBeVisible();
  await expectAccessible(page);
});
