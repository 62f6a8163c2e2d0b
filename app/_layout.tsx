export { RootLayout as default } from "@/lib/features/shell/root-layout";

/** Puts the tabs behind a screen that a link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: "(tabs)" };
