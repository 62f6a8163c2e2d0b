/** Lists that are read in place, so that loading one costs no more than loading a string. */

/** Digits run from `#` to `~`, one byte each. Two of them number every verb. */
const ZERO = 35;
const BASE = 92;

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

/** Fewer than any engine's limit on the arguments of one call. */
const NUMBERS_PER_CHUNK = 2048;

function writeNumbers(values: readonly number[], width: number): string {
  const codes = new Array<number>(values.length * width);
  values.forEach((value, index) => {
    for (let at = width - 1, rest = value; at >= 0; at--, rest = Math.floor(rest / BASE)) {
      codes[index * width + at] = ZERO + (rest % BASE);
    }
  });
  return String.fromCharCode(...codes);
}

export function packNumbers(values: readonly number[]): Numbers {
  const largest = values.reduce((a, b) => Math.max(a, b), 0);
  let width = 1;
  while (BASE ** width <= largest) width++;
  const chunks: string[] = [];
  for (let at = 0; at < values.length; at += NUMBERS_PER_CHUNK) {
    chunks.push(writeNumbers(values.slice(at, at + NUMBERS_PER_CHUNK), width));
  }
  return { width, digits: chunks.join("") };
}

export function numberCount({ width, digits }: Numbers): number {
  return digits.length / width;
}

export function numberAt({ width, digits }: Numbers, index: number): number {
  const start = index * width;
  let value = digits.charCodeAt(start) - ZERO;
  for (let at = 1; at < width; at++) value = value * BASE + digits.charCodeAt(start + at) - ZERO;
  return value;
}

/** How far after `start` the value first occurs before `end`, or -1. The engine does the scan. */
export function indexOfNumber(numbers: Numbers, value: number, start: number, end: number): number {
  const { width } = numbers;
  if (value >= BASE ** width) return -1;
  const digits = numbers.digits.slice(start * width, end * width);
  const wanted = writeNumbers([value], width);
  let at = digits.indexOf(wanted);
  while (at > 0 && at % width !== 0) at = digits.indexOf(wanted, at + 1);
  return at < 0 ? -1 : at / width;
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

/** The index of `key` in a sorted list, or -1. */
export function indexOfString(list: Strings, key: string): number {
  for (let low = 0, high = stringCount(list); low < high;) {
    const middle = (low + high) >> 1;
    const item = stringAt(list, middle);
    if (item === key) return middle;
    if (item < key) low = middle + 1;
    else high = middle;
  }
  return -1;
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
