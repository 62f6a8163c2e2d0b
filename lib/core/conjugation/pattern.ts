/** What the rules need to know of a verb: its root, binyan, class words and exceptions. */
import { DAGESH, RAFE, SHIN_DOT, withoutFinalShapes } from "../hebrew/letter";
import type { Consonant } from "../hebrew/letter";
import { BINYANIM, CELLS } from "./grammar";
import type { Binyan, Cell } from "./grammar";

const LIGHT: readonly Binyan[] = ["paal", "nifal", "hifil", "hufal"];
const HEAVY: readonly Binyan[] = ["piel", "pual", "hitpael"];

/** Each class word with the binyanim that it applies to. docs/dictionary-editing.md explains them. */
const CLASS_WORDS = {
  "a-future": ["paal"],
  "o-future": ["paal"],
  "e-future": ["paal"],
  "o-prefix": ["paal", "hufal"],
  "e-prefix": ["paal", "hifil"],
  "i-prefix": ["paal", "nifal"],
  "e-present": ["paal", "nifal"],
  "e-past": ["paal"],
  "t-infinitive": ["paal"],
  keep: ["paal"],
  "full-past": ["paal"],
  drop: LIGHT,
  sheva: LIGHT,
  hataf: BINYANIM,
  strong: LIGHT,
  contracted: LIGHT,
  doubling: ["nifal"],
  ei: ["hifil"],
  "long-e": ["nifal", "hifil"],
  "like-yod": ["hifil", "hufal"],
  polel: HEAVY,
  cluster: HEAVY,
  short: HEAVY,
  "silent-alef": HEAVY,
  "a-feminine": ["hufal"],
  merge: ["hitpael"],
  irregular: BINYANIM,
  "no-past": BINYANIM,
  "no-present": BINYANIM,
  "no-future": BINYANIM,
  "no-imperative": BINYANIM,
  "no-infinitive": BINYANIM,
} satisfies Record<string, readonly Binyan[]>;
export type ClassWord = keyof typeof CLASS_WORDS;

export type Slot = Cell | "infinitive";

export interface Pattern {
  root: readonly Consonant[];
  binyan: Binyan;
  classes: ReadonlySet<ClassWord>;
  /** Pointed words (see `readPointed`) that replace what the rules make: a main form, then any second. */
  exceptions: ReadonlyMap<Slot, readonly string[]>;
}

const ROOT_LETTER = /[א-ת][\u05BC\u05BF\u05C2\u05F3]*/g;

function readRootLetter(cluster: string): Consonant {
  if (cluster.includes(RAFE)) return { char: cluster.replace(RAFE, ""), hardness: "soft" };
  if (cluster.includes(DAGESH) && !cluster.startsWith("ה")) {
    return { char: cluster.replace(DAGESH, ""), hardness: "hard" };
  }
  return { char: cluster };
}

function readRoot(text: string): Consonant[] {
  const bare = withoutFinalShapes(text).replaceAll(SHIN_DOT, "");
  const clusters = bare.match(ROOT_LETTER) ?? [];
  if (clusters.join("") !== bare || clusters.length < 3) {
    throw new Error(`"${text}" is not a root of three or more Hebrew letters`);
  }
  return clusters.map(readRootLetter);
}

function isOneOf<T extends string>(list: readonly T[], word: string): word is T {
  return (list as readonly string[]).includes(word);
}

/** Reads `<root> <binyan> [class word…] [slot=form[/second form]…]`. Throws with the cause. */
export function parsePattern(source: string): Pattern {
  const [root = "", binyan = "", ...words] = source.trim().split(/\s+/);
  if (!isOneOf(BINYANIM, binyan)) throw new Error(`"${binyan}" is not a binyan`);

  const classes = new Set<ClassWord>();
  const exceptions = new Map<Slot, string[]>();
  for (const word of words) {
    const [name = "", forms] = word.split("=");
    if (forms !== undefined) {
      if (name !== "infinitive" && !isOneOf(CELLS, name))
        throw new Error(`"${name}" is not a cell`);
      exceptions.set(name, forms.split("/"));
    } else if (!isOneOf(Object.keys(CLASS_WORDS) as ClassWord[], name)) {
      throw new Error(`"${name}" is not a class word`);
    } else if (!CLASS_WORDS[name].some((allowed) => allowed === binyan)) {
      throw new Error(`"${name}" does not apply to ${binyan}`);
    } else {
      classes.add(name);
    }
  }
  return { root: readRoot(root), binyan, classes, exceptions };
}

/** The same verb with some class words taken away and others added. */
export function reclassify(pattern: Pattern, removed: ClassWord[], added: ClassWord[]): Pattern {
  const kept = [...pattern.classes].filter((word) => !removed.includes(word));
  return { ...pattern, classes: new Set([...kept, ...added]) };
}

/** Piel, pual and hitpael, which double the middle root letter. */
export function isHeavy({ binyan }: Pattern): boolean {
  return HEAVY.includes(binyan);
}

export function isPassive({ binyan }: Pick<Pattern, "binyan">): boolean {
  return binyan === "pual" || binyan === "hufal";
}

export function hasWeakLast({ root }: Pattern): boolean {
  return root[root.length - 1]?.char === "ה";
}

/** Whether the root's middle ו or י is a vowel, not a consonant, in this verb. */
export function isHollow(pattern: Pattern): boolean {
  const { root, classes } = pattern;
  if (root.length !== 3 || !/^[וי]$/.test(root[1]?.char ?? "") || hasWeakLast(pattern))
    return false;
  return isHeavy(pattern) ? classes.has("polel") : !classes.has("strong");
}

export function startsWithYod(pattern: Pattern): boolean {
  return !isHeavy(pattern) && (pattern.root[0]?.char === "י" || pattern.classes.has("like-yod"));
}
