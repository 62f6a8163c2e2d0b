import type { ReactElement } from "react";
import { HebrewText, type HebrewTextProps } from "./hebrew-text";

const MAQAF = "\u05BE";

/** כ־ת־ב */
export function formatRoot(root: readonly string[]): string {
  return root.join(MAQAF);
}

interface RootTextProps extends Omit<HebrewTextProps, "children"> {
  root: readonly string[];
}

export function RootText({ root, ...rest }: RootTextProps): ReactElement {
  return (
    <HebrewText size="inline" tone="muted" singleLine {...rest}>
      {formatRoot(root)}
    </HebrewText>
  );
}
