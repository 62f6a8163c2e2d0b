/** Finds the keys that differ a little from a text, by walking only the paths that exist. */
import { childAt, endsKey, follow, labelsOf, NO_NODE, startNode } from "./automaton";
import type { Automaton } from "./automaton";

/** One typed character may stand for one stored character. Either may be "", for none. */
export type Rewrite = readonly [typed: string, stored: string, cost: number];
export type Rewrites = ReadonlyMap<string, readonly Rewrite[]>;

export interface NearKey {
  key: string;
  cost: number;
  /** False where `key` is only the beginning of keys. */
  whole: boolean;
}

/** Shorter words are one typo away from too many others. */
const MIN_TYPO_LENGTH = 4;
/** A letter can be dropped or swapped in one way, but added or changed in twenty or thirty. */
const LIKELY_TYPO = 0;
const UNLIKELY_TYPO = 1;

/** A key held down, as in «ееее», is no misspelt word. */
export function isOneLetterRepeated(text: string): boolean {
  return /^(.)\1{2,}$/.test(text);
}

export function groupRewrites(rewrites: readonly Rewrite[]): Rewrites {
  const groups = new Map<string, Rewrite[]>();
  for (const rewrite of rewrites) {
    groups.set(rewrite[0], [...(groups.get(rewrite[0]) ?? []), rewrite]);
  }
  return groups;
}

/** Each character of a group for each other one. A space in a group stands for no character. */
export function interchangeable(groups: readonly string[], cost: number): Rewrite[] {
  return groups.flatMap((group) =>
    [...group].flatMap((typed) =>
      [...group.replace(typed, "")].map((stored): Rewrite => [typed.trim(), stored.trim(), cost]),
    ),
  );
}

/** The keys and beginnings of keys that `text` becomes by rewrites that cost `budget` or less. */
export function rewrittenKeys(
  automaton: Automaton,
  text: string,
  rewrites: Rewrites,
  budget: number,
): NearKey[] {
  const found = new Map<string, NearKey>();
  const omissions = rewrites.get("");

  function apply(
    options: readonly Rewrite[],
    node: number,
    labels: string,
    next: number,
    key: string,
    spent: number,
  ): void {
    for (const option of options) {
      const stored = option[1];
      const cost = spent + option[2];
      const position = cost > budget ? -1 : labels.indexOf(stored);
      if (position < 0) continue;
      visit(stored ? childAt(automaton, node, position) : node, next, key + stored, cost);
    }
  }

  function visit(node: number, at: number, key: string, cost: number): void {
    const labels = labelsOf(automaton, node);
    if (at < text.length) {
      const char = text.charAt(at);
      const position = labels.indexOf(char);
      if (position >= 0) visit(childAt(automaton, node, position), at + 1, key + char, cost);
      const options = rewrites.get(char);
      if (options) apply(options, node, labels, at + 1, key, cost);
    } else if (cost < (found.get(key)?.cost ?? Infinity)) {
      found.set(key, { key, cost, whole: endsKey(automaton, node) });
    }
    if (omissions) apply(omissions, node, labels, at, key, cost);
  }

  visit(startNode(automaton), 0, "", 0);
  return [...found.values()];
}

/**
 * The keys that differ from `text` by one letter added, dropped or changed, or by two swapped.
 * The cost is 0 for the likelier kinds of typo and 1 for the others.
 */
export function keysOneTypoAway(automaton: Automaton, text: string): NearKey[] {
  if (text.length < MIN_TYPO_LENGTH) return [];
  const found = new Map<string, NearKey>();

  function tryEnding(node: number, head: string, ending: string, cost: number): void {
    const end = follow(automaton, node, ending);
    if (end === NO_NODE || !endsKey(automaton, end)) return;
    const key = head + ending;
    found.set(key, { key, cost, whole: true });
  }

  for (let at = 0, node = startNode(automaton); at <= text.length && node !== NO_NODE; at++) {
    const head = text.slice(0, at);
    const rest = text.slice(at);
    const afterNext = rest.slice(1);
    tryEnding(node, head, afterNext, UNLIKELY_TYPO);
    tryEnding(node, head, rest.charAt(1) + rest.charAt(0) + rest.slice(2), LIKELY_TYPO);
    const labels = labelsOf(automaton, node);
    for (let position = 0; position < labels.length; position++) {
      const child = childAt(automaton, node, position);
      const longer = head + labels.charAt(position);
      tryEnding(child, longer, afterNext, UNLIKELY_TYPO);
      tryEnding(child, longer, rest, LIKELY_TYPO);
    }
    node = follow(automaton, node, rest.charAt(0));
  }
  found.delete(text);
  return [...found.values()];
}
