import { getOccurrenceIds } from '../domain/session/session';
import { selectFinishedSessions } from './sessionStore';
import type { StoreDependencies } from './storeDependencies';
import type { Stores } from './stores';

/**
 * Moves the finished sessions to the streak and the history, then acknowledges
 * their occurrences. Every step is idempotent, so a later call completes the
 * work after a failure or process death.
 */
export async function archiveSessions(
  { alarmScheduler, storage, reportError }: StoreDependencies,
  { alarmStore, historyStore, sessionStore, streakStore }: Stores,
): Promise<void> {
  const sessions = selectFinishedSessions(sessionStore.getState());
  if (sessions.length === 0) return;
  // Until the stored sessions are readable, `sessions` may be incomplete.
  if (sessionStore.getState().loadStatus !== 'loaded') return;

  if (!(await streakStore.getState().ensureLoaded())) return;
  streakStore.getState().countSessions(sessions);

  if (!(await historyStore.getState().ensureLoaded())) return;
  historyStore.getState().addMornings(sessions);

  // The native record is the only evidence that a one-time alarm fired, and
  // the last copy of a morning that is not stored. Delete it last.
  if (!(await alarmStore.getState().syncAlarms())) return;
  if (!(await storage.flushWrites())) return;
  try {
    for (const occurrenceId of sessions.flatMap(getOccurrenceIds)) {
      await alarmScheduler.acknowledgeOccurrence(occurrenceId);
    }
    sessionStore.getState().removeSessions(sessions);
  } catch {
    reportError('syncFailed');
  }
}
