import Constants from "expo-constants";

export const APP_VERSION: string = Constants.expoConfig?.version ?? "";

const audioPackUrl: unknown = Constants.expoConfig?.extra?.audioPackUrl;

/** Where the optional audio pack is served, if the build was given an address. */
export const AUDIO_PACK_URL: string | null = typeof audioPackUrl === "string" ? audioPackUrl : null;
