import { create } from "zustand";
import { newStudyItem, studyItemSchema, type StudyItem } from "@/lib/core/user-data/study-item";
import { dictionary } from "@/lib/device/bundled-dictionary";
import { userStorage } from "./storage";

export const STUDY_ITEMS_NAME = "studyItems";

interface StudyList {
  /** By verb id, in the order added. */
  items: ReadonlyMap<string, StudyItem>;
}

export const useStudyList = create<StudyList>(() => ({ items: new Map() }));

export function useIsStudied(verbId: string): boolean {
  return useStudyList((list) => list.items.has(verbId));
}

let verbIds: ReadonlySet<string> | undefined;
const knownOf = new WeakMap<StudyList["items"], StudyList["items"]>();

/**
 * The list without verbs that the dictionary lacks, as after going back to an older release.
 * Those stay in the storage and in backups, but could never leave the queue.
 */
export function knownItems({ items }: StudyList = useStudyList.getState()): StudyList["items"] {
  const ids = (verbIds ??= new Set(dictionary.listVerbIds()));
  const known = knownOf.get(items) ?? new Map([...items].filter(([id]) => ids.has(id)));
  knownOf.set(items, known);
  return known;
}

function changeItems(change: (items: Map<string, StudyItem>) => void): void {
  const items = new Map(useStudyList.getState().items);
  change(items);
  useStudyList.setState({ items });
  userStorage.save(STUDY_ITEMS_NAME, [...items.values()]);
}

/** Stores a rescheduled item, or puts back a removed one. */
export function putStudyItem(item: StudyItem): void {
  changeItems((items) => items.set(item.verbId, item));
}

/** A verb that is already listed keeps its schedule. */
export function addToStudyList(verbId: string): void {
  if (!useStudyList.getState().items.has(verbId)) putStudyItem(newStudyItem(verbId, new Date()));
}

/** Returns the removed item, for undo. */
export function removeFromStudyList(verbId: string): StudyItem | undefined {
  const item = useStudyList.getState().items.get(verbId);
  if (item) changeItems((items) => items.delete(verbId));
  return item;
}

export async function loadStudyList(): Promise<void> {
  const stored = (await userStorage.read(STUDY_ITEMS_NAME, studyItemSchema.array())) ?? [];
  useStudyList.setState({ items: new Map(stored.map((item) => [item.verbId, item])) });
}
