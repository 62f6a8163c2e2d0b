import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { ROOT } from "./files";

const SOURCES = ["app.json", "app.config.ts", "package.json", "plugins", "assets/images"];

let project: string;

// Expo generates the native projects in a copy, which needs no native SDK.
beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), "native-config-"));
  for (const name of SOURCES) {
    cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"), "junction");
  const template = path.join(ROOT, "node_modules/expo/template.tgz");
  const command = [path.join(ROOT, "scripts/expo.mjs"), "prebuild", "--no-install"];
  execFileSync(process.execPath, [...command, "--template", template], {
    cwd: project,
    env: { ...process.env, CI: "1", APP_VARIANT: "" },
    stdio: "pipe",
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

function generated(folder: string, ending: string): string {
  const names = readdirSync(path.join(project, folder), { recursive: true, encoding: "utf8" });
  const name = names.find((one) => one.endsWith(ending));
  if (!name) throw new Error(`${folder} has no ${ending}`);
  return readFileSync(path.join(project, folder, name), "utf8");
}

describe("Android", () => {
  const manifest = () => generated("android/app/src/main", "AndroidManifest.xml");

  function permissions(state: "asked" | "removed") {
    const tags: string[] = manifest().match(/<uses-permission [^>]*>/g) ?? [];
    return tags
      .filter((tag) => tag.includes('tools:node="remove"') === (state === "removed"))
      .map((tag) => /android:name="[^"]*\.(\w+)"/.exec(tag)?.[1])
      .sort();
  }

  it("itself asks only for the network, sound and vibration", () => {
    expect(permissions("asked")).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  });

  it("takes the microphone and shared storage away from any library that asks", () => {
    expect(permissions("removed")).toEqual(
      expect.arrayContaining(["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]),
    );
  });

  it("has no cloud backup, background audio or update checks", () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).not.toContain("<service");
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });

  it("keeps the learner's data out of a transfer to a new phone", () => {
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(generated("android/app/src/main/res/xml", "data_extraction_rules.xml")).toMatch(
      /<device-transfer>.*<exclude domain="database" path="\." \/>.*<\/device-transfer>/s,
    );
  });

  it("is never mirrored", () => {
    expect(manifest()).toContain('android:supportsRtl="false"');
  });

  it("raises the limit of its storage", () => {
    expect(generated("android", "gradle.properties")).toContain("AsyncStorage_db_size_in_MB=200");
  });
});

describe("iOS", () => {
  const plist = () => generated("ios", `${path.sep}Info.plist`);

  it("asks for no microphone or other protected data, and runs nothing in the background", () => {
    expect(plist()).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  it("shows the system's sheets and menus in Russian or English, and is never mirrored", () => {
    expect(plist()).toMatch(/CFBundleLocalizations<\/key>\s*<array>\s*<string>ru<.*\s*<string>en</);
    expect(plist()).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
  });

  it("has no push or iCloud entitlement", () => {
    expect(generated("ios", ".entitlements")).not.toContain("<key>");
  });

  it("keeps the learner's data and the audio pack out of the cloud backup", () => {
    expect(plist()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(generated("ios", "AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true/,
    );
  });
});
