import { screen } from "@testing-library/react-native";
import { MAX_EXPORT_BYTES, MAX_IMPORT_BYTES, type BackupFile } from "@/lib/core/backup/backup-file";
import { DEFAULT_SETTINGS } from "@/lib/core/user-data/settings";
import { recordAttempt } from "@/lib/stores/attempts";
import { makeAttempt, makeAttempts } from "@/tests/support/attempts";
import {
  dataAfterRestart,
  openSettingsWith,
  pickBackup,
  pressAndWait,
} from "@/tests/support/backup-screen";
import { files, textFile } from "@/tests/support/fake-files";
import { notifications } from "@/tests/support/fake-notifications";
import { memoryStorage } from "@/tests/support/memory-storage";
import { press, restartApp, settle } from "@/tests/support/render-app";
import { makeBackup, makeItem } from "@/tests/support/user-data";
import { useBackupStep } from "./backup-steps";

const PHONE = { studyItems: [makeItem("ktb-paal")], attempts: makeAttempts(300) };
const FILE = makeBackup({
  studyItems: [makeItem("lmd-paal"), makeItem("no-such-verb")],
  attempts: [makeAttempt(1), makeAttempt(300), makeAttempt(301, { verbId: "nor-this" })],
  settings: { ...DEFAULT_SETTINGS, theme: 2, audioPackVersion: "another phone's" },
});

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

async function damageFirstPage() {
  memoryStorage.values.set("hv:1:attempts:0", "[{");
  await restartApp("/settings");
}

beforeEach(() => openSettingsWith(PHONE));

describe("import", () => {
  test("Merge counts unknown verbs, keeps the settings, and does the same a second time", async () => {
    for (let round = 0; round < 2; round++) {
      await pickBackup(FILE);
      await pressAndWait("Merge");
      expectText("Verbs in the list: 2\nAnswers in the history: 301\nUnknown verbs skipped: 2");
      expect(await dataAfterRestart()).toEqual({
        studyItems: [makeItem("ktb-paal"), makeItem("lmd-paal")],
        attempts: makeAttempts(301),
        settings: DEFAULT_SETTINGS,
      });
    }
  });

  test("Replace takes the file's settings at once, but not its audio pack", async () => {
    await pickBackup(FILE);
    await pressAndWait("Replace");
    await press("button", "OK");
    expectText("Sand");
    expect(await dataAfterRestart()).toEqual({
      studyItems: [makeItem("lmd-paal")],
      attempts: [makeAttempt(1), makeAttempt(300)],
      settings: { ...DEFAULT_SETTINGS, theme: 2 },
    });
  });

  test.each([true, false])("Replace turns reminders on only if allowed (%s)", async (allowed) => {
    notifications.permission = allowed ? "granted" : "denied";
    await pickBackup(makeBackup({ settings: { ...DEFAULT_SETTINGS, remindersOn: true } }));
    await pressAndWait("Replace");
    expect(screen.queryByText(/Reminders are off/) === null).toBe(allowed);
    expect((await dataAfterRestart()).settings.remindersOn).toBe(allowed);
  });

  test("cancelling the picker or the choice shows no error and changes nothing", async () => {
    await pressAndWait(/^Import progress/);
    expect(screen.queryByRole("button", { name: "OK" })).toBeNull();
    await pickBackup(FILE);
    await pressAndWait("Cancel");
    expect(await dataAfterRestart()).toMatchObject(PHONE);
  });

  test("a newer version has its own message", async () => {
    await pickBackup({ ...FILE, version: 2 });
    expectText("The file needs a newer app");
  });

  test("a file over 20 MB is refused unread", async () => {
    const text = jest.fn();
    files.toPick = { size: MAX_IMPORT_BYTES + 1, text };
    await pressAndWait(/^Import progress/);
    expectText("The file is too large");
    expect(text).not.toHaveBeenCalled();
  });

  test("a file that cannot be read is not called unrecognised", async () => {
    files.toPick = { size: 1, text: () => Promise.reject(new Error("The drive is offline")) };
    await pressAndWait(/^Import progress/);
    expectText("Could not open the file");
  });

  test("with no room it says so, keeps the old data and gives the space back", async () => {
    await pickBackup(makeBackup({ attempts: makeAttempts(5000) }));
    const stored = new Map(memoryStorage.values);
    memoryStorage.capacityBytes = 500_000;
    await pressAndWait("Replace");
    expectText(/not enough free space.*Your progress has not changed/s);
    expect(memoryStorage.values).toEqual(stored);
  });

  test("Merge refuses to drop unreadable data, and Replace warns of it", async () => {
    await damageFirstPage();
    await pickBackup(FILE);
    await pressAndWait("Merge");
    expectText(/merging would lose it/);
    expect(memoryStorage.values.get("hv:1:attempts:0")).toBe("[{");
    await press("button", "OK");
    await pickBackup(FILE);
    expectText(/could not be read will be deleted too/);
  });

  test("a 20 MB file shows its progress, and a later answer joins its history", async () => {
    const attempts = makeAttempts(108_000);
    files.toPick = textFile(JSON.stringify(makeBackup({ attempts })).padEnd(MAX_IMPORT_BYTES));
    const shown = new Set<string>();
    const stop = useBackupStep.subscribe(({ step }) => {
      if (step?.kind === "working") shown.add(`${step.task} ${Math.floor(step.percent / 10)}`);
    });
    for (const button of [/^Import progress/, "Replace"]) {
      await press("button", button);
      expect(screen.getByRole("progressbar")).toBeOnTheScreen();
      await settle(500);
    }
    stop();
    expect([...shown]).toEqual(expect.arrayContaining(["read 5", "import 5"]));
    expectText(/Answers in the history: 108,000/);
    recordAttempt(makeAttempt(108_000));
    expect((await dataAfterRestart()).attempts).toHaveLength(108_001);
  });
});

describe("export", () => {
  const exported = () => JSON.parse(files.shared[0]?.text ?? "") as BackupFile;

  test("it holds the history, though no screen has read it yet", async () => {
    await pressAndWait(/^Export progress/);
    expect(exported()).toMatchObject({ format: "hv-progress", version: 1, ...PHONE });
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  test("with something unreadable it asks first, and marks the file", async () => {
    await damageFirstPage();
    await pressAndWait(/^Export progress/);
    expectText(/could not be read and will be missing from the file/);
    expect(files.shared).toEqual([]);
    await pressAndWait("Export");
    expect(files.shared[0]?.name).toMatch(/-partial\.json$/);
    expect(exported().attempts).toEqual(PHONE.attempts.slice(200));
  });

  test("past 20 MB it says how many answers it leaves out, and deletes none", async () => {
    const attempts = makeAttempts(110_000);
    screen.unmount();
    await openSettingsWith({ ...PHONE, attempts });
    await pressAndWait(/^Export progress/);
    const [warning] = screen.getByText(/limited to 20 MB/).children;
    await pressAndWait("Export");

    const file = exported();
    const leftOut = attempts.length - file.attempts.length;
    expect(Buffer.byteLength(files.shared[0]!.text)).toBeLessThanOrEqual(MAX_EXPORT_BYTES);
    expect(warning).toContain(`left out: ${leftOut.toLocaleString("en")}`);
    expect(file.attempts[0]).toEqual(attempts[leftOut]);
    expect(file.studyItems).toEqual(PHONE.studyItems);
    expect((await dataAfterRestart()).attempts).toHaveLength(attempts.length);
  });

  test("a file that cannot be written says why", async () => {
    files.shareError = new Error("write failed: ENOSPC (No space left on device)");
    await pressAndWait(/^Export progress/);
    expectText("Could not export");
    expectText(/not enough free space/);
  });
});

describe("reset", () => {
  test("it does nothing until confirmed", async () => {
    await press("button", "Reset progress");
    await pressAndWait("Cancel");
    expect(await dataAfterRestart()).toMatchObject(PHONE);
  });

  test("a failure is shown, and the progress stays", async () => {
    await press("button", "Reset progress");
    memoryStorage.failWhen = ({ method }) => method === "set";
    await pressAndWait("Reset");
    expectText("Could not reset");
    memoryStorage.failWhen = null;
    expect(await dataAfterRestart()).toMatchObject(PHONE);
  });
});
