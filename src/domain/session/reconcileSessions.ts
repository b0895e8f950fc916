import type { AlarmWithMissions, SoundId } from '../alarm/alarm';
import { getItem } from '../arrays';
import { endSnooze, getSnoozeRemainingMs } from './mercySnooze';
import type { FiredOccurrence } from './occurrence';
import {
  getOccurrenceIds,
  isSessionActive,
  type ClockReading,
  type OpenSession,
} from './session';
import {
  abandonSession,
  completeSession,
  createSession,
} from './sessionTransitions';
import { SESSION_TIMEOUT_MS } from './timing';

type ReconcileInput = {
  /** In firing order. */
  occurrences: FiredOccurrence[];
  alarms: AlarmWithMissions[];
  defaultSoundId: SoundId;
  time: ClockReading;
};

function mergeOccurrences(
  session: OpenSession,
  occurrences: FiredOccurrence[],
): OpenSession {
  if (occurrences.length === 0) return session;
  const mergedOccurrenceIds = [
    ...session.mergedOccurrenceIds,
    ...occurrences.map(({ id }) => id),
  ];
  return endSnooze({ ...session, mergedOccurrenceIds });
}

/** Applies the transitions that need no user action. */
function updateSessionState(
  session: OpenSession,
  { occurrences, time }: ReconcileInput,
): OpenSession {
  if (!isSessionActive(session)) return session;

  // The occurrence of an active session is stopped only if the session ended
  // in an earlier process that could not store that.
  const stoppedAt = occurrences.find(({ id }) => id === session.id)?.stoppedAt;
  if ((stoppedAt ?? time.now) - session.rangAt >= SESSION_TIMEOUT_MS) {
    return abandonSession(session);
  }
  if (stoppedAt !== undefined) return completeSession(session, stoppedAt);
  return getSnoozeRemainingMs(session, time) > 0 ? session : endSnooze(session);
}

function hasFiredDuringSession(
  occurrence: FiredOccurrence,
  session: OpenSession,
): boolean {
  if (session.stoppedAt === undefined) return isSessionActive(session);
  return (
    occurrence.stoppedAt === session.stoppedAt ||
    (occurrence.rangAt >= session.rangAt &&
      occurrence.rangAt <= session.stoppedAt)
  );
}

/**
 * Brings `sessions` up to date with the clock and the native record of what
 * fired. Afterwards each occurrence belongs to exactly one session. A session
 * that needs no change keeps its object identity.
 */
export function reconcileSessions(
  sessions: OpenSession[],
  input: ReconcileInput,
): OpenSession[] {
  const assignedIds = sessions.flatMap(getOccurrenceIds);
  let unassigned = input.occurrences.filter(
    ({ id }) => !assignedIds.includes(id),
  );

  function reconcileSession(session: OpenSession): OpenSession {
    const updated = updateSessionState(session, input);
    const overlapping = unassigned.filter((occurrence) =>
      hasFiredDuringSession(occurrence, updated),
    );
    unassigned = unassigned.filter(
      (occurrence) => !overlapping.includes(occurrence),
    );
    return mergeOccurrences(updated, overlapping);
  }

  const reconciled = sessions.map(reconcileSession);
  while (unassigned.length > 0) {
    const occurrence = getItem(unassigned, 0);
    unassigned = unassigned.slice(1);
    const alarm = input.alarms.find(({ id }) => id === occurrence.alarmId);
    reconciled.push(
      reconcileSession(createSession(occurrence, alarm, input.defaultSoundId)),
    );
  }
  return reconciled;
}

/**
 * Combines the stored sessions with those that were created while storage was
 * unreadable. The stored version wins, unless it is active and the user has
 * already acted on the new one.
 */
export function combineSessions(
  stored: OpenSession[],
  created: OpenSession[],
): OpenSession[] {
  const combined = stored.map((session) => {
    const duplicate = created.find(({ id }) => id === session.id);
    const hasUserActed =
      duplicate && (duplicate.state !== 'ringing' || duplicate.mercyUsed);
    return hasUserActed && isSessionActive(session) ? duplicate : session;
  });
  const assignedIds = combined.flatMap(getOccurrenceIds);
  return [
    ...combined,
    ...created.filter(({ id }) => !assignedIds.includes(id)),
  ];
}
