/** @jest-environment ./test/support/timeZoneEnvironment.js */

import {
  findNextAlarm,
  getNextOccurrence,
} from '../../../src/domain/alarm/nextOccurrence';
import fixtureCases from '../../fixtures/next-occurrence.json';
import { buildAlarm, EVENING } from '../../support/builders';

describe('getNextOccurrence', () => {
  it.each(fixtureCases)(
    'matches the fixture in $timeZone: $name',
    ({ timeZone, now, expected, ...alarm }) => {
      setTimeZone(timeZone);

      expect(getNextOccurrence(alarm, new Date(now))).toEqual(
        new Date(expected),
      );
    },
  );

  it('throws when repeatDays has no valid weekday', () => {
    const alarm = buildAlarm({ repeatDays: [7] });

    expect(() => getNextOccurrence(alarm, new Date(EVENING))).toThrow(
      'repeatDays [7] has no value in 0..6',
    );
  });
});

describe('findNextAlarm', () => {
  const thursdayEvening = new Date(EVENING);

  it('prefers an alarm tonight to an earlier time of day tomorrow', () => {
    const alarms = [buildAlarm({ hour: 7 }), buildAlarm({ hour: 23 })];

    expect(findNextAlarm(alarms, thursdayEvening)).toBe(alarms[1]);
  });

  it('skips an earlier time of day that repeats on a later day', () => {
    const alarms = [
      buildAlarm({ hour: 6, repeatDays: [1] }),
      buildAlarm({ hour: 9, repeatDays: [5] }),
    ];

    expect(findNextAlarm(alarms, thursdayEvening)).toBe(alarms[1]);
  });

  it('returns undefined without alarms', () => {
    expect(findNextAlarm([], thursdayEvening)).toBeUndefined();
  });
});
