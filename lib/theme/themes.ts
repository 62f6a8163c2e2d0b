import { PALETTES, type ColorRole, type Palette } from "./palettes";

/** A palette, with one plain style object for each use of each colour. */
export interface Theme extends Palette {
  text: Record<ColorRole, { color: string }>;
  fill: Record<ColorRole, { backgroundColor: string }>;
  border: Record<ColorRole, { borderColor: string }>;
  /** Translucent: laid over a control while it is pressed. */
  pressed: string;
  /** Translucent: laid over the screen behind a dialog. */
  scrim: string;
}

function buildTheme(palette: Palette): Theme {
  function byRole<Style>(toStyle: (color: string) => Style): Record<ColorRole, Style> {
    const styles = Object.entries(palette.colors).map(([role, color]) => [role, toStyle(color)]);
    return Object.fromEntries(styles) as Record<ColorRole, Style>;
  }

  return {
    ...palette,
    text: byRole((color) => ({ color })),
    fill: byRole((backgroundColor) => ({ backgroundColor })),
    border: byRole((borderColor) => ({ borderColor })),
    pressed: `${palette.colors.text}24`,
    scrim: palette.dark ? "#000000b3" : "#00000073",
  };
}

export const THEMES = PALETTES.map(buildTheme) as [Theme, ...Theme[]];
