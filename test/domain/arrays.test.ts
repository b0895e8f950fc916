import { getItem, swapItems } from '../../src/domain/arrays';

describe('getItem', () => {
  it('returns a falsy item', () => {
    expect(getItem([5, 0], 1)).toBe(0);
  });

  it('throws for an index out of range', () => {
    expect(() => getItem([5, 0], 2)).toThrow(
      'index 2 is out of range for an array of length 2',
    );
  });
});

describe('swapItems', () => {
  it('returns a copy with two items exchanged', () => {
    const items = ['a', 'b', 'c'];

    expect(swapItems(items, 0, 2)).toEqual(['c', 'b', 'a']);
    expect(items).toEqual(['a', 'b', 'c']);
  });
});
