import type { Page } from "@playwright/test";
import { execSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { FULLY_BUNDLED_VERBS, packKeys } from "@/scripts/audio/audio-keys";
import { WEB_URL } from "@/scripts/export-paths";
import { startPackHost } from "@/tests/support/pack-host";
import { currentScreen, expect, expectAccessible, openApp, openTab, test } from "./helpers";

declare global {
  interface Window {
    clips: HTMLMediaElement[];
    /** Read at once, since the app frees a clip soon after its end. */
    clipBytes: Promise<ArrayBuffer>[];
  }
}

const COMMON_VERB = dictionary.search("לכתוב").idAt(0);
/** Enough for a pack of two shards. */
const PACK_VERBS = FULLY_BUNDLED_VERBS + 20;
const packed = packKeys(dictionary, PACK_VERBS);
/** In the order of the pack, so the first and the last lie in different shards. */
const RARE_FORMS = dictionary
  .listVerbIds()
  .slice(FULLY_BUNDLED_VERBS, PACK_VERBS)
  .flatMap((id) => dictionary.getForms(id))
  .filter(({ variant, audioKey }) => !variant && packed.has(audioKey))
  .sort((a, b) => (a.audioKey < b.audioKey ? -1 : 1));
const [RARE_FORM, LAST_RARE_FORM] = [RARE_FORMS[0], RARE_FORMS.at(-1)];
if (!RARE_FORM || !LAST_RARE_FORM) throw new Error("These verbs have only bundled clips");

function speaker(page: Page, word: string) {
  const name = new RegExp(`^${word.normalize()},`);
  return currentScreen(page).getByRole("button", { name }).first();
}

/** Waits for the clip numbered `index` to play to its end, then decodes it. */
async function expectHeard(page: Page, index = 0) {
  await page.waitForFunction((at) => window.clips[at]?.ended, index);
  const { seconds, peak, rms } = await page.evaluate(async (at) => {
    const bytes = await window.clipBytes[at]!;
    const sound = await new AudioContext().decodeAudioData(bytes);
    const samples = sound.getChannelData(0);
    return {
      seconds: sound.duration,
      peak: samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0),
      rms: Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length),
    };
  }, index);
  expect(seconds).toBeGreaterThan(0.3);
  expect(seconds).toBeLessThan(2);
  expect(rms).toBeGreaterThan(0.03);
  expect(peak).toBeLessThan(1);
}

/** Gives the exported app a pack address, as `AUDIO_PACK_URL` would have at build time. */
async function setPackAddress(page: Page, address: string) {
  await page.route("**/_expo/static/js/web/*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/"audioPackUrl(?=\\?":)/g, '"replacedUrl')
      .replace(/(\\?")extra\1:\{/g, `$&$1audioPackUrl$1:$1${address}$1,`);
    await route.fulfill({ response, body });
  });
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.clips = [];
    window.clipBytes = [];
    window.Audio = new Proxy(Audio, {
      construct(Real, [source]: [string]) {
        const clip = new Real(source);
        window.clips.push(clip);
        window.clipBytes.push(fetch(source).then((response) => response.arrayBuffer()));
        return clip;
      },
    });
  }),
);

test("acceptance 4: a form's real clip decodes, is not silent and plays to its end", async ({
  page,
}) => {
  await openApp(page, `/verb/${COMMON_VERB}`);
  await speaker(page, "כָּתַבְתִּי").click();
  await expectHeard(page);
});

test("acceptance 4: offline, a clip that is not downloaded is dimmed and says so", async ({
  page,
  context,
}) => {
  await openApp(page, `/verb/${RARE_FORM.verbId}`);
  const form = speaker(page, RARE_FORM.text);
  await form.click();
  await expect(page.getByRole("alert")).toContainText(/Audio pack|own voice/);

  await context.setOffline(true);
  await expect(form.getByTestId("dimmed-speaker")).toBeVisible();
  await form.click();
  await expect(page.getByRole("alert")).toHaveText("Audio unavailable offline");
  expect(await page.evaluate(() => window.clips.length)).toBe(0);
  await expectAccessible(page);
});

test("a new tap stops the last clip", async ({ page }) => {
  await openApp(page, `/verb/${COMMON_VERB}`);
  await speaker(page, "כָּתַבְתִּי").click();
  await page.waitForFunction(() => window.clips.length === 1);
  // Looping, it would never stop by itself.
  await page.evaluate(() => window.clips.forEach((clip) => (clip.loop = true)));
  await speaker(page, "כָּתַבְנוּ").click();
  await expectHeard(page, 1);
  await page.waitForFunction(() => window.clips[0]?.paused);
});

test("a pack from the real build plays offline after a restart, and can be deleted", async ({
  page,
  context,
}) => {
  test.slow();
  const host = await startPackHost();
  try {
    execSync(`npm run -s build:audio-pack -- "${host.folder}" --verbs ${PACK_VERBS}`);
    expect(readdirSync(host.folder).filter((name) => name.endsWith(".mp3"))[1]).toBeDefined();
    await setPackAddress(page, host.url);
    await openApp(page, "/settings");
    await page.getByRole("button", { name: "Download the audio pack" }).click();
    await expect(page.getByRole("dialog")).toContainText(/\d\sMB/);
    await page.getByRole("button", { name: "Download", exact: true }).click();
    await expect(page.getByText("Downloaded. It works offline.")).toBeVisible();
    await expectAccessible(page);
  } finally {
    host.close();
  }

  for (const { verbId, text } of [RARE_FORM, LAST_RARE_FORM]) {
    await openApp(page, `/verb/${verbId}`);
    await expect(speaker(page, text)).toBeVisible();
    await context.setOffline(true);
    await speaker(page, text).click();
    await expectHeard(page);
    await context.setOffline(false);
  }

  await openApp(page, "/settings");
  await page.getByRole("button", { name: "Delete the audio pack" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByRole("button", { name: "Download the audio pack" })).toBeEnabled();
});

test("the app requests nothing but its own files", async ({ page }) => {
  const requests: string[] = [];
  page.on("request", (request) => requests.push(`${request.method()} ${request.url()}`));
  await openApp(page, `/verb/${COMMON_VERB}`);
  await speaker(page, "כָּתַבְתִּי").click();
  await expectHeard(page);
  await page.getByRole("button", { name: "Back" }).click();
  for (const tab of ["Study", "Education", "Progress", "Settings"]) await openTab(page, tab);

  const own = [`GET ${WEB_URL}/`, `GET blob:${WEB_URL}/`];
  expect(requests.filter((request) => !own.some((start) => request.startsWith(start)))).toEqual([]);
});
