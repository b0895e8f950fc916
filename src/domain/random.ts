import { getItem } from './arrays';

/** A deterministic pseudorandom number generator. */
export type Random = {
  /** Returns an integer in `min..max`, both inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
};

/** The MurmurHash3 finalizer: adjacent inputs give unrelated 32-bit outputs. */
function hashInteger(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

export function hashString(text: string): number {
  let hash = text.length;
  for (let index = 0; index < text.length; index++) {
    hash = hashInteger(hash + text.charCodeAt(index));
  }
  return hash;
}

/** A full-period linear congruential step, so a search over seeds cannot cycle early. */
export function advanceSeed(seed: number): number {
  return (Math.imul(seed, 1664525) + 1013904223) >>> 0;
}

export function createRandom(seed: number): Random {
  let state = hashInteger(seed);

  function drawFraction(): number {
    state = advanceSeed(state);
    return hashInteger(state) / 2 ** 32;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: () => drawFraction() < 0.5,
    drawItem: (items) => getItem(items, drawInteger(0, items.length - 1)),
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: drawFraction() }))
        .sort((a, b) => a.sortKey - b.sortKey)
        .map(({ item }) => item),
  };
}
