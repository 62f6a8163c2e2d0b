import type { ru } from "@/locales/ru";

export interface Credit {
  name: string;
  use: keyof typeof ru.licences.uses;
  authors: string;
  licence: string;
  address: string;
}

/** What the app draws on besides the libraries that it runs, whose list is generated. */
export const CREDITS = {
  data: [
    {
      name: "UniMorph Hebrew",
      use: "forms",
      authors: "Wiktionary contributors, Omer Goldman",
      licence: "CC BY-SA 3.0",
      address: "github.com/unimorph/heb",
    },
    {
      name: "Verb Inflector",
      use: "formsAndRanks",
      authors: "Eran Tomer, Ben-Gurion University",
      licence: "Apache 2.0",
      address: "github.com/NNLP-IL/Hebrew-Resources",
    },
    {
      name: "Hebrew verb index",
      use: "verbs",
      authors: "Eran Tomer",
      licence: "CC BY 4.0",
      address: "github.com/NNLP-IL/Hebrew-Resources",
    },
    {
      name: "FrequencyWords",
      use: "spoken",
      authors: "Hermit Dave, OpenSubtitles",
      licence: "CC BY-SA 4.0",
      address: "github.com/hermitdave/FrequencyWords",
    },
    {
      name: "UD Hebrew-IAHLTwiki, IAHLTknesset",
      use: "text",
      authors: "IAHLT",
      licence: "CC BY-SA 4.0",
      address: "universaldependencies.org",
    },
    {
      name: "OpenCorpora",
      use: "russian",
      authors: "OpenCorpora contributors",
      licence: "CC BY-SA 3.0",
      address: "opencorpora.org",
    },
    {
      name: "Az.js",
      use: "az",
      authors: "Denis Olshin",
      licence: "MIT",
      address: "github.com/deNULL/Az.js",
    },
  ],
  look: [
    {
      name: "Noto Sans Hebrew",
      use: "font",
      authors: "The Noto Project Authors",
      licence: "SIL Open Font License 1.1",
      address: "github.com/notofonts/hebrew",
    },
    {
      name: "Material Design Icons",
      use: "icons",
      authors: "Pictogrammers",
      licence: "Apache 2.0",
      address: "pictogrammers.com",
    },
  ],
  voice: [
    {
      name: "eSpeak NG",
      use: "speech",
      authors: "eSpeak NG contributors, Echogarden project",
      licence: "GPL 3.0",
      address: "github.com/espeak-ng/espeak-ng",
    },
    {
      name: "LAME",
      use: "mp3",
      authors: "The LAME Project",
      licence: "LGPL",
      address: "lame.sourceforge.io",
    },
    {
      name: "wasm-media-encoders",
      use: "mp3",
      authors: "arseneyr",
      licence: "MIT",
      address: "github.com/arseneyr/wasm-media-encoders",
    },
  ],
} satisfies Record<string, Credit[]>;
