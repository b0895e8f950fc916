import { formatCount } from '../../src/utils/formatCount';

describe('formatCount', () => {
  it('uses the singular for 1', () => {
    expect(formatCount(1, 'day')).toBe('1 day');
  });

  it.each([0, 2])('uses the plural for %i', (count) => {
    expect(formatCount(count, 'day')).toBe(`${count} days`);
  });
});
