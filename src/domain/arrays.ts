export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(
      `index ${index} is out of range for an array of length ${items.length}`,
    );
  }
  return item;
}

/** Returns `[0, 1, …, length - 1]`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
