// Each transition that user input triggers returns its `session` argument
// unchanged if the session's state does not allow it, so a repeated tap has no effect.

import type { AlarmWithMissions, SoundId } from '../alarm/alarm';
import { appendMazeMission } from '../alarm/mission';
import { getItem } from '../arrays';
import { formatLocalDate } from '../localDate';
import { hashString } from '../random';
import {
  createFallbackProgress,
  createMissionProgress,
  isMissionComplete,
  type FallbackReason,
  type MissionProgress,
} from './missionProgress';
import { createMissionResult } from './missionResult';
import type { FiredOccurrence } from './occurrence';
import type { OpenSession } from './session';
import { hasTimedOut } from './timing';

const MAX_PUSHUP_RESTORE_COUNT = 1;

type SessionContext = Omit<OpenSession, 'progress'>;

function getQuizSeed(session: SessionContext): number {
  return hashString(`${session.id}/${session.currentMissionIndex}`);
}

function initializeCurrentMission(session: SessionContext): OpenSession {
  const mission = getItem(session.missions, session.currentMissionIndex);
  const seed =
    mission.type === 'maze' ? session.mazeSeed : getQuizSeed(session);
  const progress = createMissionProgress(
    mission,
    seed,
    session.recentProblemKeys,
  );
  return { ...session, progress };
}

/** Without `alarm`, the session is maze only and plays `defaultSoundId`. */
export function createSession(
  { id, alarmId, scheduledAt, rangAt }: FiredOccurrence,
  alarm: AlarmWithMissions | undefined,
  defaultSoundId: SoundId,
): OpenSession {
  return initializeCurrentMission({
    id,
    alarmId,
    scheduledAt,
    rangAt,
    state: 'ringing',
    mercyUsed: false,
    mazeSeed: hashString(`${formatLocalDate(scheduledAt)}/${alarmId}`),
    currentMissionIndex: 0,
    alarm: {
      label: alarm?.label,
      soundId: alarm?.soundId ?? defaultSoundId,
      mercyEnabled: alarm?.mercyEnabled ?? false,
    },
    missions: appendMazeMission(alarm?.missions ?? []),
    results: [],
    recentProblemKeys: [],
    mergedOccurrenceIds: [],
  });
}

export function startMissions(session: OpenSession): OpenSession {
  return session.state === 'ringing'
    ? { ...session, state: 'inMissions' }
    : session;
}

function completeSession(session: OpenSession, stoppedAt: number): OpenSession {
  const durationMs = stoppedAt - session.rangAt;
  // Only a clock change makes durationMs zero or negative.
  const durationSec =
    durationMs > 0 ? Math.max(1, Math.round(durationMs / 1000)) : undefined;
  return { ...session, state: 'completed', stoppedAt, durationSec };
}

/** Records the result of the current mission, then starts the next one or completes the session. */
function completeMission(session: OpenSession, now: number): OpenSession {
  const results = [...session.results, createMissionResult(session, now)];
  const currentMissionIndex = session.currentMissionIndex + 1;
  return currentMissionIndex < session.missions.length
    ? initializeCurrentMission({ ...session, results, currentMissionIndex })
    : completeSession({ ...session, results }, now);
}

/** Rebuilds a completion that was not stored. The results have only the stored attempts. */
export function recoverCompletedSession(
  session: OpenSession,
  stoppedAt: number,
): OpenSession {
  let recovered = session;
  while (recovered.state !== 'completed') {
    recovered = completeMission(recovered, stoppedAt);
  }
  return recovered;
}

/** Releases the merged occurrences, so that they start a session of their own. */
export function abandonSession(session: OpenSession): OpenSession {
  const results =
    session.state === 'inMissions'
      ? [...session.results, createMissionResult(session)]
      : session.results;
  return { ...session, state: 'abandoned', results, mergedOccurrenceIds: [] };
}

/** Stores `progress`. If it completes the mission, starts the next one or completes the session. */
export function updateMissionProgress(
  session: OpenSession,
  progress: MissionProgress,
  now: number,
): OpenSession {
  if (session.state !== 'inMissions') return session;
  // Input can arrive between a clock change and the next reconciliation.
  if (hasTimedOut(session.rangAt, now)) return abandonSession(session);

  const { recentProblemKeys } =
    progress.kind === 'quiz' ? progress.quiz : session;
  const updated = { ...session, progress, recentProblemKeys };
  return isMissionComplete(progress) ? completeMission(updated, now) : updated;
}

export function startFallbackMission(
  session: OpenSession,
  reason: FallbackReason,
): OpenSession {
  if (session.state !== 'inMissions') return session;
  const progress = createFallbackProgress(
    reason,
    getQuizSeed(session),
    session.recentProblemKeys,
  );
  return { ...session, progress };
}

/** Applied to a stored session at launch, so that a native camera or model crash cannot loop. */
export function restoreSession(session: OpenSession): OpenSession {
  const { state, progress } = session;
  if (state !== 'inMissions' || progress.kind !== 'pushups') return session;

  const restoreCount = progress.restoreCount + 1;
  return restoreCount > MAX_PUSHUP_RESTORE_COUNT
    ? startFallbackMission(session, 'repeatedRestore')
    : { ...session, progress: { ...progress, restoreCount } };
}
