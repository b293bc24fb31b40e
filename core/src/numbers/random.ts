/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Computes the unsigned 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** Creates a deterministic generator: the hash of `seed` feeds mulberry32. */
export function createSeededRandom(seed: string): RandomSource {
  let state = hashText(seed);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/** Shuffles `items`, and rotates a solved order by one, which changes it whenever two items differ. */
export function shuffleUnsolved<Item>(
  items: readonly Item[],
  random: RandomSource,
  isSolved: (order: Item[]) => boolean,
): Item[] {
  const order = shuffleItems(items, random);
  return isSolved(order) ? [...order.slice(1), ...order.slice(0, 1)] : order;
}
