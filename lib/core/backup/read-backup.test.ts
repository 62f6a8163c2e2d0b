import { makeAttempt, makeAttempts } from "@/tests/support/attempts";
import { makeBackup, makeItem, noPause } from "@/tests/support/user-data";
import { DEFAULT_SETTINGS } from "../user-data/settings";
import { readBackup } from "./read-backup";

const item = makeItem("ktb-paal");
const attempt = makeAttempt(1);
const backup = makeBackup({ studyItems: [item], attempts: [attempt] });
const text = JSON.stringify(backup);

const read = (content: string) => readBackup(content, noPause);
const readChanged = (change: object) => read(JSON.stringify({ ...backup, ...change }));

function reverseKeys(_key: string, value: unknown) {
  const isRecord = typeof value === "object" && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ["a byte order mark", `\uFEFF${text}`],
  ["CRLF and tabs", `${JSON.stringify(backup, null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["another key order", JSON.stringify(backup, reverseKeys)],
  ["unknown fields", JSON.stringify({ ...backup, note: "", studyItems: [{ ...item, tag: 1 }] })],
])("a backup saved again with %s reads the same", async (_, content) => {
  expect(await read(content)).toEqual({ kind: "read", backup });
});

test("a file with only the required fields reads, and gains no settings", async () => {
  const { language, direction, showTranscription, ...settings } = DEFAULT_SETTINGS;
  const change = { settings, attempts: [{ ...attempt, formId: "form-17" }] };
  expect(await readChanged(change)).toEqual({ kind: "read", backup: { ...backup, ...change } });
});

test.each([
  "2026-03-05T02:00:00Z",
  "2026-03-05T02:00:00.000Z",
  "2026-03-05T04:00:00+02:00",
  "2026-03-05T02:00:00.000000+00:00",
  "2026-03-05T04:00:00",
])("the timestamp %s is kept as written", async (dueAt) => {
  const studyItems = [{ ...item, dueAt }];
  expect(await readChanged({ studyItems })).toMatchObject({ backup: { studyItems } });
  expect(Date.parse(dueAt)).toBe(Date.UTC(2026, 2, 5, 2));
});

test.each(["", "Shopping list", "null", "[]", "{}", text + text])(
  "other text is not recognised (%#)",
  async (content) => {
    expect((await read(content)).kind).toBe("unrecognised");
  },
);

test("a backup cut short anywhere is not recognised", async () => {
  for (let length = 0; length < text.length; length++) {
    expect((await read(text.slice(0, length))).kind).toBe("unrecognised");
  }
});

test.each([
  { format: "other", version: 2 },
  { version: 0 },
  { version: 1.5 },
  { version: "1" },
  { exportedAt: "yesterday" },
  { studyItems: undefined },
  { attempts: undefined },
  { settings: undefined },
  { settings: { ...DEFAULT_SETTINGS, theme: 5 } },
  { studyItems: [item, { ...item, ease: 9 }] },
  { studyItems: [{ ...item, dueAt: "2026-02-30T04:00:00Z" }] },
  { attempts: [attempt, null] },
  { attempts: [{ ...attempt, ms: -1 }] },
  { attempts: [{ ...attempt, at: `2026-03-05T02:00:00.${"0".repeat(99)}Z` }] },
])("an impossible value refuses the whole file (%#)", async (change) => {
  expect((await readChanged(change)).kind).toBe("unrecognised");
});

test("a newer version is told apart, whatever its shape", async () => {
  expect(await read('{"format":"hv-progress","version":2}')).toEqual({ kind: "newerVersion" });
});

test("a long history is read in steps", async () => {
  const pace = jest.fn(noPause);
  await readBackup(JSON.stringify(makeBackup({ attempts: makeAttempts(5000) })), pace);
  expect(pace.mock.calls).toEqual([[0.4], [0.8]]);
});
