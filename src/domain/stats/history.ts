import type {
  MissionResult,
  Morning,
  MorningSession,
} from '../session/session';

/** The stored history of one year. */
export type HistoryPartition = {
  sessions: MorningSession[];
  results: MissionResult[];
};

export const EMPTY_PARTITION: HistoryPartition = { sessions: [], results: [] };

/** Uses UTC, so that a session's partition does not depend on the time zone. */
export function getPartitionYear(session: MorningSession): number {
  return new Date(session.scheduledAt).getUTCFullYear();
}

/** Drops the results, and the fields that only an open session needs. */
function extractSession(morning: Morning): MorningSession {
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

function appendMissingRecords<Item extends { id: string }>(
  records: Item[],
  additions: Item[],
): Item[] {
  const ids = new Set(records.map(({ id }) => id));
  return [...records, ...additions.filter(({ id }) => !ids.has(id))];
}

/** Idempotent: a record whose id is already in `partition` is skipped. */
export function appendMornings(
  partition: HistoryPartition,
  mornings: Morning[],
): HistoryPartition {
  return {
    sessions: appendMissingRecords(
      partition.sessions,
      mornings.map(extractSession),
    ),
    results: appendMissingRecords(
      partition.results,
      mornings.flatMap(({ results }) => results),
    ),
  };
}

/** Joins the sessions with their results, newest first. */
export function listMornings({
  sessions,
  results,
}: HistoryPartition): Morning[] {
  const mornings = new Map<string, Morning>(
    sessions.map((session) => [session.id, { ...session, results: [] }]),
  );
  for (const result of results) {
    mornings.get(result.morningId)?.results.push(result);
  }
  return [...mornings.values()].sort((a, b) => b.scheduledAt - a.scheduledAt);
}
