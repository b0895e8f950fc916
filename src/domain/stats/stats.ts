import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { MissionType } from '../alarm/mission';
import { createRange } from '../arrays';
import { formatLocalDate } from '../localDate';
import type { Morning } from '../session/session';

export const CHART_DAY_COUNT = 30;

export type DailyDuration = {
  dayStart: number;
  /** Null for a day without a completed, timed session. */
  durationSec: number | null;
};

type MissionTotal = { type: MissionType; count: number; latestAt: number };

/** Returns the most often completed type other than the maze. A tie goes to the most recent. */
export function getFavoriteMission(
  mornings: Morning[],
): MissionType | undefined {
  const totals: Partial<Record<MissionType, MissionTotal>> = {};
  for (const { results } of mornings) {
    for (const { type, completedAt } of results) {
      if (type === 'maze' || completedAt === undefined) continue;
      const total = (totals[type] ??= { type, count: 0, latestAt: 0 });
      total.count += 1;
      if (completedAt > total.latestAt) total.latestAt = completedAt;
    }
  }
  const [favorite] = Object.values(totals).sort(
    (a, b) => b.count - a.count || b.latestAt - a.latestAt,
  );
  return favorite?.type;
}

/**
 * Returns the duration of each day's first completed session, from the oldest
 * day to today. `mornings` is sorted newest first.
 */
export function getDailyDurations(
  mornings: Morning[],
  now: number,
): DailyDuration[] {
  const getDayStart = (daysAgo: number): number =>
    startOfDay(subDays(now, daysAgo)).getTime();
  const chartStart = getDayStart(CHART_DAY_COUNT - 1);

  // A day's earlier session comes later in `mornings` and overwrites the entry.
  const durationsByDate = new Map(
    mornings
      .filter(
        ({ state, scheduledAt }) =>
          state === 'completed' && scheduledAt >= chartStart,
      )
      .map(({ scheduledAt, durationSec }) => [
        formatLocalDate(scheduledAt),
        durationSec,
      ]),
  );

  return createRange(CHART_DAY_COUNT)
    .reverse()
    .map(getDayStart)
    .map((dayStart) => ({
      dayStart,
      durationSec: durationsByDate.get(formatLocalDate(dayStart)) ?? null,
    }));
}
