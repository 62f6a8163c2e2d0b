import { packNumbers, packStrings } from "../../dictionary/packed";
import type { Automaton } from "../keys/automaton";

/** Calls `visit` with each run of sorted keys that have the same character at `depth`. */
export function forEachBranch(
  keys: readonly string[],
  first: number,
  end: number,
  depth: number,
  visit: (char: string, first: number, end: number) => void,
): void {
  let start = keys[first]?.length === depth ? first + 1 : first;
  while (start < end) {
    const char = keys[start]?.charAt(depth) ?? "";
    let stop = start + 1;
    while (stop < end && keys[stop]?.charAt(depth) === char) stop++;
    visit(char, start, stop);
    start = stop;
  }
}

/** `keys` are distinct and sorted. */
export function packAutomaton(keys: readonly string[]): Automaton {
  const nodes = new Map<string, number>();
  const labels: string[] = [];
  const targets: number[] = [];
  const skips: number[] = [];
  const sizes: number[] = [];

  function addNode(first: number, end: number, depth: number): number {
    const edges: [target: number, skip: number][] = [];
    const size = (end - first) * 2 + Number(keys[first]?.length === depth);
    let chars = "";
    let signature = `${size}`;
    forEachBranch(keys, first, end, depth, (char, start, stop) => {
      const target = addNode(start, stop, depth + 1);
      edges.push([target, start - first]);
      chars += char;
      signature += ` ${char}${target}`;
    });
    const known = nodes.get(signature);
    if (known !== undefined) return known;
    nodes.set(signature, labels.length);
    for (const [target, skip] of edges) {
      targets.push(target);
      skips.push(skip);
    }
    sizes.push(size);
    return labels.push(chars) - 1;
  }

  addNode(0, keys.length, 0);
  return {
    labels: packStrings(labels),
    targets: packNumbers(targets),
    skips: packNumbers(skips),
    sizes: packNumbers(sizes),
  };
}
