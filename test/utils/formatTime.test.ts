import {
  formatDuration,
  formatGreeting,
  formatRelativeDay,
  formatTime,
  formatTimeUntil,
} from '../../src/utils/formatTime';

describe('formatTime', () => {
  it.each([
    [0, 0, '00:00'],
    [7, 5, '07:05'],
    [23, 59, '23:59'],
  ])(
    'shows hour %i, minute %i as %s on a 24-hour clock',
    (hour, minute, expected) => {
      expect(formatTime({ hour, minute }, true)).toBe(expected);
    },
  );

  it.each([
    [0, 0, '12:00 AM'],
    [7, 0, '07:00 AM'],
    [11, 59, '11:59 AM'],
    [12, 0, '12:00 PM'],
    [13, 5, '01:05 PM'],
  ])(
    'shows hour %i, minute %i as %s on a 12-hour clock',
    (hour, minute, expected) => {
      expect(formatTime({ hour, minute }, false)).toBe(expected);
    },
  );
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [9, '0:09'],
    [60, '1:00'],
    [3599, '59:59'],
    [3600, '1:00:00'],
    [3708, '1:01:48'],
  ])('shows %i s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});

describe('formatTimeUntil', () => {
  const now = Date.parse('2027-01-07T22:00Z');

  it('shows days, hours and minutes', () => {
    expect(formatTimeUntil(new Date('2027-01-10T06:42Z'), now)).toBe(
      '2 d 8 h 42 min',
    );
  });

  it('omits a unit that is zero', () => {
    expect(formatTimeUntil(new Date('2027-01-08T22:05Z'), now)).toBe(
      '1 d 5 min',
    );
  });

  it('rounds up to a minute', () => {
    expect(formatTimeUntil(new Date(now + 1), now)).toBe('1 min');
  });

  it('carries a rounded minute into the hours', () => {
    expect(formatTimeUntil(new Date('2027-01-07T22:59:30Z'), now)).toBe('1 h');
  });
});

describe('formatRelativeDay', () => {
  const now = Date.parse('2027-01-07T22:00');

  it.each([
    ['2027-01-06T23:59', 'Yesterday'],
    ['2027-01-07T00:00', 'Today'],
    ['2027-01-08T00:00', 'Tomorrow'],
    ['2027-01-09T07:00', 'Sat, Jan 9'],
    ['2026-12-31T07:00', 'Dec 31, 2026'],
  ])('shows %s as %s on 7 January 2027', (localTime, expected) => {
    expect(formatRelativeDay(new Date(localTime), now)).toBe(expected);
  });
});

describe('formatGreeting', () => {
  it.each([
    ['03:59', 'Good evening'],
    ['04:00', 'Good morning'],
    ['11:59', 'Good morning'],
    ['12:00', 'Good afternoon'],
    ['17:59', 'Good afternoon'],
    ['18:00', 'Good evening'],
  ])('greets at %s with %s', (time, expected) => {
    expect(formatGreeting(Date.parse(`2027-01-07T${time}`))).toBe(expected);
  });
});
