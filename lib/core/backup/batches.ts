/** Told how much of a long job is done, from 0 to 1. The job waits for it, so a screen can paint. */
export type Pace = (fraction: number) => Promise<void>;

const BATCH_SIZE = 2000;

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
  pace: Pace,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    if (results.length % BATCH_SIZE === 0) await pace(results.length / items.length);
  }
  return results;
}
