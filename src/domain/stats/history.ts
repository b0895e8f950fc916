import type {
  MissionResult,
  Morning,
  MorningSession,
} from '../session/session';

function compareNewestFirst(a: MorningSession, b: MorningSession): number {
  return b.scheduledAt - a.scheduledAt;
}

/** Drops the results, and the fields that only an open session needs. */
export function extractSession(morning: Morning): MorningSession {
  return {
    id: morning.id,
    alarmId: morning.alarmId,
    scheduledAt: morning.scheduledAt,
    rangAt: morning.rangAt,
    stoppedAt: morning.stoppedAt,
    state: morning.state,
    mercyUsed: morning.mercyUsed,
    mazeSeed: morning.mazeSeed,
    durationSec: morning.durationSec,
    currentMissionIndex: morning.currentMissionIndex,
  };
}

/** Returns the history newest first. An addition replaces a morning with the same id. */
export function appendMornings(
  history: Morning[],
  additions: Morning[],
): Morning[] {
  const addedIds = new Set(additions.map(({ id }) => id));
  return [...additions, ...history.filter(({ id }) => !addedIds.has(id))].sort(
    compareNewestFirst,
  );
}

/** Returns the sessions with their results, newest first. */
export function joinResults(
  sessions: MorningSession[],
  results: MissionResult[],
): Morning[] {
  const mornings = new Map<string, Morning>(
    sessions.map((session) => [session.id, { ...session, results: [] }]),
  );
  for (const result of results) {
    mornings.get(result.morningId)?.results.push(result);
  }
  return [...mornings.values()].sort(compareNewestFirst);
}
