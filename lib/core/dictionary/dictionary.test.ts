import { smallDictionary } from "@/tests/support/small-dictionary";

const dictionary = smallDictionary([
  "ngd-hifil | נגד hifil drop | להגיד | говорить/сказать",
  "ktb-hifil | כתב hifil | להכתיב | диктовать/продиктовать",
  "ktb-paal | כתב paal | לכתוב | писать/написать | noun: написание | passive: написанный",
  "ktb-nifal | כתב nifal | להיכתב | быть написанным",
  "ngd-hufal-2 | נגד hufal | הונגד | быть противопоставленным",
  "ngd-hufal | נגד hufal drop | הוגד | быть сказанным",
  "kns-nifal | כנס nifal | להיכנס | входить/войти",
  "kns-paal | כנס paal | לכנוס | собирать/собрать",
]);

describe("related verbs", () => {
  it("lists the rest of the family in binyan order, and the derived words", () => {
    const ids = dictionary.getRelated("ktb-nifal").verbs.map(({ id }) => id);
    expect(ids).toEqual(["ktb-paal", "ktb-hifil"]);
    const words = dictionary.getRelated("ktb-paal").derived.map(({ plain }) => plain);
    expect(words).toEqual(["כתיבה", "כתוב"]);
  });

  it.each([
    ["ktb-paal", "ktb-nifal"],
    ["ktb-nifal", "ktb-paal"],
    ["ngd-hifil", "ngd-hufal"],
    ["ngd-hufal", "ngd-hifil"],
    ["ngd-hufal-2", null],
    ["kns-nifal", null],
    ["ktb-hifil", null],
  ])("gives %s the partner %s", (id, partnerId) => {
    expect(dictionary.getRelated(id).partnerId).toBe(partnerId);
  });
});

it("lists ids by binyan and root type, commonest first", () => {
  expect(dictionary.listVerbIds()).toHaveLength(8);
  expect(dictionary.listVerbIds({ binyan: "hifil" })).toEqual(["ngd-hifil", "ktb-hifil"]);
  expect(dictionary.listVerbIds({ rootType: "pe-nun" })).toEqual(["ngd-hifil", "ngd-hufal"]);
  expect(dictionary.listVerbIds({ binyan: "paal", rootType: "pe-nun" })).toEqual([]);
});

it.each(["", "ktb", "zzz", "constructor"])("has nothing for the unknown id %j", (id) => {
  expect(dictionary.getVerb(id)).toBeUndefined();
  expect(dictionary.getSummary(id)).toBeUndefined();
  expect(dictionary.getForms(id)).toEqual([]);
  expect(dictionary.getRelated(id)).toEqual({ verbs: [], partnerId: null, derived: [] });
});
