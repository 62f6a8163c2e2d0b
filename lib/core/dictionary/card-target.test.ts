import { cardParams, readCardParams } from "./card-target";
import { PLACES } from "./slots";

test("every place survives the trip through an address", () => {
  for (const place of PLACES) {
    expect(readCardParams({ ...cardParams([place]) })).toEqual({
      cells: place.kind === "cell" ? [place.cell] : [],
      derived: place.kind === "derived" ? place.type : null,
    });
  }
});

test("an ambiguous form names each of its cells once, the likeliest first", () => {
  expect(
    cardParams([
      { kind: "cell", cell: "future.3fs", variant: false },
      { kind: "derived", type: "noun", formIndex: 0 },
      { kind: "cell", cell: "future.2ms", variant: false },
      { kind: "cell", cell: "future.2ms", variant: true },
    ]),
  ).toEqual({ cell: "future.3fs,future.2ms" });
});

test("unknown names are ignored", () => {
  expect(readCardParams({ cell: ["soon", "past.1s"], derived: "adverb" })).toEqual({
    cells: ["past.1s"],
    derived: null,
  });
});
