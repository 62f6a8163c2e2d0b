import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactElement } from "react";
import { useTheme } from "@/lib/stores/settings";
import type { Tone } from "@/lib/theme/palettes";

/** Named by meaning, so that one meaning has one picture on every screen. */
const GLYPHS = {
  add: "plus",
  back: "arrow-left",
  backspace: "backspace-outline",
  check: "check",
  close: "close",
  collapse: "chevron-up",
  delete: "delete-outline",
  dictionary: "book-search-outline",
  education: "school-outline",
  error: "alert-circle-outline",
  expand: "chevron-down",
  forward: "chevron-right",
  fromHebrew: "abjad-hebrew",
  fromRussian: "alphabet-cyrillic",
  hideKeyboard: "keyboard-close-outline",
  identify: "puzzle-outline",
  keyboard: "keyboard-outline",
  listAdd: "bookmark-plus-outline",
  listed: "bookmark-check",
  listening: "headphones",
  locked: "lock-outline",
  notFound: "help-circle-outline",
  progress: "chart-bar",
  radioOff: "radiobox-blank",
  radioOn: "radiobox-marked",
  search: "magnify",
  settings: "cog-outline",
  sortAlphabetical: "sort-alphabetical-variant",
  sortFrequency: "sort-descending",
  speaker: "volume-high",
  study: "cards-outline",
  subtract: "minus",
} as const satisfies Record<string, MaterialDesignIconsIconName>;

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 24, tone = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={GLYPHS[name]} size={size} color={colors[tone]} />;
}
