import fc from "fast-check";

import { smallDictionary } from "@/tests/support/small-dictionary";
import type { SearchOptions } from "./types";

const dictionary = smallDictionary([
  "tell | ספר piel | לספר | рассказывать/рассказать; стричь/постричь",
  "dictate | כתב hifil | להכתיב | диктовать/продиктовать",
  "sign | חתם paal | לחתום | подписывать/подписать; писать подпись",
  "record | רשׁם paal | לרשום | записывать/записать; писать (от руки)",
  "write | כתב paal | לכתוב | писать/написать | noun: написание | passive: написанный",
  "written | כתב nifal | להיכתב | быть написанным",
  "count | ספר paal | לספור | считать/посчитать",
  "sing | שיר paal | לשיר | петь/спеть",
  "put | שׂים paal | לשים | класть/положить",
  "buy | קנה paal | לקנות | покупать/купить",
  "lack | חסר paal a-future | לחסור | не хватать",
  "grab | תפס paal | לתפוס | хватать/схватить",
]);

function ids(query: string, options?: SearchOptions): string[] {
  const { count, idAt } = dictionary.search(query, options);
  return Array.from({ length: count }, (_, index) => idAt(index));
}

function firstMatch(query: string) {
  return dictionary.search(query).rowAt(0).match;
}

function firstCells(query: string) {
  const match = firstMatch(query);
  const readings = match && "readings" in match ? match.readings : [];
  return readings.map(({ place }) => (place.kind === "cell" ? place.cell : place.kind));
}

describe("order", () => {
  it.each([
    ["a form's verb, then its root's family", "כתב", ["write", "dictate", "written"]],
    ["a written root's family by frequency", "כ-ת-ב", ["dictate", "write", "written"]],
    ["only what the marks allow", "לִסְפֹּר", ["count"]],
    ["only what the marks allow", "לְסַפֵּר", ["tell"]],
    ["the reading that agrees with the pronoun", "אנחנו נכתב", ["write", "written"]],
    ["the reading that agrees with the pronoun", "הוא נכתב", ["written", "write"]],
    ["a main sense, a side sense, then a phrase", "писать", ["write", "record", "sign"]],
    ["a negative sense before the verb that it negates", "не хватать", ["lack", "grab"]],
    ["the sense whose hint has the other word", "писать от руки", ["record", "write"]],
    ["a whole sense before a phrase", "хватать", ["grab", "lack"]],
  ])("gives %s for %s", (_, query, expected) => {
    expect(ids(query)).toEqual(expected);
  });

  it("puts a literary verb's main sense after an everyday verb's side sense", () => {
    const { rowAt } = smallDictionary([
      "turn | סור paal | לסור | заходить/зайти | style: literary",
      "enter | כנס nifal | להיכנס | входить/войти; заходить/зайти",
    ]).search("зайти");
    expect([rowAt(0).verb.id, rowAt(1).verb.id]).toEqual(["enter", "turn"]);
  });

  it("tells sin from shin only when the dot is typed", () => {
    expect(ids("שׂ-י")).toContain("put");
    expect(ids("ש-י")).toEqual(["sing", "put"]);
    expect(ids("שָׂ")).toEqual(["put"]);
  });
});

describe("why a row matched", () => {
  it("gives every reading of an ambiguous form, as far as marks allow", () => {
    expect(firstCells("כתבת")).toEqual(["past.2ms", "past.2fs"]);
    expect(firstCells("את כתבת")).toEqual(["past.2fs", "past.2ms"]);
    expect(firstCells("כָּתַבְתְּ")).toEqual(["past.2fs"]);
  });

  it.each([
    ["וכשכתבנו", { kind: "form", proclitic: "וכש", unfinished: false, approximate: false }],
    ["לכתו", { kind: "form", unfinished: true, approximate: false }],
    ["לכטוב", { kind: "form", unfinished: false, approximate: true }],
    ["כתיבה", { readings: [{ place: { kind: "derived", type: "noun" }, plain: "כתיבה" }] }],
    ["ק.נ.י", { kind: "root", unfinished: false }],
    ["постричь", { kind: "sense", senseIndex: 1, text: "стричь", derived: null }],
    ["написание", { kind: "sense", senseIndex: null, derived: { plain: "כתיבה" } }],
    ["покупоть", { kind: "sense", approximate: true }],
    ["katavti", { kind: "sound", transcription: "ката\u0301вти", approximate: false }],
  ])("explains %s", (query, expected) => {
    expect(firstMatch(query)).toMatchObject(expected);
  });
});

describe("the list", () => {
  it("shows every verb for an empty query, in either order", () => {
    expect(ids(" \u200F").slice(0, 3)).toEqual(["written", "dictate", "lack"]);
    expect(ids("", { order: "frequency" })).toEqual(dictionary.listVerbIds());
    expect(firstMatch("")).toBeNull();
  });

  it("combines filters, and counts what they hide", () => {
    expect(ids("כתב", { binyanim: ["nifal", "hifil"] })).toEqual(["dictate", "written"]);
    const options: SearchOptions = { binyanim: ["paal"], ids: new Set(["dictate", "count"]) };
    expect(dictionary.search("כתב", options)).toMatchObject({ count: 0, hiddenCount: 3 });
    expect(ids("", options)).toEqual(["count"]);
    expect(ids("", { ids: new Set() })).toEqual([]);
  });

  it("refuses a query over 200 characters", () => {
    expect(dictionary.search("כתב".padEnd(200))).toMatchObject({ status: "ok", count: 3 });
    expect(dictionary.search("כתב".padEnd(201))).toMatchObject({ status: "tooLong", count: 0 });
  });

  it("keeps a row once built, and has none past the end", () => {
    const { rowAt, count } = dictionary.search("כתב");
    expect(rowAt(0)).toBe(rowAt(0));
    expect(() => rowAt(count)).toThrow(RangeError);
  });
});

it("answers any text with whole rows and no verb twice", () => {
  const letters = fc.constantFrom(..."כתבסרלוישהם\u05B8\u05BC\u05C2׳ -.писатьнеёhkat'([\\");
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: letters }));
  fc.assert(
    fc.property(text, (query) => {
      const { count, rowAt } = dictionary.search(query);
      const rows = Array.from({ length: count }, (_, index) => rowAt(index).verb.id);
      expect(rows).toEqual([...new Set(ids(query))]);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
