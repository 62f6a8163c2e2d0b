import { act, screen } from "@testing-library/react-native";
import { createHash as mockCreateHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { runInThisContext } from "node:vm";
import { packIndexSchema, packVersion } from "@/lib/core/audio/pack-format";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { hasClip, playWord } from "@/lib/stores/audio";
import { useSettings } from "@/lib/stores/settings";
import { writePack } from "@/scripts/audio/write-pack";
import { fakeAudio } from "@/tests/support/fake-audio";
import { packDisk } from "@/tests/support/memory-pack-folder";
import { startPackHost, type PackHost } from "@/tests/support/pack-host";
import { press, renderApp, restartApp, settle } from "@/tests/support/render-app";

let mockAddress: string | null;

jest.mock("@/lib/device/app-info", () => ({
  APP_VERSION: "1",
  get AUDIO_PACK_URL() {
    return mockAddress;
  },
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digest: (name: string, bytes: Uint8Array) =>
    Promise.resolve(mockCreateHash(name).update(bytes).digest()),
}));

const BUNDLED = "kat'av";
const KEYS = ["Sar'a", "b'anu", "ban'u", "sar'a"];

let host: PackHost;
let pack: ReturnType<typeof publish>;

/** Puts a pack on the server, one clip to a shard. A clip's bytes are `pack <key>`. */
function publish(keys: string[], dictionaryVersion = dictionary.version) {
  const clips = keys.map((key) => ({ key, bytes: Buffer.from(`pack ${key}`) }));
  const manifest = writePack(host.folder, clips, dictionaryVersion, 1);
  const index = readFileSync(path.join(host.folder, manifest.index.name), "utf8");
  const shards = packIndexSchema.parse(JSON.parse(index)).shards.map(({ name }) => name);
  return { version: packVersion(manifest), index: manifest.index.name, shards };
}

function breakThirdShard(answer: RequestListener) {
  host.faults.set(pack.shards[2] ?? "", answer);
}

const hang: RequestListener = (_, response) => void response.write("pack");

/** The app's clock is fake, but the server's is not. */
async function until(isDone: () => unknown) {
  while (!isDone()) await act(() => sleep(5));
}

const shown = (text: string | RegExp) => until(() => screen.queryByText(text));
const savedVersion = () => useSettings.getState().audioPackVersion;

async function startDownload(row = "Download the audio pack") {
  await press("button", new RegExp(`^${row}`));
  await shown("Download the audio pack?");
  await press("button", "Download");
}

async function download(row?: string) {
  await startDownload(row);
  await until(() => !screen.queryByRole("progressbar"));
}

async function heard(audioKey: string) {
  fakeAudio.played = [];
  await act(() => playWord({ audioKey, text: "" }));
  return fakeAudio.played[0];
}

async function expectNothingInstalled() {
  expect(savedVersion()).toBeNull();
  expect(KEYS.filter(hasClip)).toEqual([]);
  expect(await heard(BUNDLED)).toBe(BUNDLED);
}

beforeAll(() => {
  // jest-expo puts a stub in place of Node's own.
  global.fetch = runInThisContext("fetch") as typeof fetch;
});

beforeEach(async () => {
  host = await startPackHost();
  mockAddress = host.url;
  pack = publish(KEYS);
  fakeAudio.isBundled = (key) => key === BUNDLED;
  await renderApp("/settings");
});
afterEach(() => host.close());

test("with no address, Settings says so, and that the voice is synthetic", async () => {
  mockAddress = null;
  await restartApp("/settings");
  expect(screen.getByText(/has no address/)).toBeOnTheScreen();
  expect(screen.getByText("The voice is synthetic")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /audio pack/ })).toBeNull();
});

test("nothing is requested until a tap, and no clip until the size is accepted", async () => {
  await act(() => sleep(50));
  expect(host.requests).toEqual([]);
  await press("button", "Download the audio pack");
  await shown(/It takes 1\sMB/);
  await press("button", "Cancel");
  expect(host.requests).toEqual(["manifest.json"]);
  expect(packDisk.files.size).toBe(0);
});

test("a downloaded pack plays each of its clips after a restart, until it is deleted", async () => {
  await download();
  await restartApp("/settings");
  expect(savedVersion()).toBe(pack.version);
  for (const key of KEYS) expect(await heard(key)).toBe(`pack ${key}`);

  await press("button", "Delete the audio pack");
  await press("button", "Delete");
  await expectNothingInstalled();
  expect(packDisk.files.size).toBe(0);
  expect(screen.getByRole("button", { name: "Download the audio pack" })).toBeEnabled();
});

test("the pack plays before the bundled clip, which stands in if the pack cannot be read", async () => {
  pack = publish([BUNDLED]);
  await download();
  expect(await heard(BUNDLED)).toBe(`pack ${BUNDLED}`);
  packDisk.files.clear();
  expect(await heard(BUNDLED)).toBe(BUNDLED);
});

test("a download shows progress, can be cancelled, and goes on from its whole shards", async () => {
  breakThirdShard(hang);
  await startDownload();
  await until(() => host.requests.includes(pack.shards[2] ?? ""));
  expect(screen.getByText(/^Downloaded [1-9]\d% of 1\sMB/)).toBeOnTheScreen();
  await press("button", "Cancel");
  await shown("Continue the download");
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  await expectNothingInstalled();

  await restartApp("/settings");
  host.faults.clear();
  host.requests.length = 0;
  await download("Continue the download");
  expect(host.requests).toEqual(["manifest.json", ...pack.shards.slice(2)]);
  expect(savedVersion()).toBe(pack.version);
});

test.each<[string, RequestListener, RegExp]>([
  ["refused", (_, response) => response.writeHead(403).end(), /refused/],
  ["changed", (_, response) => response.end("pack ban'o"), /damaged/],
  ["too short", (_, response) => response.end("pack"), /damaged/],
  ["too long", (_, response) => response.end("<html>Sign in to the Wi-Fi</html>"), /damaged/],
  ["cut off", (_, response) => response.write("pa", () => response.destroy()), /be reached/],
])("a shard that is %s shows an error, and a second try ends the job", async (_, fault, error) => {
  breakThirdShard(fault);
  await download();
  expect(screen.getByText(error)).toBeOnTheScreen();
  await expectNothingInstalled();
  expect([...packDisk.files.keys()]).toEqual([pack.index, ...pack.shards.slice(0, 2)]);

  host.faults.clear();
  await press("button", "Close");
  await download("Continue the download");
  expect(await heard("ban'u")).toBe("pack ban'u");
});

test("a server that stops sending is given up", async () => {
  breakThirdShard(hang);
  await startDownload();
  await until(() => host.requests.includes(pack.shards[2] ?? ""));
  await settle(30_000);
  await shown(/could not be reached/);
  await expectNothingInstalled();
});

test.each<[string, () => void, RegExp]>([
  ["is down", () => host.close(), /could not be reached/],
  ["has no pack", () => answerManifest(404, ""), /refused/],
  ["sends a page", () => answerManifest(200, "<html></html>"), /damaged/],
  ["has a newer format", () => answerManifest(200, '{"format":"hv-audio-2"}'), /another version/],
])("a server that %s shows an error", async (_, arrange, error) => {
  arrange();
  await press("button", "Download the audio pack");
  await shown(error);
  await expectNothingInstalled();
});

function answerManifest(status: number, body: string) {
  host.faults.set("manifest.json", (_, response) => response.writeHead(status).end(body));
}

test.each([
  ["is nearly full", { freeSpace: 1000 }],
  ["fills up on the way", { maxFiles: 2 }],
])("a disk that %s shows an error, and the files can be deleted", async (_, disk) => {
  Object.assign(packDisk, disk);
  await download();
  expect(screen.getByText(/not enough space/)).toBeOnTheScreen();
  await expectNothingInstalled();

  await press("button", "Close");
  await press("button", "Delete the audio pack");
  await press("button", "Delete");
  expect(packDisk.files.size).toBe(0);
});

test("a pack that has lost a file is not used until that file is fetched again", async () => {
  await download();
  packDisk.files.delete(pack.shards[1] ?? "");
  await restartApp("/settings");
  expect(KEYS.filter(hasClip)).toEqual([]);
  await download("Continue the download");
  expect(KEYS.filter(hasClip)).toEqual(KEYS);
});

test("a pack for an older dictionary plays only its own sounds, until an update succeeds", async () => {
  const old = publish(["ban'u", "g'ar"], "older");
  await download();
  await press("button", /^Update the audio pack/);
  await shown("There is no newer audio pack yet.");

  pack = publish(KEYS);
  host.faults.set(pack.shards[3] ?? "", (_, response) => response.writeHead(500).end());
  await download("Update the audio pack");
  expect(savedVersion()).toBe(old.version);
  expect(await heard("ban'u")).toBe("pack ban'u");
  expect(await heard("b'anu")).toBeUndefined();

  host.faults.clear();
  await press("button", "Close");
  await download("Update the audio pack");
  expect(await heard("b'anu")).toBe("pack b'anu");
  expect([...packDisk.files.keys(), "manifest.json"].sort()).toEqual(
    readdirSync(host.folder).sort(),
  );
  expect(screen.queryByRole("button", { name: /^Update/ })).toBeNull();
});
