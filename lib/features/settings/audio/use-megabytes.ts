import { useTranslation } from "react-i18next";

/** Writes a number of bytes in whole megabytes, rounded up. */
export function useMegabytes(): (bytes: number) => string {
  const { t } = useTranslation("audio");
  return (bytes) => t("megabytes", { amount: Math.ceil(bytes / 1e6) });
}
