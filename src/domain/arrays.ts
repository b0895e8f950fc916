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

export function swapItems<Item>(
  items: readonly Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] {
  const swapped = [...items];
  swapped[firstIndex] = getItem(items, secondIndex);
  swapped[secondIndex] = getItem(items, firstIndex);
  return swapped;
}
