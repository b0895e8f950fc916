// Every step is idempotent, so a later call completes the work after a failure
// or process death.

import { getOccurrenceIds, type OpenSession } from '../domain/session/session';
import { selectFinishedSessions } from './sessionStore';
import type { StoreDependencies } from './storeDependencies';
import type { Stores } from './stores';

/** Adds the finished sessions to the streak and the history, and returns those that can be acknowledged. */
export async function archiveSessions(
  { storage }: StoreDependencies,
  { alarmStore, historyStore, sessionStore, streakStore }: Stores,
): Promise<OpenSession[]> {
  const sessions = selectFinishedSessions(sessionStore.getState());
  if (sessions.length === 0) return [];
  // Until the stored sessions are readable, `sessions` may be incomplete.
  if (sessionStore.getState().loadStatus !== 'loaded') return [];

  if (!(await streakStore.getState().ensureLoaded())) return [];
  streakStore.getState().countSessions(sessions);

  if (!(await historyStore.getState().ensureLoaded())) return [];
  historyStore.getState().addMornings(sessions);

  // The native record is the only evidence that a one-time alarm fired, and
  // the last copy of a morning that is not stored.
  if (!(await alarmStore.getState().syncAlarms())) return [];
  return (await storage.flushWrites()) ? sessions : [];
}

/** Deletes the native records of `archivedSessions`, then the sessions themselves. */
export async function acknowledgeSessions(
  { alarmScheduler, reportError }: StoreDependencies,
  { sessionStore }: Stores,
  archivedSessions: OpenSession[],
): Promise<void> {
  try {
    for (const occurrenceId of archivedSessions.flatMap(getOccurrenceIds)) {
      await alarmScheduler.acknowledgeOccurrence(occurrenceId);
    }
    sessionStore.getState().removeSessions(archivedSessions);
  } catch {
    reportError('syncFailed');
  }
}
