/** Gives a number from 0 up to 1, as `Math.random` does. */
export type Random = () => number;

/** Shuffles only as far as it is read. */
export function* inRandomOrder<Item>(items: Iterable<Item>, random: Random): Generator<Item> {
  const left = [...items];
  while (left.length > 0) yield* left.splice(Math.floor(random() * left.length), 1);
}
