import { BINYANIM } from "../conjugation/grammar";
import type { Binyan, RootType } from "../conjugation/grammar";
import type { Lesson } from "../lessons/types";
import { search } from "../search/search";
import type { SearchOptions, SearchResult } from "../search/types";
import type { Bundle } from "./bundle";
import { findWords, type PlacedWord } from "./find-words";
import { numberAt } from "./packed";
import type { Related, Verb, VerbForm, VerbSummary } from "./types";
import * as unpack from "./unpack";

export interface VerbCriteria {
  binyan?: Binyan;
  /** Any of the verb's `rootTypes`, not only the first. */
  rootType?: RootType;
}

/**
 * The only way to the bundled data. Calls are synchronous, and each unpacks new objects, so a
 * component that needs a stable value memoises it.
 */
export interface Dictionary {
  /** Changes whenever the data does. */
  readonly version: string;
  /** An empty query lists every verb. */
  search: (query: string, options?: SearchOptions) => SearchResult;
  getVerb: (id: string) => Verb | undefined;
  getSummary: (id: string) => VerbSummary | undefined;
  /** In the order of `CELLS`, each variant right after its main form. Empty for an unknown id. */
  getForms: (id: string) => VerbForm[];
  /** Empty for an unknown id. */
  getRelated: (id: string) => Related;
  /** Those on the binyanim, then those on kinds of root. */
  getLessons: () => readonly Lesson[];
  /** Every word that these unmarked letters spell exactly, in either spelling. */
  findWords: (letters: string) => PlacedWord[];
  /** Commonest first. Unpacks no verb. */
  listVerbIds: (criteria?: VerbCriteria) => string[];
}

function listVerbIds(bundle: Bundle, { binyan, rootType }: VerbCriteria): string[] {
  const ids: string[] = [];
  for (let verb = 0, count = unpack.verbCount(bundle); verb < count; verb++) {
    if (binyan && BINYANIM[numberAt(bundle.verbs.binyanim, verb)] !== binyan) continue;
    if (rootType && !unpack.unpackRootTypes(bundle, verb).includes(rootType)) continue;
    ids.push(unpack.unpackId(bundle, verb));
  }
  return ids;
}

export function createDictionary(bundle: Bundle): Dictionary {
  function read<T>(id: string, reader: (bundle: Bundle, verb: number) => T): T | undefined {
    const verb = unpack.findVerb(bundle, id);
    return verb < 0 ? undefined : reader(bundle, verb);
  }
  return {
    get version() {
      return bundle.about.version;
    },
    search: (query, options = {}) => search(bundle, query, options),
    getVerb: (id) => read(id, unpack.unpackVerb),
    getSummary: (id) => read(id, unpack.unpackSummary),
    getForms: (id) => read(id, unpack.unpackForms) ?? [],
    getRelated: (id) =>
      read(id, unpack.unpackRelated) ?? { verbs: [], partnerId: null, derived: [] },
    getLessons: () => bundle.lessons,
    findWords: (letters) => findWords(bundle, letters),
    listVerbIds: (criteria = {}) => listVerbIds(bundle, criteria),
  };
}
