import type { Completions, Posting } from "./keys/key-index";
import type { Match } from "./types";

/** How a group of hits matched. */
export interface Reason {
  kind: Match["kind"];
  unfinished?: boolean;
  approximate?: boolean;
  proclitic?: string;
}

export interface Hit extends Posting {
  cost: number;
  reason: Reason;
  /** Hits of one verb that came from the same key are readings of one word. */
  key: string;
}

/** A verb's place in the results, with every detail that earned it, the best first. */
export interface Placed {
  verb: number;
  reason: Reason;
  key: string;
  details: number[];
}

export function byCost(a: Hit, b: Hit): number {
  return a.cost - b.cost || a.verb - b.verb;
}

/**
 * Results in their order. Groups are added best first, and a verb stays where it first appears.
 * One group may be completions, which can run to thousands and are read only when asked for.
 */
export class Ranking {
  private readonly placed: Placed[] = [];
  private readonly byVerb = new Map<number, Placed>();
  private completions: {
    list: Completions;
    reason: Reason;
    /** How many placed verbs come before the list. */
    offset: number;
    /** Their positions in the list, ascending. */
    repeats: number[];
  } | null = null;

  get count(): number {
    const { completions } = this;
    return (
      this.placed.length + (completions ? completions.list.count - completions.repeats.length : 0)
    );
  }

  add(hits: Hit[]): void {
    for (const { verb, detail, reason, key } of hits.sort(byCost)) {
      const earlier = this.byVerb.get(verb);
      if (earlier) {
        const sameWord = earlier.key === key && earlier.reason.kind === reason.kind;
        if (sameWord && !earlier.details.includes(detail)) earlier.details.push(detail);
      } else if (!this.completions || this.completions.list.positionOf(verb) < 0) {
        const placed = { verb, reason, key, details: [detail] };
        this.placed.push(placed);
        this.byVerb.set(verb, placed);
      }
    }
  }

  addCompletions(list: Completions, reason: Reason): void {
    const repeats = this.placed
      .map(({ verb }) => list.positionOf(verb))
      .filter((position) => position >= 0)
      .sort((a, b) => a - b);
    const offset = this.placed.length;
    this.completions = { list, reason: { ...reason, unfinished: true }, offset, repeats };
  }

  at(index: number): Placed | undefined {
    if (!this.completions || index < this.completions.offset) return this.placed[index];
    const { list, reason, offset, repeats } = this.completions;
    let position = index - offset;
    for (let at = 0; at < repeats.length && (repeats[at] ?? 0) <= position; at++) position++;
    if (position >= list.count) return this.placed[offset + position - list.count];
    const { verb, detail } = list.at(position);
    return { verb, reason, key: "", details: [detail] };
  }
}
