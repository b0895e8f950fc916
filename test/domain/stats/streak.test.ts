/** @jest-environment ./test/support/timeZoneEnvironment.js */

import {
  countSessions,
  getCurrentStreak,
  INITIAL_STREAK,
} from '../../../src/domain/stats/streak';
import {
  ABANDONED_FIELDS,
  buildJanuaryMorning,
  buildMorning,
  getJanuaryTime,
} from './morningBuilders';

function buildStreak(...completedDays) {
  return countSessions(
    INITIAL_STREAK,
    completedDays.map((day) => buildJanuaryMorning(day)),
  );
}

function countLocalTimes(...localTimes) {
  return countSessions(
    INITIAL_STREAK,
    localTimes.map((localTime) => buildMorning(Date.parse(localTime))),
  );
}

describe('the current streak', () => {
  it('is 1 after the first completion', () => {
    expect(buildStreak(5).current).toBe(1);
  });

  it('grows on each consecutive day', () => {
    expect(buildStreak(5, 6, 7).current).toBe(3);
  });

  it('restarts at 1 after a missed day', () => {
    expect(buildStreak(5, 6, 8).current).toBe(1);
  });

  it('counts two completions on one day once', () => {
    expect(
      countLocalTimes('2027-01-05T07:00', '2027-01-05T15:00').current,
    ).toBe(1);
  });

  it('continues across a year boundary', () => {
    expect(
      countLocalTimes('2026-12-31T07:00', '2027-01-01T07:00').current,
    ).toBe(2);
  });

  it('counts two local dates within one UTC date', () => {
    setTimeZone('Asia/Tokyo');

    expect(
      countLocalTimes('2027-01-05T10:00', '2027-01-06T07:00').current,
    ).toBe(2);
  });

  it('continues after a 23-hour day', () => {
    setTimeZone('America/New_York');

    expect(
      countLocalTimes('2027-03-13T07:00', '2027-03-14T07:00').current,
    ).toBe(2);
  });

  it('continues at the end of a 25-hour day', () => {
    setTimeZone('America/New_York');

    expect(
      countLocalTimes('2027-11-06T23:30', '2027-11-07T23:30').current,
    ).toBe(2);
  });

  it('uses the scheduled date of a session that ends after midnight', () => {
    const morning = buildMorning(getJanuaryTime(6, 23, 59));

    expect(countSessions(buildStreak(5), [morning])).toMatchObject({
      current: 2,
      lastCompletedDate: '2027-01-06',
    });
  });

  it('is 0 after an abandoned morning', () => {
    const morning = buildJanuaryMorning(7, ABANDONED_FIELDS);

    expect(countSessions(buildStreak(5, 6), [morning]).current).toBe(0);
  });

  it('is 1 after a completion on the day of an abandoned morning', () => {
    const streak = countSessions(buildStreak(5, 6), [
      buildMorning(getJanuaryTime(6, 9), ABANDONED_FIELDS),
      buildMorning(getJanuaryTime(6, 15)),
    ]);

    expect(streak.current).toBe(1);
  });

  it('treats a last completion in the future as today', () => {
    expect(buildStreak(20, 21, 5).current).toBe(2);
  });

  it('grows again on the day after the clock was set back', () => {
    expect(buildStreak(20, 21, 5, 6).current).toBe(3);
  });
});

describe('the best streak', () => {
  it('is the longest run', () => {
    expect(buildStreak(1, 3, 4, 5, 7, 8).best).toBe(3);
  });

  it('is unchanged by an abandoned morning', () => {
    const morning = buildJanuaryMorning(7, ABANDONED_FIELDS);

    expect(countSessions(buildStreak(5, 6), [morning]).best).toBe(2);
  });
});

describe('the fastest wake-up', () => {
  function getFastestSec(...durations) {
    const mornings = durations.map((durationSec, index) =>
      buildJanuaryMorning(index + 1, { durationSec }),
    );
    return countSessions(INITIAL_STREAK, mornings).fastestSec;
  }

  it('is the shortest duration', () => {
    expect(getFastestSec(90, 60, 75)).toBe(60);
  });

  it('is not set by a session without a duration', () => {
    expect(getFastestSec(undefined)).toBeUndefined();
  });

  it('is not cleared by a session without a duration', () => {
    expect(getFastestSec(90, undefined)).toBe(90);
  });
});

describe('countSessions', () => {
  const sessions = [buildJanuaryMorning(5), buildJanuaryMorning(6)];
  const streak = countSessions(INITIAL_STREAK, sessions);

  it('is idempotent', () => {
    expect(countSessions(streak, sessions)).toEqual(streak);
  });

  it('counts only the new session when counted ones are passed again', () => {
    expect(
      countSessions(streak, [...sessions, buildJanuaryMorning(7)]).current,
    ).toBe(3);
  });
});

describe('getCurrentStreak', () => {
  const streak = buildStreak(5, 6);

  it('is 0 before any completion', () => {
    expect(getCurrentStreak(INITIAL_STREAK, getJanuaryTime(5))).toBe(0);
  });

  it('lasts until the end of the day after the last completion', () => {
    expect(getCurrentStreak(streak, getJanuaryTime(7, 23, 59))).toBe(2);
  });

  it('is 0 once the last completion is older than yesterday', () => {
    expect(getCurrentStreak(streak, getJanuaryTime(8, 0, 0))).toBe(0);
  });

  it('is kept while the last completion is in the future', () => {
    expect(getCurrentStreak(streak, getJanuaryTime(1))).toBe(2);
  });
});
