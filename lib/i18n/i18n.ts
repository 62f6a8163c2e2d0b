import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { LanguageSetting } from "@/lib/core/user-data/settings";
import { en } from "@/locales/en";
import { ru } from "@/locales/ru";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ru;
  }
}

export type Language = Exclude<LanguageSetting, "system">;

/** For code outside components, which use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ru, en },
  lng: "ru",
  fallbackLng: "ru",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function chooseLanguage(setting: LanguageSetting, phoneLanguage: string | null): Language {
  if (setting !== "system") return setting;
  return phoneLanguage === "en" ? "en" : "ru";
}

if (typeof document !== "undefined") {
  i18n.on("languageChanged", (language) => {
    document.documentElement.lang = language;
    document.title = i18n.t("appName");
  });
}
