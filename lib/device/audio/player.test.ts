import { createAudioPlayer, type AudioPlayer, type AudioStatus } from "expo-audio";
import { File } from "expo-file-system";
import type * as Player from "./player";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

const { playClip } = jest.requireActual<typeof Player>("./player");

async function startClip(play = jest.fn()) {
  let report: (status: Partial<AudioStatus>) => void = jest.fn();
  const release = jest.fn();
  function addListener(_: string, listener: typeof report) {
    report = listener;
    return { remove: jest.fn() };
  }
  const player = { play, pause: jest.fn(), remove: jest.fn(), release, addListener };
  const create = jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
  const tap = new AbortController();
  const outcome = playClip(new Uint8Array([1, 2]), tap.signal).then(() => "ended", String);
  await jest.advanceTimersByTimeAsync(0);
  const file = new File((create.mock.lastCall?.[0] as { uri: string }).uri);
  return { report, release, tap, outcome, file };
}

test.each([
  [{ didJustFinish: true }, "ended"],
  [{ error: "Bad file" }, "Error: Bad file"],
])("after %j the player and its file are freed once, with no further tap", async (status, end) => {
  const { report, release, tap, outcome, file } = await startClip();
  expect(file.exists).toBe(true);
  report(status);
  expect(await outcome).toBe(end);
  jest.runAllTimers();
  expect(file.exists).toBe(false);
  tap.abort();
  expect(release).toHaveBeenCalledTimes(1);
});

test("a stopped clip is freed at once", async () => {
  const { release, tap, outcome } = await startClip();
  tap.abort();
  expect(release).toHaveBeenCalledTimes(1);
  expect(await outcome).toBe("ended");
  expect(jest.getTimerCount()).toBe(0);
});

test("a player that cannot start, as during a call on iOS, fails and is freed", async () => {
  const { release, outcome } = await startClip(
    jest.fn().mockImplementation(() => {
      throw new Error("Session activation failed");
    }),
  );
  expect(await outcome).toBe("Error: Session activation failed");
  jest.runAllTimers();
  expect(release).toHaveBeenCalledTimes(1);
});
