import { z } from "zod";
import { attemptSchema, type Attempt } from "@/lib/core/user-data/attempt";
import type { StoredValues } from "./migrations";
import type { UserStorage } from "./user-storage";

/** About 45 KB: quick to rewrite at each answer, and far below what Android can read back. */
export const PAGE_SIZE = 200;

const INDEX_NAME = "attempts";
const indexSchema = z.object({ pageCount: z.int().min(0) });
const pageSchema = attemptSchema.array();

function pageName(page: number): string {
  return `${INDEX_NAME}:${page}`;
}

/** The named values that hold these attempts, for `UserStorage.replaceAll`. */
export function attemptValues(attempts: readonly Attempt[]): StoredValues {
  const pageCount = Math.ceil(attempts.length / PAGE_SIZE);
  const values = new Map<string, unknown>([[INDEX_NAME, { pageCount }]]);
  for (let page = 0; page < pageCount; page++) {
    values.set(pageName(page), attempts.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));
  }
  return values;
}

/** The end of the history. Only its last page is ever written. */
interface Tail {
  firstPage: number;
  pages: (readonly Attempt[])[];
}

/** The history of answers, in pages. It reads nothing until it is used. */
export class AttemptLog {
  private tail: Promise<Tail> | undefined;

  constructor(private readonly storage: UserStorage) {}

  /**
   * Appends the attempt, or corrects the one with the same id on the last page.
   * Resolves once the storage has it to save. Never rejects.
   */
  async put(attempt: Attempt): Promise<void> {
    const { firstPage, pages } = await this.openTail();
    // With no readable index, any page might be somebody's history.
    const canSave = this.storage.canSave(INDEX_NAME);
    const last = pages[pages.length - 1];
    if (last?.some(({ id }) => id === attempt.id)) {
      pages[pages.length - 1] = last.map((stored) => (stored.id === attempt.id ? attempt : stored));
    } else if (last && last.length < PAGE_SIZE) {
      pages[pages.length - 1] = [...last, attempt];
    } else {
      pages.push([attempt]);
      // The index goes first: a page that it counts may be missing, but none is left uncounted.
      if (canSave) this.storage.save(INDEX_NAME, { pageCount: firstPage + pages.length });
    }
    const page = pages.length - 1;
    if (canSave) this.storage.save(pageName(firstPage + page), pages[page] ?? []);
  }

  /**
   * Gives the history as it stands at the call, a page at a time, so that taps are handled in
   * between. An unreadable page is reported by the storage and skipped. Never rejects.
   */
  async read(onPage: (attempts: readonly Attempt[]) => void): Promise<void> {
    const { firstPage, pages } = await this.openTail();
    const newest = [...pages];
    for (let page = 0; page < firstPage; page++) onPage((await this.readPage(page)) ?? []);
    for (const attempts of newest) onPage(attempts);
  }

  /** Finds the end of the history, after which `put` reads nothing. Never rejects. */
  async open(): Promise<void> {
    await this.openTail();
  }

  private openTail(): Promise<Tail> {
    return (this.tail ??= this.readTail());
  }

  private async readTail(): Promise<Tail> {
    const pageCount = (await this.storage.read(INDEX_NAME, indexSchema))?.pageCount ?? 0;
    const last = pageCount > 0 ? await this.readPage(pageCount - 1) : undefined;
    return last ? { firstPage: pageCount - 1, pages: [last] } : { firstPage: pageCount, pages: [] };
  }

  private readPage(page: number): Promise<Attempt[] | undefined> {
    return this.storage.read(pageName(page), pageSchema);
  }
}
