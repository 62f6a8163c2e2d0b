import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { applySystemLook } from "@/lib/device/system-look";
import { chooseLanguage, i18n } from "@/lib/i18n/i18n";
import { useSettings, useTheme } from "@/lib/stores/settings";

/** Keeps the strings, and the parts that the system draws, in step with the settings. */
export function useAppearance(): void {
  const theme = useTheme();
  const [phone] = useLocales();
  const language = useSettings((settings) => chooseLanguage(settings.language, phone.languageCode));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => applySystemLook(theme), [theme]);
}
