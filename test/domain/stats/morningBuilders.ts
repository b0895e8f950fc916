/** Returns a local time in January 2027. */
export function getJanuaryTime(day, hour = 7, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

/** A morning that was completed in 90 s. */
export function buildMorning(scheduledAt, overrides = {}) {
  return {
    id: `alarm-1@${scheduledAt}`,
    alarmId: 'alarm-1',
    scheduledAt,
    rangAt: scheduledAt,
    stoppedAt: scheduledAt + 90_000,
    state: 'completed',
    mercyUsed: false,
    mazeSeed: 1,
    durationSec: 90,
    currentMissionIndex: 0,
    results: [],
    ...overrides,
  };
}

export function buildJanuaryMorning(day, overrides = {}) {
  return buildMorning(getJanuaryTime(day), overrides);
}

export const ABANDONED_FIELDS = {
  state: 'abandoned',
  stoppedAt: undefined,
  durationSec: undefined,
};
