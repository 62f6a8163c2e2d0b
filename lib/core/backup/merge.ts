import type { Attempt } from "../user-data/attempt";
import type { Settings } from "../user-data/settings";
import type { StudyItem } from "../user-data/study-item";
import type { Progress } from "./backup-file";

/** Records of the same instant keep their order. */
export function oldestFirst<Item extends { at: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, time: Date.parse(item.at) }))
    .sort((a, b) => a.time - b.time)
    .map(({ item }) => item);
}

/** One item per verb: the one that is due latest, and the first of equals. */
function latestDue(items: readonly StudyItem[]): StudyItem[] {
  const byVerb = new Map<string, StudyItem>();
  for (const item of items) {
    const rival = byVerb.get(item.verbId);
    if (!rival || Date.parse(item.dueAt) > Date.parse(rival.dueAt)) byVerb.set(item.verbId, item);
  }
  return [...byVerb.values()];
}

function firstOfEachId(attempts: readonly Attempt[]): Attempt[] {
  const byId = new Map<string, Attempt>();
  for (const attempt of attempts) if (!byId.has(attempt.id)) byId.set(attempt.id, attempt);
  return [...byId.values()];
}

export interface UsableProgress extends Progress {
  /** How many different verbs were skipped, in the list and the history together. */
  unknownVerbs: number;
}

/** A file's progress without repeats, and without the verbs that the dictionary lacks. */
export function usableProgress(file: Progress, verbIds: ReadonlySet<string>): UsableProgress {
  const unknown = new Set<string>();
  function isKnown({ verbId }: { verbId: string }): boolean {
    if (!verbIds.has(verbId)) unknown.add(verbId);
    return verbIds.has(verbId);
  }
  const studyItems = latestDue(file.studyItems.filter(isKnown));
  const attempts = firstOfEachId(file.attempts.filter(isKnown));
  return { studyItems, attempts, unknownVerbs: unknown.size };
}

/** The phone wins a tie. */
export function mergeProgress(phone: Progress, file: Progress): Progress {
  return {
    studyItems: latestDue(phone.studyItems.concat(file.studyItems)),
    attempts: oldestFirst(firstOfEachId(phone.attempts.concat(file.attempts))),
  };
}

/** The file's settings, except for what is a fact about this phone. */
export function replaceSettings(
  phone: Settings,
  file: Partial<Settings>,
  mayNotify: boolean,
): Settings {
  return {
    ...phone,
    ...file,
    remindersOn: mayNotify && file.remindersOn === true,
    audioPackVersion: phone.audioPackVersion,
  };
}
