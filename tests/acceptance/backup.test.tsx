import { screen } from "@testing-library/react-native";
import { studyItemSchema } from "@/lib/core/user-data/study-item";
import fixture from "../fixtures/backup-v1.json";
import { makeAttempts } from "../support/attempts";
import {
  dataAfterRestart,
  openSettingsWith,
  pickBackup,
  pressAndWait,
} from "../support/backup-screen";
import { files } from "../support/fake-files";
import { press } from "../support/render-app";

const progress = {
  studyItems: studyItemSchema.array().length(5).parse(fixture.studyItems),
  attempts: makeAttempts(12),
};

test("acceptance 10: export, reset and import with Replace restores five verbs and their due dates", async () => {
  await openSettingsWith(progress);
  await pressAndWait(/^Export progress/);
  expect(files.shared).toHaveLength(1);

  await press("button", "Reset progress");
  await pressAndWait("Reset");
  expect(await dataAfterRestart()).toMatchObject({ studyItems: [], attempts: [] });

  await pickBackup(files.shared[0]!.text);
  await pressAndWait("Replace");
  expect(screen.getByText("Progress imported")).toBeOnTheScreen();
  expect(screen.getByText(/Verbs in the list: 5\b/)).toBeOnTheScreen();
  expect(await dataAfterRestart()).toMatchObject(progress);
});

test("acceptance 11: a text file that is not a backup is not recognised and changes nothing", async () => {
  await openSettingsWith(progress);
  await pickBackup("Milk, bread, tomatoes\n");
  expect(screen.getByText("File not recognised")).toBeOnTheScreen();
  await press("button", "OK");
  expect(await dataAfterRestart()).toMatchObject(progress);
});
