const UINT32_RANGE = 2 ** 32;

/** Returns a fraction in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Creates a Mulberry32 source whose sequence depends only on the low 32 bits of `seed`. */
export function createSeededRandom(seed: number): RandomSource {
  if (!Number.isInteger(seed)) throw new RangeError(`seed must be an integer, received ${seed}`);
  let state = seed >>> 0;

  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

/** Returns one of `items`, each with equal probability. */
export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns `items` in a uniformly random order. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
