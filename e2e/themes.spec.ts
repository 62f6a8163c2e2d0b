import type { Page } from "@playwright/test";
import { THEMES } from "@/lib/theme/themes";
import fixture from "../tests/fixtures/backup-v1.json";
import { expect, expectAccessible, openApp, openTab, test } from "./helpers";

const NEW_ITEM = { state: "new", ease: 2.5, intervalDays: 0, lapses: 0, reps: 0 };
const VERB_IDS = ["ktb-paal", "lmd-paal", "dbr-piel", "shmr-paal", "hlk-paal"];

function press(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function checkDialog(page: Page, opener: RegExp, closer = "Cancel") {
  await page.getByRole("button", { name: opener }).first().click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page);
  await press(page, closer);
}

/** Imports five new verbs, whose review takes each exercise in turn. */
async function startWith(page: Page, theme: number) {
  const at = fixture.exportedAt;
  const backup = {
    ...fixture,
    studyItems: VERB_IDS.map((verbId) => ({ ...NEW_ITEM, verbId, addedAt: at, dueAt: at })),
    settings: { ...fixture.settings, theme, language: "en", direction: "both" },
  };
  await openApp(page, "/settings");
  const chooser = page.waitForEvent("filechooser");
  await press(page, /^Import progress/);
  const buffer = Buffer.from(JSON.stringify(backup));
  await (await chooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
  await press(page, "Replace");
  await expect(page.getByRole("heading", { name: "Progress imported" })).toBeVisible();
}

for (const [theme, { name }] of THEMES.entries()) {
  test.describe(`the ${name} theme passes the accessibility checks`, () => {
    test.slow();
    test.beforeEach(({ page }) => startWith(page, theme));

    test("in Study and in each exercise", async ({ page }) => {
      await press(page, "OK");
      await openTab(page, "Study");
      await expectAccessible(page);
      await checkDialog(page, /^Direction/);
      await press(page, "Start review");
      const option = page.getByTestId("option");
      const answers = [
        () => option.filter({ hasNotText: "писать" }).first().click(),
        () => option.first().click(),
        async () => {
          for (const chip of ["huf'al", "past", "she"]) {
            await page.getByRole("radio", { name: chip, exact: true }).click();
          }
          await press(page, "Check");
        },
        async () => {
          await page.getByRole("textbox").fill("לשמור");
          await press(page, "Check");
        },
        () => option.first().click(),
      ];
      for (const [index, answer] of answers.entries()) {
        await expect(page.getByText(`${index + 1} of 5`)).toBeVisible();
        await expectAccessible(page);
        await answer();
        await expect(page.getByTestId("feedback")).toBeVisible();
        await expectAccessible(page);
        await press(page, "Next");
      }
      await expect(page.getByRole("button", { name: "Done" })).toBeVisible();
      await expectAccessible(page);
    });

    test("in Settings, Progress and Licences", async ({ page }) => {
      await expectAccessible(page);
      await press(page, "OK");
      await expectAccessible(page);
      await checkDialog(page, /^Theme/);
      await checkDialog(page, /^Reset progress/);

      await openTab(page, "Progress");
      await expect(page.getByRole("table")).toBeVisible();
      await expectAccessible(page);
      await checkDialog(page, /писать/, "Remove from list");
      await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
      await expectAccessible(page);

      await openApp(page, "/licences");
      await expectAccessible(page);
      await checkDialog(page, /^@babel\/core/, "Close");
    });
  });
}
