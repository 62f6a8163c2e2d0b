import { targetsOf } from "@/lib/core/exercises/targets";
import type { Random } from "@/lib/core/exercises/random";
import type { Material, Target } from "@/lib/core/exercises/types";
import { newStudyItem, type StudyItem } from "@/lib/core/user-data/study-item";
import { dictionary } from "@/lib/device/bundled-dictionary";

/** Park and Miller's generator. */
export function seededRandom(seed: number): Random {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function makeItem(verbId: string, change: Partial<StudyItem> = {}): StudyItem {
  return { ...newStudyItem(verbId, new Date("2020-01-01T12:00")), ...change };
}

/** A verb in review that is due at this local time. */
export function dueItem(verbId: string, at: string, intervalDays = 10): StudyItem {
  return makeItem(verbId, { state: "review", intervalDays, dueAt: new Date(at).toISOString() });
}

export function listOf(verbs: readonly (string | StudyItem)[]): Map<string, StudyItem> {
  const items = verbs.map((verb) => (typeof verb === "string" ? makeItem(verb) : verb));
  return new Map(items.map((item) => [item.verbId, item]));
}

export function materialOf(
  verbs: readonly (string | StudyItem)[],
  change: Partial<Material> = {},
): Material {
  const items = listOf(verbs);
  return { dictionary, items, hasClip: () => true, random: seededRandom(2027), ...change };
}

export function targetOf(verbId: string, cell: Target["cell"] = null, from = dictionary): Target {
  return targetsOf(from, from.getVerb(verbId)!).find((target) => target.cell === cell)!;
}
