/**
 * A set of keys as a minimal automaton: a trie whose equal subtrees are stored once. It also
 * numbers the keys in sorted order, so the keys with one prefix have consecutive numbers.
 */
import { numberAt, stringAt, stringCount } from "../../dictionary/packed";
import type { Numbers, Strings } from "../../dictionary/packed";

export interface Automaton {
  /** Each node's edges, one character for each. A character's offset in the text is its edge. */
  labels: Strings;
  /** For each edge, the node that it leads to. */
  targets: Numbers;
  /** For each edge, how many of its node's keys sort before it. */
  skips: Numbers;
  /** For each node, twice the number of keys under it, plus one if a key ends there. */
  sizes: Numbers;
}

export const NO_NODE = -1;

/** The keys that start with some text. If `isKey`, the first of them is that text itself. */
export interface KeyRange {
  first: number;
  count: number;
  isKey: boolean;
}

export function startNode({ labels }: Automaton): number {
  return stringCount(labels) - 1;
}

export function endsKey({ sizes }: Automaton, node: number): boolean {
  return numberAt(sizes, node) % 2 === 1;
}

export function labelsOf({ labels }: Automaton, node: number): string {
  return stringAt(labels, node);
}

/** The node behind the edge at `position` in `labelsOf(node)`. */
export function childAt({ labels, targets }: Automaton, node: number, position: number): number {
  return numberAt(targets, numberAt(labels.starts, node) + position);
}

function edgeOf({ labels }: Automaton, node: number, char: string): number {
  const start = numberAt(labels.starts, node);
  const position = labels.text.slice(start, numberAt(labels.starts, node + 1)).indexOf(char);
  return position < 0 ? -1 : start + position;
}

/** The node that `text` leads to from `node`, or `NO_NODE`. */
export function follow(automaton: Automaton, node: number, text: string): number {
  for (let at = 0; at < text.length; at++) {
    const edge = edgeOf(automaton, node, text.charAt(at));
    if (edge < 0) return NO_NODE;
    node = numberAt(automaton.targets, edge);
  }
  return node;
}

export function locate(automaton: Automaton, prefix: string): KeyRange | null {
  let node = startNode(automaton);
  let first = 0;
  for (let at = 0; at < prefix.length; at++) {
    const edge = edgeOf(automaton, node, prefix.charAt(at));
    if (edge < 0) return null;
    first += numberAt(automaton.skips, edge);
    node = numberAt(automaton.targets, edge);
  }
  const size = numberAt(automaton.sizes, node);
  return { first, count: size >> 1, isKey: size % 2 === 1 };
}
