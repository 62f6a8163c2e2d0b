/** The part of `az` that the build uses. The package has no types. */
declare module "az" {
  export interface Tag {
    POS: string;
    voice?: string;
    tense?: string;
    masc?: true;
    nomn?: true;
    Abbr?: true;
    Supr?: true;
    Name?: true;
    Surn?: true;
    Patr?: true;
    Geox?: true;
  }

  export interface Parse {
    tag: Tag;
    /** How many forms the word's paradigm has. */
    formCnt?: number;
    inflect: (formIndex: number) => Parse | false;
    toString: () => string;
  }

  interface Morph {
    (word: string, options: { parsers: string[]; typos?: number; stutter?: number }): Parse[];
    init: (done: (error: Error | null) => void) => void;
  }

  const Az: { Morph: Morph };
  export default Az;
}
