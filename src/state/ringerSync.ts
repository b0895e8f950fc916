import { getSnoozeRemainingMs } from '../domain/session/mercySnooze';
import { getOccurrenceIds, type OpenSession } from '../domain/session/session';
import { readClock } from '../services/clock';
import {
  selectActiveSession,
  selectFinishedSessions,
  type SessionState,
} from './sessionStore';
import type { StoreDependencies } from './storeDependencies';

/**
 * Makes the ringer match the sessions. Every ringer call is idempotent, so
 * calling this again also retries a call that failed.
 */
export function syncRinger(
  { alarmRinger, clock, reportError }: StoreDependencies,
  state: SessionState,
  volumeRamp: boolean,
): void {
  const reportFailure = (): void => reportError('ringerFailed');

  function ringOrSnooze(session: OpenSession): Promise<void> {
    const { id: sessionId, alarm, rangAt } = session;
    return session.state === 'snoozed'
      ? alarmRinger.snoozeRinging(
          sessionId,
          getSnoozeRemainingMs(session, readClock(clock)),
        )
      : alarmRinger.startRinging({
          sessionId,
          soundId: alarm.soundId,
          volumeRamp,
          rangAt,
          shouldVibrate: session.state === 'ringing',
        });
  }

  const finishedIds = selectFinishedSessions(state).flatMap(getOccurrenceIds);
  if (finishedIds.length > 0) {
    alarmRinger.stopRinging(finishedIds).catch(reportFailure);
  }

  const activeSession = selectActiveSession(state);
  if (activeSession) {
    ringOrSnooze(activeSession).catch(reportFailure);
  } else if (!state.completedSession) {
    alarmRinger.restoreLockScreen().catch(reportFailure);
  }
}
