import { subDays } from 'date-fns/subDays';

import { formatLocalDate } from '../localDate';
import type { MorningSession } from '../session/session';

export type StreakState = {
  current: number;
  best: number;
  /** The local date, as `YYYY-MM-DD`. */
  lastCompletedDate?: string;
  fastestSec?: number;
  /** The sessions of the latest `countSessions` call. */
  countedSessionIds: string[];
};

export const INITIAL_STREAK: StreakState = {
  current: 0,
  best: 0,
  countedSessionIds: [],
};

/** Returns the streak at `time`: 0 once the last completion is older than the day before. */
export function getCurrentStreak(streak: StreakState, time: number): number {
  const { lastCompletedDate = '' } = streak;
  return lastCompletedDate >= formatLocalDate(subDays(time, 1))
    ? streak.current
    : 0;
}

function countSession(
  streak: StreakState,
  session: MorningSession,
): StreakState {
  if (session.state !== 'completed') return { ...streak, current: 0 };

  const { lastCompletedDate = '', fastestSec } = streak;
  const { scheduledAt, durationSec } = session;
  const date = formatLocalDate(scheduledAt);
  // A lastCompletedDate after `date`, caused by a clock change, counts as `date`.
  const current =
    lastCompletedDate >= date
      ? Math.max(streak.current, 1)
      : getCurrentStreak(streak, scheduledAt) + 1;
  const isFastest = (durationSec ?? Infinity) < (fastestSec ?? Infinity);

  return {
    ...streak,
    current,
    best: Math.max(streak.best, current),
    lastCompletedDate: date,
    fastestSec: isFastest ? durationSec : fastestSec,
  };
}

/**
 * Counts each of `finishedSessions` once, however often it is passed. The
 * caller passes every finished session that is not yet acknowledged.
 */
export function countSessions(
  streak: StreakState,
  finishedSessions: MorningSession[],
): StreakState {
  const uncounted = finishedSessions.filter(
    ({ id }) => !streak.countedSessionIds.includes(id),
  );
  return {
    ...uncounted.reduce(countSession, streak),
    countedSessionIds: finishedSessions.map(({ id }) => id),
  };
}
