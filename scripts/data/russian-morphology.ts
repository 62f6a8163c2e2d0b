/** Russian word forms from `az`, which carries OpenCorpora's dictionary. Used only by the build. */
import Az from "az";
import type { Parse } from "az";
import { promisify } from "node:util";

import type { Morphology, WordForms } from "@/lib/core/search/pack/sense-keys";
import { russianWords } from "@/lib/core/search/russian/words";

const PARTICIPLES = ["PRTF", "PRTS"];
const LONG_ADJECTIVES = ["PRTF", "ADJF"];

/** Search reduces a long adjective or participle to its masculine nominative, so one is enough. */
function isIndexed({ tag }: Parse): boolean {
  if (tag.POS === "COMP" || tag.Supr || tag.Abbr) return false;
  return !LONG_ADJECTIVES.includes(tag.POS) || Boolean(tag.masc && tag.nomn);
}

/** «есть» and «печь» are read as verbs in a sense, and a word that `az` lacks by its ending. */
function readingsOf(word: string, preferVerb: boolean): Parse[] {
  const known = Az.Morph(word, { parsers: ["Dictionary"], typos: 0, stutter: 0 });
  const guessed = (): Parse[] => Az.Morph(word, { parsers: ["SuffixKnown"] });
  const parses = (known.length > 0 ? known : guessed()).filter(
    ({ tag }) => !(tag.Name ?? tag.Surn ?? tag.Patr ?? tag.Geox),
  );
  const verbs = parses.filter(({ tag }) => tag.POS === "INFN");
  if (preferVerb && verbs.length > 0) return known.length > 0 ? verbs : verbs.slice(0, 1);
  const participle = parses.find(({ tag }) => tag.POS === "PRTF");
  return [...parses.slice(0, 1), ...(participle ? [participle] : [])];
}

function formsOf(word: string, preferVerb: boolean): WordForms {
  const inflected = new Set<string>();
  const kindred = new Set<string>();
  for (const parse of readingsOf(word, preferVerb)) {
    const isParticiple = PARTICIPLES.includes(parse.tag.POS);
    for (let index = 0; index < (parse.formCnt ?? 0); index++) {
      const form = parse.inflect(index);
      if (!form || !isIndexed(form)) continue;
      const { POS, voice, tense } = form.tag;
      const isOwn = isParticiple
        ? PARTICIPLES.includes(POS) && voice === parse.tag.voice && tense === parse.tag.tense
        : !PARTICIPLES.includes(POS);
      if (!isOwn && isParticiple && POS !== "INFN") continue;
      (isOwn ? inflected : kindred).add(russianWords(form.toString()).join(""));
    }
  }
  return { inflected: [...inflected], kindred: [...kindred] };
}

export async function loadRussianMorphology(): Promise<Morphology> {
  await promisify(Az.Morph.init)();
  const cache = new Map<string, WordForms>();
  return (word, isVerb) => {
    const key = `${word} ${isVerb}`;
    const forms = cache.get(key) ?? formsOf(word, isVerb);
    cache.set(key, forms);
    return forms;
  };
}
