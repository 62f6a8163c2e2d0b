import type { UserData } from "@/lib/core/backup/backup-file";
import type { Attempt } from "@/lib/core/user-data/attempt";
import type { Settings } from "@/lib/core/user-data/settings";
import { attemptValues, forgetAttempts, recordAttempt, useAttempts } from "./attempts";
import { SETTINGS_NAME, updateSettings, useSettings } from "./settings";
import { userStorage } from "./storage";
import { putStudyItem, removeFromStudyList, STUDY_ITEMS_NAME, useStudyList } from "./study-list";

/** Notes what changes in the stores until `stop`, so as to repeat it over other data. */
function watchChanges(): { stop: () => void; repeatOver: (data: UserData) => void } {
  const settings: Partial<Settings> = {};
  const attempts = new Map<string, Attempt>();
  const itemsBefore = useStudyList.getState().items;
  let itemsAfter = itemsBefore;
  const subscriptions = [
    useSettings.subscribe((now, before) => {
      for (const name of Object.keys(now) as (keyof Settings)[]) {
        if (now[name] !== before[name]) Object.assign(settings, { [name]: now[name] });
      }
    }),
    useStudyList.subscribe(({ items }) => (itemsAfter = items)),
    useAttempts.subscribe(({ latest }, before) => {
      if (latest && latest !== before.latest) attempts.set(latest.id, latest);
    }),
  ];

  function repeatOver(data: UserData): void {
    if (Object.keys(settings).length > 0) updateSettings(settings);
    for (const [verbId, item] of itemsAfter) {
      if (item !== itemsBefore.get(verbId)) putStudyItem(item);
    }
    for (const verbId of itemsBefore.keys()) {
      if (!itemsAfter.has(verbId)) removeFromStudyList(verbId);
    }
    for (const attempt of attempts.values()) {
      // Only the last attempt can be corrected: any other would be recorded twice.
      const index = data.attempts.findIndex(({ id }) => id === attempt.id);
      if (index < 0 || index === data.attempts.length - 1) recordAttempt(attempt);
    }
  }

  return { stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()), repeatOver };
}

/**
 * Makes what `prepare` gives the whole of the user's data, in the storage and the stores. If it
 * rejects, the old data stands. A change made meanwhile, such as an answer or a finished download,
 * is kept either way.
 */
export async function replaceUserData(
  prepare: () => UserData | Promise<UserData>,
  onProgress?: (fraction: number) => void,
): Promise<UserData> {
  // A late answer must not make the old log look for its last page in the new history.
  await useAttempts.getState().log.open();
  const changes = watchChanges();
  let data: UserData;
  try {
    data = await prepare();
    const values = new Map(attemptValues(data.attempts))
      .set(STUDY_ITEMS_NAME, data.studyItems)
      .set(SETTINGS_NAME, data.settings);
    await userStorage.replaceAll(values, onProgress);
  } finally {
    changes.stop();
  }
  // Nothing is awaited from here on: a store that still held old data could save it over the new.
  forgetAttempts();
  useSettings.setState(data.settings);
  useStudyList.setState({ items: new Map(data.studyItems.map((item) => [item.verbId, item])) });
  changes.repeatOver(data);
  return data;
}
