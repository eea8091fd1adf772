import { hash } from 'node:crypto';

/** A number in [0, 1) that depends only on `seed`, so demo data is the same on every run. */
export function getSeededFraction(seed: string): number {
  return hash('sha256', seed, 'buffer').readUInt32BE() / 2 ** 32;
}

/** From `min` through `max`. */
export function getSeededInteger(seed: string, min: number, max: number): number {
  return min + Math.floor(getSeededFraction(seed) * (max - min + 1));
}

/** The item at `index`, starting over at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
