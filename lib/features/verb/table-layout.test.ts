import { dictionary } from "@/lib/device/bundled-dictionary";
import { layOutTable, rowsOf, shownVariant, tablesOf } from "./table-layout";

function namesInRows(id: string, tense: string) {
  const { entries } = tablesOf(dictionary.getForms(id)).find((table) => table.tense === tense)!;
  return rowsOf(entries).map((row) =>
    row.map((side) => side.map(({ cell }) => cell.split(".")[1]).join("+")).join(" "),
  );
}

test.each([
  ["past", ["1s 1p", "2ms 2mp", "2fs 2fp", "3ms+3fs 3p"]],
  ["present", ["ms mp", "fs fp"]],
  ["future", ["1s 1p", "2ms 2mp", "2fs 2fp", "3ms 3mp", "3fs 3fp"]],
  ["imperative", ["2ms 2mp", "2fs 2fp"]],
])("the %s pairs each singular with its plural", (tense, expected) => {
  expect(namesInRows("ktb-paal", tense)).toEqual(expected);
});

test("every tenth verb keeps two columns at a legible size on a small phone", () => {
  const cramped = dictionary.listVerbIds().filter((id, rank) => {
    if (rank % 10 !== 0) return false;
    const { columns, fontSize } = layOutTable(dictionary.getForms(id), 304, 1);
    return columns !== 2 || fontSize < 22;
  });
  expect(cramped).toEqual([]);
});

test("long words get a smaller size, and large text a single column", () => {
  const [short, long] = ["qwm-paal", "shmsh-hitpael"].map((id) => dictionary.getForms(id));
  expect(layOutTable(long!, 304, 1).fontSize).toBeLessThan(layOutTable(short!, 304, 1).fontSize);
  expect(layOutTable(short!, 374, 2).columns).toBe(1);
  expect(layOutTable(short!, 624, 2).columns).toBe(2);
});

test("a variant that differs only in its marks goes with them", () => {
  const main = dictionary.getForms("ktb-paal")[0]!;
  const entry = { cell: main.cell, main, variant: { ...main, text: "כְּתַבְתִּי" } };
  expect(shownVariant(entry, true)).toBe(entry.variant);
  expect(shownVariant(entry, false)).toBeUndefined();
});
