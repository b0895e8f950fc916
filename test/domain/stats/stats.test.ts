/** @jest-environment ./test/support/timeZoneEnvironment.js */

import {
  getDailyDurations,
  getFavoriteMission,
} from '../../../src/domain/stats/stats';
import {
  ABANDONED_FIELDS,
  buildJanuaryMorning,
  buildMorning,
  getJanuaryTime,
} from './morningBuilders';

describe('getFavoriteMission', () => {
  /** The missions in `types` are completed in order, one minute apart. */
  function completeMissions(day, types) {
    const results = types.map((type, index) => ({
      type,
      completedAt: getJanuaryTime(day, 7, index),
    }));
    return buildJanuaryMorning(day, { results });
  }

  it('returns the most often completed type', () => {
    const mornings = [
      completeMissions(6, ['math', 'logic']),
      completeMissions(5, ['math']),
    ];

    expect(getFavoriteMission(mornings)).toBe('math');
  });

  it('counts each mission of a morning', () => {
    expect(
      getFavoriteMission([completeMissions(5, ['math', 'math', 'logic'])]),
    ).toBe('math');
  });

  it('gives a tie to the most recently completed type', () => {
    const mornings = [
      completeMissions(6, ['math', 'logic']),
      completeMissions(5, ['logic', 'math']),
    ];

    expect(getFavoriteMission(mornings)).toBe('logic');
  });

  it('ignores the maze', () => {
    expect(getFavoriteMission([completeMissions(5, ['maze'])])).toBeUndefined();
  });

  it('ignores a mission that was not completed', () => {
    const morning = buildJanuaryMorning(5, {
      ...ABANDONED_FIELDS,
      results: [{ type: 'math' }],
    });

    expect(getFavoriteMission([morning])).toBeUndefined();
  });

  it('counts a completed mission of an abandoned morning', () => {
    const morning = {
      ...completeMissions(5, ['pushups']),
      ...ABANDONED_FIELDS,
    };

    expect(getFavoriteMission([morning])).toBe('pushups');
  });
});

describe('getDailyDurations', () => {
  const now = getJanuaryTime(31, 20);

  /** Returns the filled slots as `{ dayOfMonth: durationSec }`. */
  function getBars(mornings) {
    return Object.fromEntries(
      getDailyDurations(mornings, now)
        .filter(({ durationSec }) => durationSec !== null)
        .map(({ dayStart, durationSec }) => [
          new Date(dayStart).getDate(),
          durationSec,
        ]),
    );
  }

  it('has an empty slot for each of the last 30 days, oldest first', () => {
    expect(getDailyDurations([], now)).toEqual(
      Array.from({ length: 30 }, (_, index) => ({
        dayStart: getJanuaryTime(index + 2, 0),
        durationSec: null,
      })),
    );
  });

  it('has one slot per date when a DST change skips midnight', () => {
    setTimeZone('America/Santiago');

    const days = getDailyDurations([], Date.parse('2025-09-30T00:30'));

    expect(days.map(({ dayStart }) => new Date(dayStart).getDate())).toEqual(
      Array.from({ length: 30 }, (_, index) => index + 1),
    );
  });

  it('puts each duration in the slot of its day', () => {
    const mornings = [
      buildJanuaryMorning(31, { durationSec: 60 }),
      buildJanuaryMorning(20, { durationSec: 75 }),
    ];

    expect(getBars(mornings)).toEqual({ 20: 75, 31: 60 });
  });

  it("shows a day's first completed session", () => {
    const mornings = [
      buildMorning(getJanuaryTime(20, 15), { durationSec: 30 }),
      buildMorning(getJanuaryTime(20, 11), { durationSec: 120 }),
      buildMorning(getJanuaryTime(20, 7), ABANDONED_FIELDS),
    ];

    expect(getBars(mornings)).toEqual({ 20: 120 });
  });

  it('leaves the slot of a session without a duration empty', () => {
    expect(
      getBars([buildJanuaryMorning(20, { durationSec: undefined })]),
    ).toEqual({});
  });

  it('starts at midnight 29 days ago', () => {
    const mornings = [
      buildMorning(getJanuaryTime(2, 0, 0)),
      buildMorning(getJanuaryTime(1, 23, 59)),
    ];

    expect(getBars(mornings)).toEqual({ 2: 90 });
  });
});
