import { createRange } from '../../src/domain/arrays';
import { createRandom, hashString } from '../../src/domain/random';

describe('createRandom', () => {
  function drawIntegers(seed) {
    const random = createRandom(seed);
    return createRange(100).map(() => random.drawInteger(3, 6));
  }

  it('repeats its sequence for the same seed', () => {
    expect(drawIntegers(1)).toEqual(drawIntegers(1));
  });

  it('gives adjacent seeds different sequences', () => {
    expect(drawIntegers(1)).not.toEqual(drawIntegers(2));
  });

  it('draws every integer of an inclusive range', () => {
    expect(new Set(drawIntegers(0))).toEqual(new Set([3, 4, 5, 6]));
  });

  it('shuffles items into a new permutation', () => {
    const items = createRange(10);

    const shuffled = createRandom(1).shuffleItems(items);

    expect(shuffled).not.toEqual(items);
    expect(shuffled.sort()).toEqual(items);
  });
});

describe('hashString', () => {
  it('gives similar strings distinct hashes', () => {
    const hashes = createRange(1000).map((day) => hashString(`${day}/alarm`));

    expect(new Set(hashes).size).toBe(1000);
  });
});
