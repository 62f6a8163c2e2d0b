import { packServerAt } from "./pack-server";

jest.useFakeTimers();

test.each([
  ["cancelled", (transfer: AbortController) => transfer.abort()],
  ["given up", () => jest.runAllTimers()],
])("a body that never ends and ignores the signal can still be %s", async (_, end) => {
  const body = { getReader: () => ({ read: () => new Promise(jest.fn()) }) };
  global.fetch = jest.fn().mockResolvedValue({ ok: true, body });
  const transfer = new AbortController();
  const file = packServerAt("http://127.0.0.1").get("a.mp3", {
    signal: transfer.signal,
    maxSize: 1,
  });
  await jest.advanceTimersByTimeAsync(0);
  end(transfer);
  await expect(file).rejects.toMatchObject({ fault: "unreachable" });
});
