import type { Palette } from "@/lib/theme/palettes";

export function applySystemLook({ dark, colors }: Palette): void {
  document.documentElement.style.colorScheme = dark ? "dark" : "light";
  document.body.style.backgroundColor = colors.page;
}
