/** Lists that are read in place, so that loading one costs no more than loading a string. */

/** Digits run from `#` to `[`: one byte each, and JSON escapes none of them. */
const ZERO = 35;
const BASE = 57;

/** Whole numbers of `width` digits each. */
export interface Numbers {
  width: number;
  digits: string;
}

/** Item `n` is `text` between `starts[n]` and `starts[n + 1]`. */
export interface Strings {
  text: string;
  starts: Numbers;
}

export function packNumbers(values: readonly number[]): Numbers {
  const largest = values.reduce((a, b) => Math.max(a, b), 0);
  let width = 1;
  while (BASE ** width <= largest) width++;
  const written = values.map((value) => {
    let digits = "";
    for (let rest = value; digits.length < width; rest = Math.floor(rest / BASE)) {
      digits = String.fromCharCode(ZERO + (rest % BASE)) + digits;
    }
    return digits;
  });
  return { width, digits: written.join("") };
}

export function numberCount({ width, digits }: Numbers): number {
  return digits.length / width;
}

export function numberAt({ width, digits }: Numbers, index: number): number {
  let value = 0;
  for (let at = index * width, end = at + width; at < end; at++) {
    value = value * BASE + digits.charCodeAt(at) - ZERO;
  }
  return value;
}

/** Where each of several lists begins once they are joined, and then where the last one ends. */
export function packStarts(lists: readonly { length: number }[]): Numbers {
  let end = 0;
  return packNumbers([0, ...lists.map(({ length }) => (end += length))]);
}

export function packStrings(items: readonly string[]): Strings {
  return { text: items.join(""), starts: packStarts(items) };
}

export function stringCount({ starts }: Strings): number {
  return numberCount(starts) - 1;
}

export function stringAt({ text, starts }: Strings, index: number): string {
  return text.slice(numberAt(starts, index), numberAt(starts, index + 1));
}

/** In a sorted list, the first index from `low` to `high` whose item is not before `key`. */
export function lowerBound(list: Strings, key: string, low = 0, high = stringCount(list)): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (stringAt(list, middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of `key` in a sorted list, or -1. */
export function indexOfString(list: Strings, key: string): number {
  const index = lowerBound(list, key);
  return index < stringCount(list) && stringAt(list, index) === key ? index : -1;
}

/** Keeps each distinct item once. `indexes` tells where every item went. */
export function deduplicate(items: readonly string[]): { distinct: string[]; indexes: number[] } {
  const seen = new Map<string, number>();
  const indexes = items.map((item) => {
    if (!seen.has(item)) seen.set(item, seen.size);
    return seen.get(item) ?? 0;
  });
  return { distinct: [...seen.keys()], indexes };
}
