import { formatRepeatDays, listWeekdays } from '../../src/utils/formatWeekdays';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

describe('listWeekdays', () => {
  it('starts at the first day of the week', () => {
    expect(listWeekdays(SATURDAY)).toEqual([6, 0, 1, 2, 3, 4, 5]);
  });
});

describe('formatRepeatDays', () => {
  it.each([
    [[], 'Once'],
    [[6, 0], 'Weekends'],
    [[5, 4, 3, 2, 1], 'Weekdays'],
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  ])('names the days %j %s', (repeatDays, expected) => {
    expect(formatRepeatDays(repeatDays, MONDAY)).toBe(expected);
  });

  it('lists other days from the first day of the week', () => {
    expect(formatRepeatDays([3, 0, 1], SUNDAY)).toBe('Sun, Mon, Wed');
    expect(formatRepeatDays([3, 0, 1], MONDAY)).toBe('Mon, Wed, Sun');
  });
});
