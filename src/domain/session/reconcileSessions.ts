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
  createSession,
  recoverCompletedSession,
} from './sessionTransitions';
import { hasTimedOut } from './timing';

type ReconcileInput = {
  /** In firing order. */
  occurrences: FiredOccurrence[];
  alarms: AlarmWithMissions[];
  defaultSoundId: SoundId;
  time: ClockReading;
  /** The session that the user has completed since the previous reconciliation. */
  newlyCompletedId?: string;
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
  if (hasTimedOut(session.rangAt, stoppedAt ?? time.now)) {
    return abandonSession(session);
  }
  if (stoppedAt !== undefined) {
    return recoverCompletedSession(session, stoppedAt);
  }
  return getSnoozeRemainingMs(session, time) > 0 ? session : endSnooze(session);
}

function hasFiredDuringSession(
  occurrence: FiredOccurrence,
  session: OpenSession,
  { newlyCompletedId }: ReconcileInput,
): boolean {
  if (session.stoppedAt === undefined) return isSessionActive(session);
  // rangAt is compared only right after the completion. A clock rollback can
  // give a later occurrence an earlier rangAt, and merging would silence it.
  return session.id === newlyCompletedId
    ? occurrence.rangAt <= session.stoppedAt
    : occurrence.stoppedAt === session.stoppedAt;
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
  // Abandonment releases merged occurrences, so it precedes their assignment.
  const updatedSessions = sessions.map((session) =>
    updateSessionState(session, input),
  );
  const assignedIds = updatedSessions.flatMap(getOccurrenceIds);
  let unassigned = input.occurrences.filter(
    ({ id }) => !assignedIds.includes(id),
  );

  function assignOccurrences(session: OpenSession): OpenSession {
    const overlapping = unassigned.filter((occurrence) =>
      hasFiredDuringSession(occurrence, session, input),
    );
    unassigned = unassigned.filter(
      (occurrence) => !overlapping.includes(occurrence),
    );
    return mergeOccurrences(session, overlapping);
  }

  const reconciled = updatedSessions.map(assignOccurrences);
  while (unassigned.length > 0) {
    const occurrence = getItem(unassigned, 0);
    unassigned = unassigned.slice(1);
    const alarm = input.alarms.find(({ id }) => id === occurrence.alarmId);
    const session = createSession(occurrence, alarm, input.defaultSoundId);
    reconciled.push(assignOccurrences(updateSessionState(session, input)));
  }
  return reconciled;
}
