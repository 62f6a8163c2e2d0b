import type { Page } from "@playwright/test";
import { currentScreen, expect, expectAccessible, openApp, openTab, test } from "./helpers";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

async function addVerbs(page: Page, ...ids: string[]) {
  for (const id of ids) {
    await openApp(page, `/verb/${id}`);
    await button(page, "Add to my list").click();
    await expect(button(page, "Remove from my list")).toBeVisible();
  }
  await openApp(page, "/study");
}

test("acceptance 6: an empty study list prompts to add verbs, and no session can start", async ({
  page,
}) => {
  await openApp(page, "/session/review");
  await expect(page.getByRole("heading", { name: "Add verbs from the dictionary" })).toBeVisible();
  await expect(button(page, "Start review")).toHaveCount(0);
  await button(page, "Open the dictionary").click();
  await expect(page.getByRole("tab", { name: "Dictionary" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
});

test("acceptance 7: Good on a new verb makes it due tomorrow, with an interval of 1 day", async ({
  page,
}) => {
  await addVerbs(page, "ktb-paal");
  await button(page, "Start review").click();
  await page.getByTestId("option").first().dblclick();
  await page.getByRole("radio", { name: "Good" }).click();
  await button(page, "Next").click();
  await button(page, "Done").click();
  await expect(page.getByText("Next review: tomorrow at 04:00")).toBeVisible();

  await openApp(page, "/progress");
  await expect(page.getByText("Review · due tomorrow")).toBeVisible();
  await button(page, /Interval 1 day/).click();
  await expect(page.getByRole("dialog")).toContainText("Attempts1");
  await expectAccessible(page);
});

test("acceptance 8: Write accepts vowel marks, and asks for Hebrew in place of Cyrillic", async ({
  page,
}) => {
  await addVerbs(page, "ktb-paal");
  await button(page, /^Write/).click();
  const field = page.getByRole("textbox", { name: "Your answer" });
  await field.fill("лихтов");
  await field.press("Enter");
  await expect(page.getByText("Type in Hebrew")).toBeVisible();
  await field.fill("לִכְתֹּב");
  await field.press("Enter");
  await expect(page.getByText("Correct", { exact: true })).toBeVisible();
});

test("acceptance 9: where notifications cannot be had, the toggle reverts and the app explains", async ({
  page,
}) => {
  await openApp(page, "/settings");
  const toggle = page.getByRole("switch", { name: "Review reminders" });
  await toggle.click();
  await expect(page.getByRole("dialog")).toContainText("Reminders need the phone app");
  await button(page, "OK").click();
  await expect(toggle).not.toBeChecked();
});

test("a whole review of five exercises is played, summed up and shown in Progress", async ({
  page,
}) => {
  test.slow();
  await addVerbs(page, "ktb-paal", "lmd-paal", "dbr-piel", "shmr-paal", "hlk-paal");
  await expect(page.getByText("Due today: 5")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Start review").click();

  const option = (text: string) => page.getByTestId("option").filter({ hasText: text });
  const answers = [
    () => option("писать").click(),
    () => option("לִלְמֹד").click(),
    async () => {
      for (const name of ["huf'al", "past", "she"]) {
        await page.getByRole("radio", { name, exact: true }).click();
      }
      await button(page, "Check").click();
    },
    async () => {
      for (const letter of "לשמור") await button(page, letter).click();
      await button(page, "Check").click();
    },
    async () => {
      await button(page, "Play again").click();
      await page.getByRole("tab", { name: "Type" }).click();
      await page.keyboard.insertText("ללכת");
      await page.keyboard.press("Enter");
    },
  ];
  for (const [index, answer] of answers.entries()) {
    await expect(page.getByText(`${index + 1} of 5`)).toBeVisible();
    await expectAccessible(page);
    await answer();
    await expect(page.getByTestId("feedback")).toContainText(index === 2 ? "Wrong" : "Correct");
    await expectAccessible(page);
    await button(page, "Next").click();
  }
  await expect(currentScreen(page)).toContainText("Score4 of 5Verbs rescheduled5");
  await button(page, "Done").click();

  await openTab(page, "Progress");
  await expect(page.getByRole("img", { name: /today: 4 of 5 correct/ })).toBeVisible();
  await expect(page.getByRole("row", { name: /Identify/ })).toHaveText("Identify10%");
  await expectAccessible(page);
});

test("the second half of a double tap neither skips the feedback nor answers the next question", async ({
  page,
}) => {
  await addVerbs(page, "ktb-paal", "lmd-paal");
  await button(page, "Start review").click();
  const lastTile = page.getByTestId("option").last();
  await lastTile.hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  // At the foot of the screen, a tile and Next take each other's place.
  async function doubleTap() {
    for (const gap of [150, 1000]) {
      await page.touchscreen.tap(300, 815);
      await page.clock.runFor(gap);
    }
  }
  await doubleTap();
  await expect(page.getByText("1 of 2")).toBeVisible();
  await expect(page.getByTestId("feedback")).toBeVisible();
  await doubleTap();
  await expect(page.getByText("2 of 2")).toBeVisible();
  await expect(page.getByTestId("feedback")).toHaveCount(0);
});

test("two tabs keep each other's verbs and answers, also after a reset in one", async ({
  page,
  context,
}) => {
  test.slow();
  async function answerOne(tab: Page, due: number) {
    await tab.bringToFront();
    await expect(tab.getByText(`Due today: ${due}`)).toBeVisible();
    await button(tab, "Start review").click();
    await tab.getByTestId("option").first().click();
    await tab.getByRole("radio", { name: "Good" }).click();
    await button(tab, "Back").click();
  }
  const other = await context.newPage();
  await addVerbs(page, "ktb-paal");
  await addVerbs(other, "lmd-paal", "dbr-piel");
  await answerOne(page, 3);
  await answerOne(other, 2);
  await answerOne(page, 1);
  await openApp(other, "/progress");
  await expect(other.getByRole("img", { name: /today: \d of 3 correct/ })).toBeVisible();

  await openTab(other, "Settings");
  await button(other, "Reset progress").click();
  await button(other, "Reset").click();
  await expect(page.getByRole("heading", { name: "Add verbs from the dictionary" })).toBeVisible();
  await addVerbs(other, "hlk-paal");
  await answerOne(page, 1);
  await openApp(other, "/progress");
  await expect(other.getByRole("img", { name: /today: \d of 1 correct/ })).toBeVisible();
});

test("a swipe removes a verb from the list, and Undo brings it back", async ({ page }) => {
  await addVerbs(page, "ktb-paal");
  await openTab(page, "Progress");
  const row = button(page, /писать/);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(row).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(row).toBeVisible();
});
