import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runInNewContext } from "node:vm";

import { isIndexed, type ClipIndex } from "@/lib/core/audio/clip-index";
import type { Dictionary } from "@/lib/core/dictionary/dictionary";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { bundledKeys, packKeys } from "./audio-keys";
import { getClips } from "./clip-cache";
import { ensureAudio } from "./ensure-audio";
import * as synthesiser from "./synthesise";

jest.mock("cli-progress");

const synthesise = jest.spyOn(synthesiser, "synthesise");
const ids = dictionary.listVerbIds();
let root: string;
let cache: string;

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), "audio-build-"));
  cache = path.join(root, "cache");
  synthesise.mockClear();
});
afterEach(() => rmSync(root, { recursive: true }));

function keysOf(id: string) {
  const derived = dictionary.getRelated(id).derived.flatMap((word) => [word, ...word.forms]);
  return [...dictionary.getForms(id), ...derived].map(({ audioKey }) => audioKey);
}

it("bundles every headword and the 250 commonest verbs, and packs exactly the rest", () => {
  const [bundled, packed] = [bundledKeys(dictionary), packKeys(dictionary)];
  const headwords = ids.map((id) => dictionary.getVerb(id)?.headword.audioKey ?? "");
  expect(bundled).toEqual(new Set([...headwords, ...ids.slice(0, 250).flatMap(keysOf)]));
  expect(ids.flatMap(keysOf).filter((key) => bundled.has(key) === packed.has(key))).toEqual([]);
});

it("makes an MP3 for every phoneme of the dictionary", async () => {
  const phonemes = new Set(ids.flatMap(keysOf).join("").replaceAll("'", ""));
  const clips = await getClips(new Set([...phonemes].map((phoneme) => `a${phoneme}'a`)), cache);
  expect(clips).toHaveLength(phonemes.size);
  for (const { bytes } of clips) {
    expect([bytes[0], bytes[1]]).toEqual([0xff, 0xf3]);
    expect(bytes.length).toBeGreaterThan(1000);
  }
});

it("synthesises only the sounds that it has not made before", async () => {
  const [first] = await getClips(new Set(["sar'a"]), cache);
  const second = await getClips(new Set(["sar'a", "Sar'a"]), cache);
  expect(synthesise.mock.calls.map(([keys]) => keys)).toEqual([["sar'a"], ["Sar'a"]]);
  expect(second).toContainEqual(first);
});

describe("the bundled audio", () => {
  const folder = () => path.join(root, "audio");
  const moduleFile = () => path.join(folder(), "bundle.js");

  function firstVerbs(count: number): Dictionary {
    return { ...dictionary, version: String(count), listVerbIds: () => ids.slice(0, count) };
  }

  function expectWhole(built: Dictionary) {
    const exports = {} as { index: ClipIndex; assets: Record<string, number> };
    const require = (name: string) => statSync(path.join(folder(), name)).size;
    runInNewContext(readFileSync(moduleFile(), "utf8"), { exports, require });
    for (const { name, size } of exports.index.shards) expect(exports.assets[name]).toBe(size);
    expect([...bundledKeys(built)].filter((key) => !isIndexed(exports.index, key))).toEqual([]);
  }

  it("is whole after two builds at once, and is then left alone", async () => {
    const built = firstVerbs(1);
    await Promise.all([ensureAudio(built, folder(), cache), ensureAudio(built, folder(), cache)]);
    expectWhole(built);

    const { ino } = statSync(moduleFile());
    await ensureAudio(built, folder(), cache);
    expect(statSync(moduleFile()).ino).toBe(ino);
  });

  it("follows the dictionary, and replaces a lost shard", async () => {
    await ensureAudio(firstVerbs(1), folder(), cache);
    await ensureAudio(firstVerbs(2), folder(), cache);
    expectWhole(firstVerbs(2));

    for (const name of readdirSync(folder())) {
      if (name.endsWith(".mp3")) rmSync(path.join(folder(), name));
    }
    await ensureAudio(firstVerbs(2), folder(), cache);
    expectWhole(firstVerbs(2));
    expect(synthesise).toHaveBeenCalledTimes(2);
  });
});
