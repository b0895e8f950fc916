import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import {
  OPTIONAL_MISSION_TYPES,
  type MissionType,
} from '../src/domain/alarm/mission';
import { createRange } from '../src/domain/arrays';
import { createRandom } from '../src/domain/random';
import type { Morning } from '../src/domain/session/session';
import { countSessions, INITIAL_STREAK } from '../src/domain/stats/streak';
import { streakEntry } from '../src/storage/entries';
import { removeHistory, writeHistory } from '../src/storage/historyStorage';
import { serializeEntry, type Storage } from '../src/storage/storage';

const ALARM_ID = 'sample-alarm-00000000';
const ABANDONED_INTERVAL_DAYS = 13;

function createSampleMorning(
  now: number,
  daysAgo: number,
  missionCount: number,
): Morning {
  const random = createRandom(daysAgo);
  const scheduledAt = set(subDays(now, daysAgo), {
    hours: 7,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
  const id = `${ALARM_ID}@${scheduledAt}`;
  const session = {
    id,
    alarmId: ALARM_ID,
    scheduledAt,
    rangAt: scheduledAt,
    mazeSeed: daysAgo,
  };
  if (daysAgo % ABANDONED_INTERVAL_DAYS === 7) {
    return {
      ...session,
      state: 'abandoned',
      mercyUsed: false,
      currentMissionIndex: 0,
      results: [],
    };
  }

  const durationSec = random.drawInteger(60, 220);
  const stoppedAt = scheduledAt + durationSec * 1000;
  const types: MissionType[] = [
    ...createRange(missionCount).map(() =>
      random.drawItem(OPTIONAL_MISSION_TYPES),
    ),
    'maze',
  ];
  return {
    ...session,
    state: 'completed',
    stoppedAt,
    durationSec,
    mercyUsed: durationSec > 190,
    currentMissionIndex: missionCount,
    results: types.map((type, index) => ({
      id: `${id}/${index}`,
      morningId: id,
      type,
      attempts: type === 'maze' ? 1 : 5,
      wrongAnswers: 0,
      completedAt: stoppedAt - (missionCount - index) * 10_000,
    })),
  };
}

/** Returns one morning for each of the `dayCount` days before `now`, newest first. */
export function createSampleMornings(
  now: number,
  dayCount: number,
  missionCount = 2,
): Morning[] {
  return createRange(dayCount).map((index) =>
    createSampleMorning(now, index + 1, missionCount),
  );
}

/** Replaces the stored history and streak. The app sees them at its next launch. */
export async function storeSampleHistory(
  storage: Storage,
  mornings: Morning[],
): Promise<void> {
  const streak = countSessions(INITIAL_STREAK, [...mornings].reverse());
  await removeHistory(storage);
  writeHistory(storage, mornings, mornings);
  storage.writeEntries(
    serializeEntry(streakEntry, { ...streak, countedSessionIds: [] }),
  );
  await storage.flushWrites();
}
