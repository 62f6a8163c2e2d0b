import { isDeepStrictEqual } from "node:util";

import { dictionary } from "@/lib/device/bundled-dictionary";
import { readLexicon } from "../lexicon/read-lexicon";

it("unpacks every entry of the lexicon exactly", () => {
  const entries = readLexicon();
  expect(dictionary.listVerbIds()).toEqual(entries.map(({ verb }) => verb.id));
  const changed = entries.filter((entry) => {
    const { id } = entry.verb;
    const { derived } = dictionary.getRelated(id);
    const unpacked = { verb: dictionary.getVerb(id), forms: dictionary.getForms(id), derived };
    return !isDeepStrictEqual(unpacked, entry);
  });
  expect(changed.map(({ verb }) => verb.id)).toEqual([]);
});
