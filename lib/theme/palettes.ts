/** What text is drawn on. `marked` picks out a cell, such as the form that was searched for. */
export const GROUNDS = ["page", "surface", "marked", "successGround", "dangerGround"] as const;

/** Text colours. Each holds 4.5:1 on every one of `GROUNDS`. */
export const TONES = ["text", "muted", "accent", "prefix", "suffix", "success", "danger"] as const;

/** `onAccent` is for `accent` alone; `onInverse` and `inverseAccent` are for `inverse`. */
export type Tone = (typeof TONES)[number] | "onAccent" | "onInverse" | "inverseAccent";

export type ColorRole = Tone | (typeof GROUNDS)[number] | "inverse" | "divider";

export type ThemeName = "light" | "dark" | "sand" | "sea" | "mint";

export interface Palette {
  name: ThemeName;
  dark: boolean;
  colors: Record<ColorRole, string>;
}

/** Settings and backups hold a palette's index, so the order never changes. */
export const PALETTES: readonly [Palette, ...Palette[]] = [
  {
    name: "light",
    dark: false,
    colors: {
      page: "#eeeef2",
      surface: "#ffffff",
      marked: "#f3e6fd",
      successGround: "#dff4e2",
      dangerGround: "#fde6e4",
      text: "#1b1b21",
      muted: "#5e5e6a",
      accent: "#8a1fd6",
      prefix: "#8a1fd6",
      suffix: "#ad4400",
      success: "#16692c",
      danger: "#b3231b",
      onAccent: "#ffffff",
      inverse: "#2b2b33",
      onInverse: "#f4f4f7",
      inverseAccent: "#d9a6ff",
      divider: "#dadae1",
    },
  },
  {
    name: "dark",
    dark: true,
    colors: {
      page: "#09090b",
      surface: "#1a1a1f",
      marked: "#33204a",
      successGround: "#12301b",
      dangerGround: "#3d1717",
      text: "#f1f1f5",
      muted: "#a6a6b3",
      accent: "#c77dff",
      prefix: "#c77dff",
      suffix: "#ffb057",
      success: "#6fd88b",
      danger: "#ff8f87",
      onAccent: "#1a0630",
      inverse: "#e6e6ec",
      onInverse: "#1b1b21",
      inverseAccent: "#7415ba",
      divider: "#303038",
    },
  },
  {
    name: "sand",
    dark: false,
    colors: {
      page: "#eee0c4",
      surface: "#fcf5e4",
      marked: "#f8e3a1",
      successGround: "#dbeac4",
      dangerGround: "#f8d9c8",
      text: "#33261a",
      muted: "#66553f",
      accent: "#00626b",
      prefix: "#00626b",
      suffix: "#a63a00",
      success: "#2b6116",
      danger: "#a51d24",
      onAccent: "#ffffff",
      inverse: "#3b2d1f",
      onInverse: "#fcf5e4",
      inverseAccent: "#8fdde3",
      divider: "#dccba6",
    },
  },
  {
    name: "sea",
    dark: true,
    colors: {
      page: "#071d33",
      surface: "#10304f",
      marked: "#164568",
      successGround: "#0e4034",
      dangerGround: "#4a2232",
      text: "#eef6fc",
      muted: "#a9c2d8",
      accent: "#55d2f5",
      prefix: "#55d2f5",
      suffix: "#ffc861",
      success: "#7fe3a1",
      danger: "#ffa39c",
      onAccent: "#04202e",
      inverse: "#dcebf6",
      onInverse: "#0b2238",
      inverseAccent: "#005a8a",
      divider: "#254a6d",
    },
  },
  {
    name: "mint",
    dark: false,
    colors: {
      page: "#cfeadb",
      surface: "#f2fbf5",
      marked: "#d9e5fc",
      successGround: "#c3ecc0",
      dangerGround: "#fadfdc",
      text: "#12261d",
      muted: "#435d50",
      accent: "#1f4bc4",
      prefix: "#1f4bc4",
      suffix: "#a33c00",
      success: "#125f28",
      danger: "#ab1f24",
      onAccent: "#ffffff",
      inverse: "#18332a",
      onInverse: "#f2fbf5",
      inverseAccent: "#aec6ff",
      divider: "#b4d6c3",
    },
  },
];
