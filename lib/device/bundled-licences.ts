export interface Library {
  name: string;
  version: string;
  /** An SPDX expression. */
  licence: string;
  repository?: string;
  /** Indexes into `LibraryLicences.texts`. Empty if the package ships no text. */
  texts: number[];
}

export interface LibraryLicences {
  libraries: Library[];
  texts: string[];
}

/** The licences of the app's dependencies. `npm run build:licences` writes the file. */
export function loadLibraryLicences(): LibraryLicences {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads the JSON on first use
  return require("@/assets/generated/licences.json") as LibraryLicences;
}
